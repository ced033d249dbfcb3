import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

interface ExportedFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

let outputDirectory: string;

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function readJsonOutput(relativePath: string) {
  return JSON.parse(readOutput(relativePath).toString());
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'sowbook-export-'));
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform=ios',
      '--platform=android',
      '--source-maps',
      '--dump-assetmap',
      `--output-dir=${outputDirectory}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        // Jest sets `test`, which changes Babel's output.
        NODE_ENV: 'production',
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    }
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('%s bundle', platform => {
  let files: ExportedFiles;
  let sourcePaths: string[];

  beforeAll(() => {
    files = readJsonOutput('metadata.json').fileMetadata[platform];
    sourcePaths = readJsonOutput(`${files.bundle}.map`).sources;
  });

  it('is Hermes bytecode', () => {
    expect(readOutput(files.bundle).toString('hex', 0, 8)).toBe(
      HERMES_MAGIC_HEX
    );
  });

  it('is under 8 MB', () => {
    expect(readOutput(files.bundle).length).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  it('contains the app and its phone adapters', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['/app/App.tsx', '/platform/sql-connection.ts'])
    );
  });

  it('contains nothing from dev/ or test/', () => {
    expect(
      sourcePaths.filter(source => /^\/(dev|test)\//.test(source))
    ).toEqual([]);
  });

  it('ships only the fonts in use', () => {
    const assetsByHash = readJsonOutput('assetmap.json');
    const fontNames = files.assets
      .filter(asset => ['ttf', 'otf'].includes(asset.ext))
      .map(asset => assetsByHash[path.basename(asset.path)].name);

    expect(fontNames.sort()).toEqual([
      'Inter_500Medium',
      'Inter_600SemiBold',
      'Inter_700Bold',
      'Inter_800ExtraBold',
      'Ionicons',
    ]);
  });
});
