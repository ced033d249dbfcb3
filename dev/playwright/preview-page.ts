import { expect, type Locator, type Page } from '@playwright/test';

/** Tuesday 9 March 2027, the date that the journeys and screenshots assume. */
const PREVIEW_TIME = '2027-03-09T08:10';

/** Drives the preview by role and name, as a screen reader would. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  /** `query` holds preview options, such as `data=sample`. */
  async openApp(query = ''): Promise<void> {
    await this.page.goto(`/?now=${PREVIEW_TIME}&${query}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: 60_000,
    });
  }

  /** A string must equal the whole name. */
  getControl(
    role: Parameters<Page['getByRole']>[0],
    name: string | RegExp
  ): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  /** Leaves out the screens below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', new RegExp(`^${name}`)).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }

  /** Opens the first batch whose variety starts with `variety`, through search. */
  async openBatch(variety: string): Promise<void> {
    await this.openTab('Batches');
    await this.fillField('Search batches', variety);
    await this.pressButton(new RegExp(`^${variety}`));
  }

  /** Scrolls down until a virtualised list has rendered the button `name`. */
  async scrollToButton(name: string | RegExp): Promise<void> {
    await this.page.mouse.move(160, 320);
    while ((await this.getControl('button', name).count()) === 0) {
      await this.page.mouse.wheel(0, 250);
      await this.page.waitForTimeout(200);
    }
  }

  /** Drags across the whole width of `target`. */
  async swipeLeft(target: Locator): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    if (!box) throw new Error('The swipe target has no bounding box');
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width - 20, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 20, y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Presses the field `name` and picks `date`, given as `YYYY-MM-DD`. */
  async pickDate(name: string | RegExp, date: string): Promise<void> {
    await this.pressButton(name);
    await this.fillField('Picked date', date);
    await this.pressButton('Done');
  }

  /** Presses the button `name` and answers the file chooser that it opens. */
  async chooseFile(
    name: string | RegExp,
    file: string | { name: string; mimeType: string; buffer: Buffer }
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(name),
    ]);
    await fileChooser.setFiles(file);
  }
}
