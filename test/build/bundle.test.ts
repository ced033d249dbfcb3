import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  exportPhoneBundles,
  listPackageDirectories,
  PROJECT_DIRECTORY,
} from '../../dev/bundles/phone-bundles';

const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

let bundles;

beforeAll(async () => {
  bundles = await exportPhoneBundles();
});

describe.each(['ios', 'android'])('%s bundle', system => {
  it('is Hermes bytecode', () => {
    expect(bundles[system].bytecode.toString('hex', 0, 8)).toBe(
      HERMES_MAGIC_HEX
    );
  });

  it('is under 8 MB', () => {
    expect(bundles[system].bytecode.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  it('contains the app and its phone adapters', () => {
    expect(bundles[system].sourcePaths).toEqual(
      expect.arrayContaining(['/app/App.tsx', '/platform/sql-connection.ts'])
    );
  });

  it('contains nothing from dev/ or test/', () => {
    expect(
      bundles[system].sourcePaths.filter(source =>
        /^\/(dev|test)\//.test(source)
      )
    ).toEqual([]);
  });

  it('ships only the fonts in use', () => {
    expect(bundles[system].fontNames.sort()).toEqual([
      'Inter_500Medium',
      'Inter_600SemiBold',
      'Inter_700Bold',
      'Inter_800ExtraBold',
      'Ionicons',
    ]);
  });

  it('has every package on the Legal screen (run `npm run licenses`)', () => {
    const licenses = readFileSync(
      path.join(PROJECT_DIRECTORY, 'assets/pages/licenses.md'),
      'utf8'
    );
    const names = listPackageDirectories(bundles[system]).map(directory =>
      directory.split('node_modules/').at(-1)
    );

    expect(names.filter(name => !licenses.includes(name))).toEqual([]);
  });
});
