import { z } from 'zod';
import { createRoute, editRoute } from '#modules/admin-writes';
import { recordAdded, recordChanged } from '#modules/change-log';
import { forAdmin } from '#platform/http/access';
import { idParams, pageQuery, pageResponse } from '#platform/http/paging';
import { instantResponse } from '#platform/http/responses';
import { recordFilter } from '#platform/record-search';
import { newSearchWord, SEARCH_WORD_KINDS, searchWordChanges } from '#shared/schemas/search-word';
import { listEmptySearches } from '../empty-searches/list.js';
import { searchIndexOf } from '../live-index.js';
import { createEntry, editEntry, getEntries, getEntry } from './edit-entries.js';

const entryResponse = z.object({
  id: z.string(),
  name: z.string().describe('The first of the phrases'),
  kind: z.enum(SEARCH_WORD_KINDS),
  phrases: z.array(z.string()),
  searchFor: z.array(z.string()),
  active: z.boolean(),
});

const emptySearchResponse = z.object({
  query: z.string(),
  searches: z.int(),
  lastSearchedAt: instantResponse,
});

const roles = ['owner', 'marketing'];

export function wordListRoutes(api, club) {
  api.get(
    '/admin/search-words',
    forAdmin({
      roles,
      summary: 'Search the word list, with the entries that every club starts with',
      querystring: pageQuery(z.string()).extend(recordFilter),
      response: { 200: pageResponse(entryResponse) },
    }),
    ({ query }) => getEntries(club, query),
  );

  api.get(
    '/admin/search-words/:id',
    forAdmin({
      roles,
      summary: 'One entry of the word list',
      params: idParams,
      response: { 200: entryResponse },
    }),
    ({ params }) => getEntry(club, params.id),
  );

  // Its author can try a change at once. Other servers take it in their background task.
  async function onSend() {
    await Promise.allSettled([searchIndexOf(club).refreshWordsAndSales()]);
  }

  api.post('/admin/search-words', {
    onSend,
    ...createRoute(
      club,
      {
        roles,
        summary: 'Add to the word list',
        change: recordAdded('search-words', 'search word'),
        body: newSearchWord,
        response: entryResponse,
      },
      (joined, { body }) => createEntry(joined, body),
    ),
  });

  api.patch('/admin/search-words/:id', {
    onSend,
    ...editRoute(
      club,
      {
        roles,
        summary: 'Change an entry of the word list. `active: false` switches it off.',
        change: recordChanged('search-words', 'search word'),
        params: idParams,
        body: searchWordChanges,
        response: entryResponse,
      },
      {
        read: (joined, { params }) => getEntry(joined, params.id),
        save: (joined, { params, body }) => editEntry(joined, params.id, body),
      },
    ),
  });

  api.get(
    '/admin/empty-searches',
    forAdmin({
      roles,
      summary: 'What several members searched for and still finds nothing, most searched first',
      response: { 200: pageResponse(emptySearchResponse) },
    }),
    () => listEmptySearches(club),
  );
}
