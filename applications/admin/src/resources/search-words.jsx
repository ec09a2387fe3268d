import { searchWordChanges } from '@pharmacy-club/shared/schemas/search-word';
import { EmptySearches } from '../components/EmptySearches.jsx';
import { choice, longText } from '../fields/plain-types.jsx';

const phrases = {
  ...longText,
  show: (list) => list.join(', '),
  toForm: (list = []) => list.join(', '),
  toApi: (typed) => typed.split(/[,\n]/).flatMap((phrase) => phrase.trim() || []),
};

export const searchWords = {
  path: 'search-words',
  title: 'Search words',
  noun: 'search word',
  about: 'What members may type instead of the words in your catalogue.',
  searchBy: 'word',
  deactivation: { effect: 'Search no longer uses it.' },
  schema: searchWordChanges,
  ListExtra: EmptySearches,
  fields: [
    {
      name: 'phrases',
      label: 'Members type',
      hint: 'Between commas. Plurals, word order and words such as “for” make no difference.',
      type: phrases,
      attributes: { rows: 2 },
      column: 1,
    },
    {
      name: 'kind',
      label: 'Kind',
      hint: 'For a minor complaint the app says to ask the pharmacist. For one that needs a doctor it shows no product, and says to get help.',
      type: choice({
        everyday: 'Everyday word',
        complaint: 'Minor complaint',
        doctor: 'Needs a doctor',
      }),
      column: 3,
    },
    {
      name: 'searchFor',
      label: 'Search for',
      hint: 'Words of your catalogue, between commas, best first. They never lead to a prescription product. Only “Needs a doctor” may leave this empty.',
      type: phrases,
      attributes: { rows: 2 },
      optional: true,
      column: 2,
    },
  ],
};
