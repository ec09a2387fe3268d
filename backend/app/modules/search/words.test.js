import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indexOf, search, toRow } from '#testing/search-index';
import { KNOWN_DRUG_NAMES, OTHER_SPELLINGS } from './known-drugs.js';

const namesFor = (products, query) => search(indexOf(products), query).names;

describe('matching', () => {
  const crème = {
    name: 'Crème Éclat',
    activeIngredient: 'Urée',
    category: 'Skin care',
    description: 'For dry hands',
  };

  test.each(['CREME eclat', 'éclat crè', 'uree', 'skin', 'hands creme ur'])('%s', (query) => {
    expect(search(indexOf([crème, 'Soap']), query)).toEqual({
      names: ['Crème Éclat'],
      match: 'exact',
    });
  });

  test.each(['creme soap', 'eme', '!?'])('%s finds nothing', (query) => {
    expect(namesFor([crème, 'Soap'], query)).toEqual([]);
  });

  test.each([
    ['Co-codamol', 'cocodamol'],
    ['Co-codamol', 'co codamol'],
    ["Children's syrup", 'childrens'],
    ['Vitamin B12', 'b 12'],
    ['Vitamin B-12', 'b12'],
    ['Sun lotion SPF 50', 'spf50'],
    ['Omega 3', 'omega3'],
    ['Ибупрофен', 'ибуп'],
  ])('%s is found as %s', (name, query) => {
    expect(search(indexOf([name]), query)).toEqual({ names: [name], match: 'exact' });
  });

  test('an SKU or barcode matches only whole', () => {
    const products = [{ name: 'Soap', sku: '004512', barcode: '3400949497294' }, 'Comb'];
    for (const query of ['004512', '3400949497294', '3400949 497294', 'soap 004512']) {
      expect(search(indexOf(products), query)).toEqual({ names: ['Soap'], match: 'exact' });
    }
    for (const query of ['00451', '4512', '004513', '340094949729']) {
      expect(namesFor(products, query)).toEqual([]);
    }
  });

  test('a number with leading zeros is a code, never a strength', () => {
    expect(namesFor([{ name: 'Soap', sku: '001' }, 'Paracetamol 1 g'], '001')).toEqual(['Soap']);
  });

  test('a plural dose form finds the singular', () => {
    const products = ['Ibuprofen tablet', 'Aspirin tablets'];
    expect(search(indexOf(products), 'ibuprofen tablets')).toEqual({
      names: ['Ibuprofen tablet'],
      match: 'exact',
    });
  });

  test('an SKU is never corrected into a word', () => {
    const products = [{ name: 'Comb', sku: 'SOAK' }, 'Soap'];
    expect(search(indexOf(products), 'soak')).toEqual({ names: ['Comb'], match: 'exact' });
  });

  test('any text gets an answer or a refusal, and leaves the next search unharmed', () => {
    const index = indexOf(['Paracetamol 500 mg', 'Amlodipine/Valsartan 5 mg/80 mg']);
    const piece = fc.constantFrom(
      'paracetmol',
      'val',
      '5',
      '80',
      'mg',
      '/',
      ';',
      ',',
      '.',
      ' ',
      'é',
    );
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 12 }),
      fc.array(piece, { maxLength: 12 }).map((pieces) => pieces.join('')),
    );
    fc.assert(
      fc.property(text, text, text, (query, name, activeIngredient) => {
        search(index, query);
        search(indexOf([{ name, activeIngredient, description: query }]), name);
        expect(search(index, 'para').names).toEqual(['Paracetamol 500 mg']);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('ranking', () => {
  test('the first word, then the name, ingredient, category and description', () => {
    const products = [
      { name: 'A', description: 'zinc' },
      { name: 'B', category: 'Zinc' },
      { name: 'C', activeIngredient: 'Zinc' },
      'Daily zinc',
      'Zinc daily',
    ];
    expect(namesFor(products, 'zinc')).toEqual(['Zinc daily', 'Daily zinc', 'C', 'B', 'A']);
  });

  test('whole words beat prefixes', () => {
    expect(namesFor(['Ironclad gel', 'Iron syrup'], 'iron')[0]).toBe('Iron syrup');
    expect(namesFor(['Aa ironclad', 'Bb iron'], 'iron')[0]).toBe('Bb iron');
  });

  test('words in the typed order come first', () => {
    const products = ['Acme cream hand', 'Acme hand cream'];
    expect(namesFor(products, 'hand cream')[0]).toBe('Acme hand cream');
    expect(namesFor(products, 'cream hand')[0]).toBe('Acme cream hand');
  });

  test('equal matches go by name, with strengths by size', () => {
    const names = ['Ramipril 1.25 mg', 'Ramipril 2.5 mg', 'Ramipril 10 mg'];
    expect(namesFor(names.toReversed(), 'ramipril')).toEqual(names);
  });
});

describe('correction', () => {
  const index = indexOf(['Amoxicillin 500 mg', 'Prednisolone 5 mg', 'Aciclovir cream']);

  test.each(['amoxicilin', 'amoxycilin', 'maoxicillin', 'amoxiclilin', 'amoxc'])('%s', (query) => {
    expect(search(index, query)).toEqual({
      names: ['Amoxicillin 500 mg'],
      match: 'spelling',
      searchedFor: 'amoxicillin',
    });
  });

  test('three edits are too many', () => {
    expect(search(index, 'emoxacilin').names).toEqual([]);
  });

  test('a word that matches is left alone', () => {
    expect(search(indexOf(['Lotion', 'Potion']), 'potion')).toEqual({
      names: ['Potion'],
      match: 'exact',
    });
  });

  test('equally near words are all offered, and farther ones are not', () => {
    expect(search(indexOf(['Lotion', 'Potion', 'Portion']), 'motion')).toEqual({
      names: ['Lotion', 'Potion'],
      match: 'spelling',
      searchedFor: 'lotion',
      alsoSearchedFor: ['potion'],
    });
  });

  test.each(['prednisone', 'prednison', 'prednisome', 'prednisone 5 mg'])(
    '%s is never answered with prednisolone',
    (query) => expect(search(index, query).names).toEqual([]),
  );

  test('no known drug is corrected into any other', () => {
    const names = [...KNOWN_DRUG_NAMES];
    const everyDrug = indexOf(names);
    names.forEach((name, at) => {
      const sell = (fields) => {
        everyDrug.stage([toRow(fields, at + 1)]);
        everyDrug.publish();
      };
      sell('-');
      const spellings = [name, ...(OTHER_SPELLINGS.get(name) ?? [])];
      const isOther = (found) => !spellings.some((spelling) => found.startsWith(spelling));
      expect(search(everyDrug, name).names.filter(isOther)).toEqual([]);
      sell(name);
    });
  });

  test("a deactivated product's name is known too", () => {
    expect(namesFor(['Zelvorin'], 'zelvarin')).toEqual(['Zelvorin']);
    expect(namesFor(['Zelvorin', { name: 'Zelvarin', active: false }], 'zelvarin')).toEqual([]);
  });

  test("another country's spelling finds the same drug, and says so", () => {
    expect(search(index, 'acyclovir')).toMatchObject({
      match: 'spelling',
      searchedFor: 'aciclovir',
    });
  });

  test('a code with digits is neither corrected nor a prefix', () => {
    for (const query of ['vitamin b1', 'vitamin b6', 'vitamin b13']) {
      expect(namesFor(['Vitamin B12'], query)).toEqual([]);
    }
  });
});

test('an index that took edits answers as one built afresh', () => {
  const word = fc.constantFrom('Zelvorin', 'Zelvarin', 'Soap', '5 mg', '50 mg');
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const edit = fc.record({ at: fc.nat(3), name, active: fc.boolean(), publishes: fc.boolean() });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
      const products = ['Soap', 'Soap', 'Zelvorin', 'Zelvarin 5 mg'];
      const index = indexOf(products);
      for (const { at, publishes, ...fields } of edits) {
        products[at] = fields;
        index.stage([toRow(fields, at + 1)]);
        if (publishes) index.publish();
      }
      index.publish();
      const fresh = indexOf(products);
      for (const query of ['', 'zelvarin', 'zelvurin 5 mg', 'so', 'SKU-2']) {
        expect(search(index, query)).toEqual(search(fresh, query));
      }
    }),
    { seed: 1 },
  );
});
