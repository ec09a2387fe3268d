import { z } from 'zod';
import { keepFields } from '#modules/change-log';
import { forAdmin, requireRole } from '#platform/http/access';
import { postUpload } from '#platform/http/upload';
import { readColumnMatches, rememberColumnMatches } from '#platform/imports/remembered-columns';
import { readColumns, runImport } from '#platform/imports/run-import';
import {
  columnOptions,
  columnsResponse,
  importKindResponse,
  importOptions,
  importResponse,
} from '#platform/imports/schemas';
import { MAX_IMPORT_MEGABYTES } from '#shared/upload-limits';
import { importers } from '../importers.js';

const anyKind = {
  roles: ['owner', 'marketing'],
  params: z.object({ kind: z.enum(Object.keys(importers)) }),
};

/** A members file holds personal data and creates money. */
function importerFor({ admin, params }) {
  if (params.kind === 'members') requireRole(admin, ['owner']);
  return importers[params.kind];
}

export function importRoutes(api, club) {
  api.get(
    '/admin/imports/:kind',
    forAdmin({
      ...anyKind,
      summary: 'The fields of a kind of file, and how its columns were last matched to them',
      response: { 200: importKindResponse },
    }),
    async (request) => {
      const { kind, columns, required, oneOf = [] } = importerFor(request);
      const matches = await readColumnMatches(club.db.read, kind);
      return {
        fields: Object.keys(columns(club, {})),
        required,
        oneOf,
        rememberedColumns: Object.fromEntries(matches),
      };
    },
  );

  postUpload(
    api,
    '/admin/imports/:kind/columns',
    {
      ...anyKind,
      summary: "List a file's columns, each with the field that it would be read as",
      megabytes: MAX_IMPORT_MEGABYTES,
      change: { resource: 'imports', action: "Listed a file's columns", madeChange: () => false },
      querystring: columnOptions,
      response: { 200: columnsResponse },
    },
    async ({ file, request }) => {
      const options = { file, columnMatches: request.query.column };
      return { columns: await readColumns(importerFor(request), club, options) };
    },
  );

  postUpload(
    api,
    '/admin/imports/:kind',
    {
      ...anyKind,
      summary: 'Import a CSV or .xlsx file, as the command line does',
      megabytes: MAX_IMPORT_MEGABYTES,
      change: {
        resource: 'imports',
        action: 'Imported a file',
        describe: keepFields('kind', 'added', 'changed', 'invalid'),
        madeChange: ({ result: { applied, kind, added, changed } }) =>
          // A stock file renews the dates of levels that it does not change.
          applied && (kind === 'stock' || added + changed > 0),
      },
      querystring: importOptions,
      response: { 200: importResponse },
    },
    async ({ file, request }) => {
      const { column: columnMatches, ...options } = request.query;
      const report = await runImport(importerFor(request), club, {
        ...options,
        columnMatches,
        file,
      });
      if (report.applied && columnMatches) {
        await rememberColumnMatches(club.db, report.kind, columnMatches);
      }
      return report;
    },
  );
}
