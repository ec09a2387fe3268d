import { fold } from '@pharmacy-club/shared/text';

// Inks for drawings only. No text or meaning rests on them.
const INKS = ['#1A73A0', '#0E8A7D', '#8A4FBF', '#D1456F', '#C9701A', '#3D8B40', '#4A5FC1'];

// Each shape, with English and French words for its forms and for the categories that it suits.
// The first that matches wins: "solution injectable" is a vial.
const SHAPES = [
  {
    shape: 'tablets',
    form: /\b(tablet|comprime|lozenge|pastille)/,
    category: /oral|sublingual|pain|heart|allerg/,
  },
  { shape: 'capsules', form: /\b(capsule|gelule|softgel)/, category: /vitamin|antibiot|mind/ },
  {
    shape: 'vial',
    form: /inject|perfusion|\bvial/,
    category: /inject|intra|subcut|sous-cut|diabet/,
  },
  { shape: 'spray', form: /\b(spray|aerosol|inhal|pulveris)/, category: /inhal|nasal|asthma/ },
  { shape: 'dropper', form: /\b(drops|collyre|goutte)/, category: /ophth?al|eye/ },
  {
    shape: 'tube',
    form: /\b(cream|creme|ointment|pommade|gel\b|toothpaste)/,
    category: /topical|cutan|skin/,
  },
  {
    shape: 'bottle',
    form: /\b(syrup|sirop|solution|suspension|lotion|shampoo|liquid)/,
    category: /cough|cold|stomach/,
  },
];

const shapeBy = (clue, text) => SHAPES.find((entry) => entry[clue].test(fold(text)))?.shape;

/** The same category always gets the same ink, on every phone. */
function inkOf(category) {
  const sum = [...category].reduce(
    (total, letter) => (total * 31 + letter.codePointAt(0)) % 9973,
    0,
  );
  return INKS[sum % INKS.length];
}

export const packStyle = ({ name = '', category = '' }) => ({
  shape: shapeBy('form', name) ?? shapeBy('category', category) ?? 'carton',
  ink: inkOf(category),
});
