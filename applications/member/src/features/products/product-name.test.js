import { findDescriptionDifferences, packSizeBeside, splitName } from './product-name';

test.each([
  ['AMOXICILLIN 500MG CAPSULE', '500MG', 'Amoxicillin|500 mg|Capsule'],
  ['ZETRA XR EQ 40MG BASE TABLET', '40MG BASE', 'Zetra XR|eq 40 mg base|Tablet'],
  ['MIRA 0.035MG;0.25MG TABLET', '0.035MG;0.25MG', 'Mira|0.035 mg; 0.25 mg|Tablet'],
  ['CALMA 80 mg/12,5 mg, comprimé', '80 mg/12,5 mg', 'Calma|80 mg/12,5 mg|comprimé'],
  ["IODA 350 (350 mg d'Iode/mL), solution", '350 mg', "Ioda 350|(350 mg d'Iode/mL)|solution"],
  ['HEPA 2 500 UI anti-Xa/0,2 ml, solution', '2 500 UI', 'Hepa|2 500 UI anti-Xa/0,2 ml|solution'],
  ['SALT 5% IN BAG 5GM/100ML INJECTABLE', '5%, 5GM/100ML', 'Salt 5% in BAG|5 g/100 mL|Injectable'],
  ['TRACER 4-90MG/ML INJECTABLE', '90MG/ML', 'Tracer 4-90 mg/mL Injectable||'],
  ['LARMA, collyre en solution', null, 'Larma||collyre en solution'],
  ['5% gel', '5%', '5% gel||'],
])('%s is shown in parts that lose nothing', (name, strength, parts) => {
  const shown = Object.values(splitName({ name, strength })).join('|');
  expect(shown.replaceAll('\u00a0', ' ')).toBe(parts);
});

test.each([
  ['CALMA 80 mg, comprimé', '30 comprimés', '30 comprimés'],
  ['Cough syrup, 200ML', '200ML', ''],
  ['Mira 5 mg/15 ml syrup', '5 ml', '5\u00a0ml'],
  ['Mira 5 mg/100 ml syrup', '100 ml', '100\u00a0ml'],
  ['Mira', null, ''],
])('the pack size of %s is said once', (name, packSize, shown) => {
  expect(packSizeBeside({ name, packSize })).toBe(shown);
});

test('namesakes are told apart by where their descriptions differ', () => {
  const differences = findDescriptionDifferences([
    { id: 'small', name: 'Calma', description: 'Blister pack of 30 tablets' },
    { id: 'large', name: 'Calma', description: 'Blister pack of 90 tablets' },
    { id: 'sized', name: 'Calma', packSize: '7 tablets', description: 'Box of 7 tablets' },
    { id: 'alone', name: 'Mira', description: 'Blister pack of 28 tablets' },
  ]);
  expect(Object.fromEntries(differences)).toEqual({ small: '30 tablets', large: '90 tablets' });
});
