import { open, rename, rm, writeFile } from 'node:fs/promises';

export async function withScratchFile(scratch, work) {
  await writeFile(scratch, '', { mode: 0o600 });
  try {
    return await work(scratch);
  } finally {
    await Promise.all(['', '-wal', '-shm'].map((end) => rm(scratch + end, { force: true })));
  }
}

/** `file` appears only once `fill` has finished and it is on disk, readable by its owner alone. */
export const writeFileAtomically = (file, fill) =>
  withScratchFile(`${file}.${process.pid}.partial`, async (scratch) => {
    await fill(scratch);
    const handle = await open(scratch, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(scratch, file);
  });
