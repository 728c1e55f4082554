import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Creates a directory that is removed after the tests of the enclosing block. */
export function createTempDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'odowatt-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the npm script `name` as a user in `workingDirectory` would. */
export const runScript = (name, args, workingDirectory) =>
  spawnSync(
    'npm',
    ['--prefix', process.cwd(), 'run', '-s', name, '--', ...args],
    {
      cwd: workingDirectory,
      encoding: 'utf8',
    },
  );
