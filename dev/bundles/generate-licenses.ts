// Writes the licence notices of every package in the phone bundles, for the Legal screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';

import { groupBy } from '@/domain/collections';

import {
  exportPhoneBundles,
  listPackageDirectories,
  PROJECT_DIRECTORY,
} from './phone-bundles';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/pages/licenses.md');
const FONT_LICENSE_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@expo-google-fonts/inter/LICENSE_FONT'
);
const COPYRIGHT_LINE = /^\s*(Copyright (\(c\)|©|\d{4}|[A-Z]).*)$/gm;
/** The licence that Sowbook uses, where a package offers or states several. */
const CHOSEN_LICENSES: Record<string, string> = {
  '(MIT OR GPL-3.0-or-later)': 'MIT',
  '(MIT OR GPL-2.0)': 'MIT',
  // The font's own licence has a section of its own.
  'MIT AND OFL-1.1': 'MIT',
};

interface PackageNotice {
  name: string;
  licenseId: string;
  licenseText: string;
}

function readNotice(packageDirectory: string): PackageNotice {
  const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
  const manifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8')
  ) as {
    name: string;
    license?: string;
  };
  if (!manifest.license)
    throw new Error(`No license field: package=${manifest.name}`);
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e/i.test(name)
  );
  return {
    name: manifest.name,
    licenseId: CHOSEN_LICENSES[manifest.license] ?? manifest.license,
    licenseText: fileName
      ? readFileSync(path.join(directory, fileName), 'utf8')
      : '',
  };
}

/** One line per paragraph, without comment markers or anything that Markdown would format. */
function toMarkdownText(text: string): string {
  return text
    .replace(/^ *\/?\*\/?/gm, '')
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/[*_<>[\]#`]/g, '\\$&')
    )
    .filter(Boolean)
    .join('\n\n');
}

function getCopyright({ licenseText }: PackageNotice): string {
  const [firstMatch] = licenseText.matchAll(COPYRIGHT_LINE);
  return firstMatch?.[1]?.trim() ?? '';
}

/** The packages by copyright holder, then the licence's text once. */
function formatLicenseSection(
  licenseId: string,
  notices: readonly PackageNotice[]
): string {
  const items = [...groupBy(notices, getCopyright)].map(
    ([copyright, group]) => {
      const names = [...new Set(group.map(notice => notice.name))].join(', ');
      return `- ${toMarkdownText(copyright ? `${names}: ${copyright}` : names)}`;
    }
  );
  const texts = notices
    .map(notice =>
      toMarkdownText(notice.licenseText.replace(COPYRIGHT_LINE, ''))
    )
    .filter(Boolean);
  const [mostCommonTexts] = [...groupBy(texts, text => text).values()].sort(
    (first, second) => second.length - first.length
  );
  return [
    `### ${licenseId}`,
    items.join('\n'),
    mostCommonTexts?.[0] ?? '',
  ].join('\n\n');
}

async function generateLicenses(): Promise<void> {
  const directories = Object.values(await exportPhoneBundles()).flatMap(
    listPackageDirectories
  );
  const notices = [...new Set(directories)].sort().map(readNotice);
  const sections = [...groupBy(notices, notice => notice.licenseId)].map(
    ([licenseId, group]) => formatLicenseSection(licenseId, group)
  );
  const markdown = [
    ...sections,
    '### Inter font',
    toMarkdownText(readFileSync(FONT_LICENSE_PATH, 'utf8')),
  ].join('\n\n');
  writeFileSync(OUTPUT_PATH, await format(markdown, { parser: 'markdown' }));
}

void generateLicenses();
