import { fold } from '../text.js';
import { streetOf } from './address.js';
import { phraseKey, wordsOf } from './words.js';

function placesOf(unit) {
  const { line, street } = streetOf(unit);
  return [street, unit.city, `${street}, ${unit.city}`, `${line}, ${unit.city}`].map(
    (text, kind) => ({ text, key: `${kind} ${phraseKey(wordsOf(text))}` }),
  );
}

function nameApart(namesakes) {
  const choices = namesakes.map(placesOf);
  const uses = new Map();
  for (const { key } of choices.flat()) uses.set(key, (uses.get(key) ?? 0) + 1);
  const rarer = (best, next) => (uses.get(next.key) < uses.get(best.key) ? next : best);
  return namesakes.map(({ id, name }, at) => {
    const { text, key } = choices[at].reduce(rarer);
    return [id, uses.get(key) < namesakes.length ? `${name}, ${text}` : name];
  });
}

/**
 * Maps each unit's id to the name that it has when shown alone. A name that several share gains the
 * street, the town, both or the house number too: the first that tells the unit apart.
 */
export function displayNames(units) {
  const byName = new Map();
  for (const unit of units) {
    const name = fold(unit.name);
    if (!byName.has(name)) byName.set(name, []);
    byName.get(name).push(unit);
  }
  return new Map(
    [...byName.values()].flatMap((namesakes) =>
      namesakes.length > 1 ? nameApart(namesakes) : [[namesakes[0].id, namesakes[0].name]],
    ),
  );
}
