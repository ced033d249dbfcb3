import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { calendarDateSchema } from '@/domain/schemas/fields';

import { inspectFile } from './inspect-file';

const USAGE = 'Usage: npm run -s inspect-file -- <path> [--today YYYY-MM-DD]';

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string' } },
  });
  const [path, ...extraPaths] = positionals;
  const today = calendarDateSchema.optional().safeParse(values.today);
  if (!path || extraPaths.length > 0 || !today.success) throw new Error(USAGE);

  // npm runs a script in the package root, and names the caller's directory in INIT_CWD.
  const filePath = resolve(process.env['INIT_CWD'] ?? '', path);
  const report = await inspectFile(filePath, today.data);
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = report.errors.length > 0 ? 1 : 0;
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
