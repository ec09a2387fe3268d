import { pluralize } from '@shared/utils/format';

const quoted = (words) => words.map((word) => `“${word}”`).join(', ');

/** The notices above the results scroll away, so every card that is not exact says so itself. */
export function describeMatch({ items, missingStrength }) {
  const match = items[0]?.match;
  if (match === 'related') return missingStrength ? 'Related, other strength' : 'Related';
  return { spelling: 'Close match', other_strength: 'Other strength' }[match];
}

/** `{ title, message }` for related results. */
export function describeRelated({ search, leftOut = [] }) {
  if (leftOut.length === 0) {
    return { title: `Related to “${search.text}”`, message: 'No product has these exact words.' };
  }
  return {
    title: `Left out of the search: ${quoted(leftOut)}`,
    message: 'Nothing matches all of it. These match the rest, so check that they suit you.',
  };
}

function describeHiddenStock({ items, nextCursor }, unitName) {
  const allAre = (level) => !nextCursor && items.every((item) => item.availability.level === level);
  const hidden = nextCursor ? 'some products' : pluralize(items.length, 'product');
  const them = items.length === 1 && !nextCursor ? 'it' : 'them';
  let stock = `none is known to be in stock at ${unitName}`;
  if (allAre('out')) stock = `${unitName} is out of ${them}`;
  if (allAre('unknown')) stock = `we don't know whether ${unitName} has ${them}`;
  return `The stock filter hides ${hidden}: ${stock}.`;
}

/** Why a search shows no product. It says no more than `hiddenBy` shows to be true. */
export function describeNoResults({ search: { text, category }, hiddenBy }, unitName) {
  if (hiddenBy?.filter === 'inStock') return describeHiddenStock(hiddenBy, unitName);
  if (!text) return category ? `Nothing is sold in ${category}.` : 'Nothing is on sale yet.';
  if (hiddenBy) return `Nothing for “${text}” in ${category}. Other categories have results.`;
  return `Nothing for “${text}”. Check the spelling, try the active ingredient, or ask your pharmacist.`;
}
