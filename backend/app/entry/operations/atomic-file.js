import { randomBytes } from 'node:crypto';
import { open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { tryLockFile } from '#platform/file-lock';

const SCRATCH_NAME = /^pharmacy-club-[0-9a-f]{12}\.partial$/;

const lockOf = (scratch) => `${scratch}-lock`;

async function removeScratch(scratch, unlock) {
  for (const ending of ['-wal', '-shm', '-journal', ''])
    await rm(scratch + ending, { force: true });
  unlock();
  await rm(lockOf(scratch), { force: true });
}

/** A run that was killed leaves its scratch file, which holds personal data, and lifts its lock. */
export async function removeAbandonedScratchFiles(folder) {
  for (const name of (await readdir(folder)).filter((each) => SCRATCH_NAME.test(each))) {
    const scratch = path.join(folder, name);
    const unlock = tryLockFile(lockOf(scratch));
    if (unlock) await removeScratch(scratch, unlock);
  }
}

export async function withScratchFile(folder, work) {
  await removeAbandonedScratchFiles(folder);
  const scratch = path.join(folder, `pharmacy-club-${randomBytes(6).toString('hex')}.partial`);
  const unlock = tryLockFile(lockOf(scratch));
  try {
    await writeFile(scratch, '', { mode: 0o600 });
    return await work(scratch);
  } finally {
    await removeScratch(scratch, unlock);
  }
}

async function sync(file, flags) {
  const handle = await open(file, flags);
  await handle.sync().finally(() => handle.close());
}

/** `file` appears only once `fill` has finished and it is on disk, readable by its owner alone. */
export const writeFileAtomically = (file, fill) =>
  withScratchFile(path.dirname(file), async (scratch) => {
    const result = await fill(scratch);
    await sync(scratch, 'r+');
    await rename(scratch, file);
    // The new name is lost in a power cut until its folder is synced. Windows cannot sync a folder.
    if (process.platform !== 'win32') await sync(path.dirname(file), 'r');
    return result;
  });
