import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

function runInspectFile(...parameters) {
  return spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', 'dev/inspect-file/index.ts', ...parameters],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: join(ROOT_DIRECTORY, 'test/fixtures') },
    }
  );
}

it('prints what a backup would restore, as of --today', () => {
  const { status, stdout } = runInspectFile(
    'v1/backup.zip',
    '--today',
    '2027-04-12'
  );

  const report = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(report).toMatchObject({
    errors: [],
    counts: { seasons: 2, batches: 3, observations: 3, tasks: 3, photos: 1 },
  });
  expect(report.batches[1]).toEqual({
    variety: 'Tomato',
    location: 'Heat mat',
    notes: 'Two trays,\n"deep" cells',
    seedQuantity: 20,
    sowDate: '2027-03-01',
    status: 'ready',
    germinationRatePct: 75,
    meanGerminationDays: 6.933333,
    windowStartDate: '2027-03-06',
    windowEndDate: '2027-03-11',
    transplantDate: '2027-04-12',
  });
});

it('exits 1 and lists the errors of an invalid backup', () => {
  const { status, stdout } = runInspectFile('rezipped/encrypted.zip');

  expect(status).toBe(1);
  expect(JSON.parse(stdout)).toMatchObject({
    errors: ['This file is locked with a password. Zip it again without one.'],
    batches: [],
  });
});

it('exits 1 for a missing file', () => {
  const { status, stdout } = runInspectFile('missing.zip');

  expect(status).toBe(1);
  expect(JSON.parse(stdout).errors).toEqual([
    expect.stringContaining('File not found'),
  ]);
});

it('exits 2 and prints the usage for an invalid --today', () => {
  const { status, stderr } = runInspectFile('v1/backup.zip', '--today', 'soon');

  expect(status).toBe(2);
  expect(stderr).toContain('Usage:');
});
