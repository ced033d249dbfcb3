import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

import { createSampleSeasons } from '@/dev/sample-data/sample-seasons';

import { PHOTO_BYTES } from '../fakes/fake-pickers';
import { pressControl, renderApp } from '../support/render-app';

const BATCHES = ['tab', 'Batches'];
const TASKS = ['tab', 'Tasks'];
const SEASONS = ['tab', 'Seasons'];
const TOMATO = /^Sungold tomato, Day 8/;
const BACKUP = ['Settings', /^Backup & Export/];

/** The presses that lead from Today to each screen: a button name, or a role and a name. */
const ROUTES = {
  Today: [],
  'Postpone sheet': ['Postpone Pot up peppers'],
  'Completion toast': [['checkbox', 'Pot up peppers']],
  Batches: [BATCHES],
  'Batch Editor': [
    BATCHES,
    'Add batch',
    'Sungold tomato',
    ['switch', 'Repeat this sowing'],
  ],
  'Batch Detail': [TOMATO],
  'Next step editor': [TOMATO, /^Edit next step/],
  'Delete confirmation': [TOMATO, 'Batch options', 'Delete'],
  'Observation Editor': [TOMATO, /^15 sprouted/],
  'Photo viewer': [TOMATO, 'View photo from 9 March'],
  'Check trays': ['Check trays'],
  'Calendar strip': [TASKS],
  'Calendar month': [TASKS, /show the whole month/],
  'All open tasks': [TASKS, ['radio', 'All open']],
  'Task Editor': [/^Water the trays, 09:00/],
  'Batch picker': [TASKS, 'Add task', /^Batch:/],
  Seasons: [SEASONS],
  'New season': [SEASONS, 'New season'],
  'Season overview': [SEASONS, /^2027, Active/],
  'Season timeline': [SEASONS, /^2026, Archived/],
  'Season varieties': [SEASONS, /^2027, Active/, ['radio', 'Varieties']],
  Settings: ['Settings'],
  'Starter offsets': ['Settings', /^Starter offsets/],
  'Starter offset editor': ['Settings', /^Starter offsets/, /^Quick to sprout/],
  Help: ['Settings', 'Help'],
  Legal: ['Settings', 'Legal'],
  'Backup & Export': BACKUP,
  'Delete all data': [...BACKUP, /^Delete all data/],
  Restore: [...BACKUP, 'Export backup', /^Restore a backup/],
  Import: [...BACKUP, /^Import batches from CSV/],
};

/** Every native view that takes a touch or text, found by its handlers rather than by its role. */
function findControls() {
  return screen.root.findAll(
    node =>
      typeof node.type === 'string' &&
      (node.type === 'TextInput' ||
        node.type.endsWith('Switch') ||
        Boolean(node.props.onClick ?? node.props.onPress)) &&
      !isHiddenFromAccessibility(node)
  );
}

function hasRoleAndLabel({ type, props }) {
  const hasRole =
    type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
  return hasRole && Boolean(props.accessibilityLabel ?? props['aria-label']);
}

it.each(Object.entries(ROUTES))(
  'gives every control a role and a label: %s',
  async (_name, presses) => {
    await renderApp({
      arrange: async (_services, platform) => {
        const records = createSampleSeasons('2027-03-09');
        await platform.repository.replaceAllRecords(records);
        for (const path of await platform.repository.findPhotoPaths())
          await platform.files.writeFile(path, PHOTO_BYTES);
        platform.shareSheet.shareFile = async path => {
          platform.documentPicker.nextDocument = {
            name: path,
            bytes: await platform.files.readFile(path),
          };
        };
      },
    });

    for (const press of presses)
      await (Array.isArray(press)
        ? pressControl(...press)
        : pressControl('button', press));

    const controls = findControls();
    expect(controls).not.toHaveLength(0);
    expect(
      controls
        .filter(control => !hasRoleAndLabel(control))
        .map(control => control.props)
    ).toEqual([]);
  }
);
