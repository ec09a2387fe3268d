import { fold } from '@pharmacy-club/shared/text';

// Inks for drawings only. No text or meaning rests on them.
const INKS = ['#1A73A0', '#0E8A7D', '#8A4FBF', '#D1456F', '#C9701A', '#3D8B40', '#4A5FC1'];

// English and French words for a form. The first that matches wins: "solution injectable" is a vial.
const SHAPES = [
  ['tablets', /\b(tablet|comprime|lozenge|pastille|oral[e]?$)/],
  ['capsules', /\b(capsule|gelule|softgel|vitamin)/],
  ['vial', /(inject|perfusion|\bvial|intrave|intramus|subcut|sous-cut)/],
  ['spray', /\b(spray|aerosol|inhal|pulveris|nasal)/],
  ['dropper', /\b(drops|collyre|goutte|oph?tal|ophthal|eye)/],
  ['tube', /\b(cream|creme|ointment|pommade|gel\b|topical|cutanee|skin|toothpaste|dental)/],
  ['bottle', /\b(syrup|sirop|solution|suspension|elixir|lotion|shampoo|liquid|wash|cough)/],
];

const shapeNamedIn = (text) => SHAPES.find(([, words]) => words.test(fold(text)))?.[0];

/** The same category always gets the same ink, on every phone. */
function inkOf(category) {
  const sum = [...category].reduce(
    (total, letter) => (total * 31 + letter.codePointAt(0)) % 9973,
    0,
  );
  return INKS[sum % INKS.length];
}

export const packStyle = ({ name = '', category = '' }) => ({
  shape: shapeNamedIn(name) ?? shapeNamedIn(category) ?? 'carton',
  ink: inkOf(category),
});
