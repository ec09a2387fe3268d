import { MAX_IMPORT_MEGABYTES } from '@pharmacy-club/shared/upload-limits';
import { upload } from './api.js';

/** A browser refuses to read a chosen file once it has been saved again. */
async function requireUnchanged(file) {
  try {
    await file.slice(0, 1).arrayBuffer();
  } catch (cause) {
    const message = `${file.name} has changed since you chose it. Choose it again for a new preview.`;
    throw new Error(message, { cause });
  }
}

async function send(path, { file, matches }, params) {
  await requireUnchanged(file);
  const columns = new URLSearchParams(
    Object.entries(matches).map(([title, field]) => ['column', `${title}=${field}`]),
  );
  return upload(`${path}?${columns}`, file, { megabytes: MAX_IMPORT_MEGABYTES, params });
}

/** `choices` are `{file, matches, dateOrder}`, where `matches` gives a field by column title. */
export const importFile = (kind, choices, options) =>
  send(`/admin/imports/${kind}`, choices, {
    ...options,
    dateOrder: choices.dateOrder || undefined,
    modifiedAt: new Date(choices.file.lastModified).toISOString(),
  });

/** Gives `{columns, report}`, or `{columns, problem}` for a file whose columns must be matched first. */
export async function previewFile(kind, choices) {
  try {
    const report = await importFile(kind, choices, { dryRun: true });
    return { columns: report.columns, report };
  } catch (problem) {
    if (problem.code !== 'unreadable_file') throw problem;
    return { ...(await send(`/admin/imports/${kind}/columns`, choices)), problem };
  }
}
