import { z } from 'zod';
import { text } from './fields.js';

const MAX_PHRASES = 30;
const MAX_PHRASE_LENGTH = 60;

export const SEARCH_WORD_KINDS = ['everyday', 'complaint', 'doctor'];

const phrases = z
  .array(text(MAX_PHRASE_LENGTH, 'Give a word or a phrase.'))
  .max(MAX_PHRASES, `Give at most ${MAX_PHRASES} words or phrases.`);

/** An entry of the word list, for the API and the back-office form alike. */
const searchWord = z.object({
  kind: z.enum(SEARCH_WORD_KINDS, 'The kind is everyday, complaint or doctor.'),
  phrases: phrases.min(1, 'Give at least one word or phrase.').describe('What members type'),
  searchFor: phrases.describe('What to search for instead, best first. Not used for `doctor`.'),
  active: z.boolean(),
});

export const newSearchWord = searchWord.partial({ searchFor: true, active: true });

export const searchWordChanges = searchWord.partial();
