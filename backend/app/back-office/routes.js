import { countOptedIn } from '#backend/campaigns/inbox-repository';
import { forAdmin } from '#backend/http/access';
import { pageAnswer } from '#backend/http/paging';
import { importers } from '#backend/imports/importers';
import { runImport } from '#backend/imports/run-import';
import { MAX_IMPORT_MEGABYTES } from '#shared/upload-limits';
import { recordChanges, showChanges } from './change-record.js';
import { countMembers } from './member-repository.js';
import { adminMemberRoutes } from './member-routes.js';
import {
  changeAnswer,
  changePage,
  importAnswer,
  importKind,
  importOptions,
  overviewAnswer,
} from './schemas.js';
import { postUpload } from './upload.js';

export function backOfficeRoutes(api, club) {
  recordChanges(api, club);
  adminMemberRoutes(api, club);

  api.get(
    '/admin/overview',
    forAdmin({
      summary: 'How many members there are, and how many take campaign messages',
      response: { 200: overviewAnswer },
    }),
    async () => ({
      members: await countMembers(club.db.read),
      optedIn: await countOptedIn(club.db.read),
    }),
  );

  api.get(
    '/admin/changes',
    forAdmin({
      summary: 'What administrators have changed, newest first',
      querystring: changePage,
      response: { 200: pageAnswer(changeAnswer) },
    }),
    ({ query }) => showChanges(club, query),
  );

  postUpload(
    api,
    '/admin/imports/:kind',
    {
      summary: 'Import a CSV or .xlsx file, as the command line does',
      megabytes: MAX_IMPORT_MEGABYTES,
      params: importKind,
      querystring: importOptions,
      response: { 200: importAnswer },
    },
    ({ file, request: { params, query } }) =>
      runImport(importers[params.kind], club, { ...query, file }),
  );
}
