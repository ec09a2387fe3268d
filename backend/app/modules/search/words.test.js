import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { indexOf, search, searchPage, toRow } from '#testing/search-index';
import { KNOWN_DRUG_NAMES, namesOfSubstance } from './text/known-drugs.js';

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

  test.each(['eme', '!?'])('%s finds nothing', (query) => {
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
    ['复方布洛芬片', '布洛芬'],
    ['布洛芬缓释胶囊300毫克', '布洛芬胶囊 300mg'],
    ['维生素C片', '维生素 c'],
    ['Head & Shoulders shampoo', 'head and shoulders'],
    ['Mint toothpaste', 'tooth paste'],
    ['Night time balm', 'nighttime'],
    ['Eye drop', 'eyedrops'],
    ['Baby gummy', 'gummies for babies'],
    ['Whitening strips', 'whitener'],
    ['LISINOPRIL 10MG TABLET', 'lisinopril 10 mg tabs'],
    ['Ibuprofen capsules', 'ibuprofen pills'],
    ['METFORMIN HYDROCHLORIDE 500MG TABLET', 'metformin hcl 500mg'],
    ['TYLENOL W/ CODEINE', 'tylenol with codeine'],
    ["CHILDREN'S IBUPROFEN", 'kids ibuprofen'],
    ['ALBUTEROL AEROSOL, METERED; INHALATION', 'albuterol inhaler'],
    ['Vitamins A, C and E', 'vit a'],
    ['Vitamin D3', 'vitamin d'],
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

  test('barcodes that differ by leading zeros are one, and SKUs are not', () => {
    const products = [
      { name: 'Soap', barcode: '036000291452' },
      { name: 'Comb', sku: '12345678' },
    ];
    for (const query of ['0036000291452', '00036000291452', '٠٣٦٠٠٠٢٩١٤٥٢']) {
      expect(namesFor(products, query)).toEqual(['Soap']);
    }
    expect(namesFor(products, '000012345678')).toEqual([]);
  });

  test.each([
    ['VITAMIN A 50,000 UNITS CAPSULE', 'vitamin c'],
    ['Vitamin A cream, keep below 25 °C', 'vit c'],
    ['Vitamin C, one a day', 'vitamin a'],
    [{ name: 'Niacor', activeIngredient: 'Nicotinic acid' }, 'nicotine'],
    [{ name: 'Fizz', activeIngredient: 'Calcium carbonate' }, 'carbonated'],
  ])('%j is not found as %s', (product, query) => expect(namesFor([product], query)).toEqual([]));

  test('a short form or a lone letter is not the start of another word', () => {
    const activeIngredient = 'ERTUGLIFLOZIN; METFORMIN';
    const release = 'METFORMIN 500MG TABLET, EXTENDED RELEASE';
    const products = [release, { name: 'SEGLUROMET 2.5MG;500MG TABLET', activeIngredient }];
    expect(namesFor(products, 'metformin er 500 mg')).toEqual([release]);
    expect(namesFor(['Claritin-D', 'Claritin drops'], 'claritin d')).toEqual(['Claritin-D']);
    expect(namesFor(['Claritin drops'], 'claritin d')).toEqual(['Claritin drops']);
  });

  test('an ingredient longer than a query may be is found whole, and only whole', () => {
    const activeIngredient = 'ANTIGÈNES DE SURFACE, SOUCHE B/WASHINGTON/02/2019 ; '.repeat(6);
    const index = indexOf([{ name: 'Vaccin', activeIngredient }, 'Souche']);
    expect(search(index, activeIngredient.toLowerCase()).names).toEqual(['Vaccin']);
    expect(() => search(index, activeIngredient.slice(20))).toThrow('at most 30 words');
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

  test('what the word list means by a word comes before what only has the word', () => {
    expect(namesFor(['Dummy clip', 'Soft dummy pacifier'], 'dummy')[0]).toBe('Soft dummy pacifier');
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

  test('among equal matches: no prescription, then in stock, then best selling', () => {
    const index = indexOf([
      { name: 'Balm A', requiresPrescription: true },
      ...['B', 'C', 'D', 'E'].map((letter) => `Balm ${letter}`),
    ]);
    index.setSales(
      new Map([
        [1, 900],
        [3, 50],
        [5, 1],
      ]),
    );
    const { slots } = searchPage(index, 'balm', { isHeld: (number) => [1, 4, 5].includes(number) });
    expect(slots.map((slot) => 'ABCDE'[slot]).join('')).toBe('EDCBA');
  });

  test('equal matches go by name, with strengths by size', () => {
    const names = ['Ramipril 1.25 mg', 'Ramipril 2.5 mg', 'Ramipril 10 mg'];
    expect(namesFor(names.toReversed(), 'ramipril')).toEqual(names);
  });
});

describe('correction', () => {
  const index = indexOf(['Amoxicillin 500 mg', 'Prednisolone 5 mg', 'Aciclovir cream']);

  test.each(['amoxicilin', 'amoxiclilin'])('%s is a safe guess', (query) => {
    expect(search(index, query)).toEqual({
      names: ['Amoxicillin 500 mg'],
      match: 'spelling',
      searchedFor: 'amoxicillin',
    });
  });

  test.each(['amoxcilin', 'maoxicillin', 'amoxc'])('%s is only asked about', (query) => {
    expect(search(index, query)).toMatchObject({
      names: [],
      didYouMean: ['amoxicillin'],
    });
  });

  test.each([
    ['demerol', 'Detrol'],
    ['foradil', 'Toradol'],
    ['cytotec tablets', 'Cytomel tablets'],
  ])('%s never shows %s', (query, name) => {
    expect(search(indexOf([name]), query)).toMatchObject({
      names: [],
      didYouMean: [name.toLowerCase()],
    });
  });

  test('a guess between two medicines is not safe', () => {
    expect(search(indexOf(['Zelvorin', 'Zelvarin']), 'zelvirin')).toMatchObject({
      names: [],
      didYouMean: ['zelvarin', 'zelvorin'],
    });
  });

  test('three edits are too many', () => {
    expect(search(index, 'emoxacilin')).toEqual({ names: [], match: 'exact' });
  });

  test('a word that matches is left alone', () => {
    expect(search(indexOf(['Lotion', 'Potion']), 'potion')).toEqual({
      names: ['Potion'],
      match: 'exact',
    });
  });

  test('equally near words are all offered, and farther ones are not', () => {
    expect(search(indexOf(['Lotion', 'Potion', 'Portion']), 'kotion')).toMatchObject({
      names: [],
      didYouMean: ['lotion', 'potion'],
    });
  });

  test.each(['prednisone', 'prednison', 'prednisome', 'prednisone 5 mg'])(
    '%s is never answered with prednisolone',
    (query) => expect(search(index, query)).toEqual({ names: [], match: 'exact' }),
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
      const spellings = namesOfSubstance(name);
      const isOther = (found) => !spellings.some((spelling) => found.startsWith(spelling));
      expect(search(everyDrug, name).names.filter(isOther)).toEqual([]);
      sell(name);
    });
  });

  test("a deactivated product's name is known too", () => {
    expect(namesFor(['Zelvorin'], 'zelvarin')).toEqual(['Zelvorin']);
    expect(namesFor(['Zelvorin', { name: 'Zelvarin', active: false }], 'zelvarin')).toEqual([]);
  });

  test.each([
    ['paracetamol 500', 'Acetaminophen 500 mg', 'acetaminophen 500'],
    ['acetaminophen', 'Paracétamol', 'paracetamol'],
    ['salbutamol', 'Albuterol', 'albuterol'],
    ['vitamin c', 'Ascorbic acid', 'ascorbic acid'],
    ['paracetmol', 'Acetaminophen', 'acetaminophen'],
  ])('%s finds %s, and says so', (query, name, searchedFor) => {
    expect(search(indexOf([name]), query)).toEqual({
      names: [name],
      match: 'spelling',
      searchedFor,
    });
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
