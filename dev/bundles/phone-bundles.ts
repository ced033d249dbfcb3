import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const SYSTEMS = ['ios', 'android'] as const;

export interface PhoneBundle {
  bytecode: Buffer;
  /** Relative to the project, with a leading slash. */
  sourcePaths: string[];
  fontNames: string[];
}

interface ExportMetadata {
  fileMetadata: Record<
    (typeof SYSTEMS)[number],
    { bundle: string; assets: { path: string; ext: string }[] }
  >;
}

function readBundle(
  outputDirectory: string,
  system: (typeof SYSTEMS)[number]
): PhoneBundle {
  const readOutput = (fileName: string): Buffer =>
    readFileSync(path.join(outputDirectory, fileName));
  const readJson = <Value>(fileName: string): Value =>
    JSON.parse(readOutput(fileName).toString()) as Value;
  const { bundle, assets } =
    readJson<ExportMetadata>('metadata.json').fileMetadata[system];
  const assetsByHash =
    readJson<Record<string, { name: string }>>('assetmap.json');
  return {
    bytecode: readOutput(bundle),
    sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    fontNames: assets
      .filter(asset => ['ttf', 'otf'].includes(asset.ext))
      .map(
        asset => assetsByHash[path.basename(asset.path)]?.name ?? asset.path
      ),
  };
}

/** Runs `expo export` for both systems in a temporary directory. */
export async function exportPhoneBundles(): Promise<
  Record<(typeof SYSTEMS)[number], PhoneBundle>
> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sowbook-export-'));
  const options = [
    ...SYSTEMS.map(system => `--platform=${system}`),
    '--source-maps',
    '--dump-assetmap',
  ];
  try {
    await promisify(execFile)(
      process.execPath,
      [
        require.resolve('expo/bin/cli'),
        'export',
        ...options,
        `--output-dir=${outputDirectory}`,
      ],
      {
        cwd: PROJECT_DIRECTORY,
        // Jest sets NODE_ENV to `test`, which changes Babel's output.
        env: {
          ...process.env,
          NODE_ENV: 'production',
          CI: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
        },
      }
    );
    return {
      ios: readBundle(outputDirectory, 'ios'),
      android: readBundle(outputDirectory, 'android'),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** The directories of the npm packages in `bundle`, relative to the project. */
export function listPackageDirectories({ sourcePaths }: PhoneBundle): string[] {
  const directories = sourcePaths.flatMap(
    sourcePath =>
      /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(sourcePath)?.[0] ?? []
  );
  return [...new Set(directories)];
}
