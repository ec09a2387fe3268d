// Catalogues write a product as one string: "AMOXICILLIN 500MG CAPSULE", "DOLIPRANE 1 g, comprimé".
// Screens show it in three parts, so that the strength has a line of its own.

const SPELLINGS = {
  MG: 'mg',
  MCG: 'mcg',
  GM: 'g',
  ML: 'mL',
  MEQ: 'mEq',
  EQ: 'eq',
  BASE: 'base',
  UNITS: 'units',
  GEL: 'Gel',
  OIL: 'Oil',
  KIT: 'Kit',
  AND: 'and',
  FOR: 'for',
  IN: 'in',
  DE: 'de',
  ET: 'et',
};

/** Capitals are wide and slow to read. Short words in capitals are mostly initials (XR, LP). */
function softenCapitals(word) {
  if (word !== word.toUpperCase()) return word;
  return SPELLINGS[word] ?? (word.length <= 3 ? word : word[0] + word.slice(1).toLowerCase());
}

/** Changes case and spacing only. A figure is tied to its unit by a space that does not break. */
export const formatProductText = (text) =>
  text
    .replace(/(\d) ?(?=(?:mg|mcg|gm?|ml|meq|units?|ui|iu)\b)/gi, '$1\u00a0')
    .replace(/(\d) (?=\d{3}\b)/g, '$1\u00a0')
    .replace(/[A-Za-zÀ-ÖØ-öø-ÿ]+/g, softenCapitals)
    .replace(/;(?=\S)/g, '; ')
    .replace(/^[\s,;]+|[\s,;]+$/g, '');

/**
 * Where the strength's line starts and ends, or null if a cut there would part a figure from what
 * it measures. Of strengths in several places, the fullest gets the line.
 */
function placeOf(strength, name) {
  const [fullest] = strength.split(', ').sort((a, b) => b.length - a.length);
  const at = name.lastIndexOf(fullest);
  const start = name.slice(0, Math.max(at, 0)).search(/ \(?(EQ )?$/);
  if (start < 0 || /(\([^)]*|[/-])$/.test(name.slice(0, start))) return null;

  const end = at + fullest.length;
  const [clause] = name.slice(end).split(', ');
  const goesOn = /\d$/.test(fullest) || /[\d)]|(\/|par )m[lg]/i.test(clause);
  return [start, goesOn ? end + clause.length : end];
}

/** `{ title, strength, form }`. Together they hold every word of the name, in its order. */
export function splitName({ name, strength }) {
  const comma = name.includes(', ') ? name.indexOf(', ') : name.length;
  const [start, end] = (strength && placeOf(strength, name)) || [comma, comma];
  return {
    title: formatProductText(name.slice(0, start)),
    strength: formatProductText(name.slice(start, end)),
    form: formatProductText(name.slice(end)),
  };
}

/** The pack size, unless the name already says it. */
export function packSizeBeside({ name, packSize }) {
  if (!packSize) return '';
  const size = formatProductText(packSize);
  return ` ${formatProductText(name)}`.toLowerCase().includes(` ${size.toLowerCase()}`) ? '' : size;
}

/** Whether a pack size such as "14 tablets" makes a line that reads "Tablet" needless. */
export const repeatsForm = (packSize, form) =>
  [form, `${form}s`].some((word) => packSize.toLowerCase().endsWith(` ${word.toLowerCase()}`));

/**
 * Packs of one medicine can share a name and a size. Returns, by product id, the part of each one's
 * description that sets it apart from the others.
 */
export function findDescriptionDifferences(products) {
  const byName = new Map();
  for (const { id, name, packSize, description } of products) {
    const key = `${name} ${packSize}`;
    byName.set(key, [...(byName.get(key) ?? []), { id, words: (description ?? '').split(/\s+/) }]);
  }

  const differences = new Map();
  for (const sameName of byName.values()) {
    const longest = Math.max(...sameName.map(({ words }) => words.length));
    const agreeAt = (at) => sameName.every(({ words }) => words[at] === sameName[0].words[at]);
    let shared = 0;
    while (shared < longest && agreeAt(shared)) shared += 1;
    if (shared === longest) continue;
    for (const { id, words } of sameName) differences.set(id, words.slice(shared).join(' '));
  }
  return differences;
}
