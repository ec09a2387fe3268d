import { z } from 'zod';
import { keepFields } from '#modules/change-log';
import { postUpload } from '#platform/http/upload';
import { runImport } from '#platform/imports/run-import';
import { importOptions, importResponse } from '#platform/imports/schemas';
import { MAX_IMPORT_MEGABYTES } from '#shared/upload-limits';
import { importers } from '../importers.js';

export function importRoutes(api, club) {
  postUpload(
    api,
    '/admin/imports/:kind',
    {
      roles: ['owner', 'marketing'],
      summary: 'Import a CSV or .xlsx file, as the command line does',
      megabytes: MAX_IMPORT_MEGABYTES,
      change: {
        resource: 'imports',
        action: 'Imported a file',
        describe: keepFields('kind', 'added', 'changed', 'invalid'),
        madeChange: ({ result }) => result.applied,
      },
      params: z.object({ kind: z.enum(Object.keys(importers)) }),
      querystring: importOptions,
      response: { 200: importResponse },
    },
    ({ file, request: { params, query } }) =>
      runImport(importers[params.kind], club, { ...query, file }),
  );
}
