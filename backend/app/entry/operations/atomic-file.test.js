import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sandboxForTest } from '#testing/scoped';
import { writeFileAtomically } from './atomic-file.js';

const STUCK_WRITER = `
  import { writeFileAtomically } from '${new URL('atomic-file.js', import.meta.url)}';
  await writeFileAtomically('never', () => {
    console.log('writing');
    return new Promise(() => process.stdin.resume());
  });`;

test("a killed run's scratch file is cleared by the next run, and a live one's is not", async () => {
  const { folder } = await sandboxForTest();
  const write = (name) =>
    writeFileAtomically(path.join(folder, name), (scratch) => writeFile(scratch, name));
  const child = spawn(process.execPath, ['--input-type=module', '-e', STUCK_WRITER], {
    cwd: folder,
  });
  onTestFinished(() => child.kill());
  await once(child.stdout, 'data');

  await write('first');
  expect(await readdir(folder)).toContainEqual(expect.stringMatching(/\.partial$/));
  child.kill('SIGKILL');
  await once(child, 'exit');
  await write('second');
  expect((await readdir(folder)).sort()).toEqual(['first', 'second']);
});
