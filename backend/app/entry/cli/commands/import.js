import { Argument } from 'commander';
import { CommandError } from '#platform/errors';
import { describeOutcome, describeRemarks } from '#platform/imports/report-text';
import { runImport } from '#platform/imports/run-import';
import { importers } from '../../importers.js';
import { withClub } from '../with-club.js';

const PROGRESS_EVERY_MS = 2000;

function progressPrinter() {
  let printedAt = performance.now();
  return ({ verb = 'Read', rows, fraction }) => {
    if (performance.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = performance.now();
    console.error(`${verb} ${rows.toLocaleString('en')} rows (${Math.floor(fraction * 100)}%)`);
  };
}

async function importFile(kind, file, { dryRun, skipInvalid }) {
  const report = await withClub((club) =>
    runImport(importers[kind], club, { file, dryRun, skipInvalid, onProgress: progressPrinter() }),
  );
  for (const remark of describeRemarks(report)) console.error(remark);
  const refused = report.invalid > 0 && !skipInvalid;
  if (dryRun || !refused) console.log(describeOutcome(report));
  if (refused) {
    throw new CommandError(
      'Nothing was imported. Mend those rows, or add --skip-invalid to take the rest.',
    );
  }
}

export function addImportCommand(program) {
  program
    .command('import')
    .description('add or update records from a CSV file or an .xlsx workbook, all or nothing')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(importers)))
    .argument('<file>', 'the file; docs/file-formats.md lists its columns')
    .option('--skip-invalid', 'take the good rows, and list the rest')
    .option('--dry-run', 'only report what would change')
    .action(importFile);
}
