// Catalogues write a product as one string: "AMOXICILLIN 500MG CAPSULE", "DOLIPRANE 1 g, comprimé".
// Screens show it in three parts, so that the strength has a line of its own.

const SPELLINGS = {
  MG: 'mg',
  MCG: 'mcg',
  GM: 'g',
  ML: 'mL',
  MEQ: 'mEq',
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
export const readable = (text) =>
  text
    .replace(/(\d) ?(?=(?:mg|mcg|gm?|ml|meq|units?|ui|iu)\b)/gi, '$1\u00a0')
    .replace(/(\d) (?=\d{3}\b)/g, '$1\u00a0')
    .replace(/[A-Za-zÀ-ÖØ-öø-ÿ]+/g, softenCapitals)
    .replace(/;(?=\S)/g, '; ')
    .replace(/^[\s,;]+|[\s,;]+$/g, '');

/** Brackets go with the strength that they hold: "XENETIX (350 mg d'Iode/mL), solution". */
function widenToBrackets(name, start, end) {
  const opensBefore = (at) => {
    const opening = name.lastIndexOf('(', at);
    return opening > name.lastIndexOf(')', at) ? opening : -1;
  };
  return [
    opensBefore(start) < 0 ? start : opensBefore(start),
    opensBefore(end - 1) < 0 ? end : name.indexOf(')', end) + 1 || name.length,
  ];
}

/** `{ title, strength, form }`. Together they hold every word of the name, in its order. */
export function splitName({ name, strength }) {
  const at = strength ? name.indexOf(strength) : -1;
  const [start, end] = at > 0 ? widenToBrackets(name, at, at + strength.length) : [0];
  if (start === 0) {
    const [title, ...form] = name.split(', ');
    return { title: readable(title), strength: '', form: readable(form.join(', ')) };
  }
  return {
    title: readable(name.slice(0, start)),
    strength: readable(name.slice(start, end)),
    form: readable(name.slice(end)),
  };
}

/**
 * Packs of one medicine often share a name. Gives, by product id, the part of each one's
 * description that sets it apart from its namesakes.
 */
export function tellNamesakesApart(products) {
  const byName = new Map();
  for (const { id, name, description } of products) {
    byName.set(name, [
      ...(byName.get(name) ?? []),
      { id, words: (description ?? '').split(/\s+/) },
    ]);
  }

  const differences = new Map();
  for (const namesakes of byName.values()) {
    const longest = Math.max(...namesakes.map(({ words }) => words.length));
    const agreeAt = (at) => namesakes.every(({ words }) => words[at] === namesakes[0].words[at]);
    let shared = 0;
    while (shared < longest && agreeAt(shared)) shared += 1;
    if (shared === longest) continue;
    for (const { id, words } of namesakes) differences.set(id, words.slice(shared).join(' '));
  }
  return differences;
}
