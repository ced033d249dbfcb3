import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'plugins',
  'assets/icons',
];

/** Runs `expo prebuild` on a copy of its inputs, and returns the copy's directory. */
export function runPrebuild(platform: 'all' | 'android', variant = '') {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sowbook-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(
      path.join(PROJECT_DIRECTORY, input),
      path.join(outputDirectory, input),
      { recursive: true }
    );
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  );
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'prebuild',
      '--no-install',
      '--platform',
      platform,
    ],
    {
      cwd: outputDirectory,
      stdio: 'pipe',
      env: {
        ...process.env,
        APP_VARIANT: variant,
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    }
  );
  return outputDirectory;
}
