import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** Returns `CHROMIUM_PATH`, or else the first Chromium executable on `PATH`. */
export function findChromiumPath(): string {
  const configuredPath = env['CHROMIUM_PATH'];
  if (configuredPath) return configuredPath;

  const searchPath: string = env['PATH'] ?? '';
  const directories = searchPath.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name))
  ).find(candidate => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH, or add one of ${EXECUTABLE_NAMES.join(', ')} to PATH`
    );
  }
  return executablePath;
}
