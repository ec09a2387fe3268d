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
    title: `No match for ${quoted(leftOut)}`,
    message: 'These products match the rest of your search. Check that they suit you.',
  };
}

function describeStockOf({ items, nextCursor }, unitName) {
  const unknown = items.filter(({ availability }) => availability.level === 'unknown').length;
  if (nextCursor || (unknown > 0 && unknown < items.length)) {
    return `Nothing that matches is known to be in stock at ${unitName}.`;
  }
  if (unknown > 0) return `We don't know whether ${unitName} has what matches. It may be in stock.`;
  return `What matches is out of stock at ${unitName}.`;
}

/** Why a search shows no product. It says no more than `hiddenBy` shows to be true. */
export function describeNoResults({ search: { text, category }, hiddenBy }, unitName) {
  if (hiddenBy?.filter === 'inStock') {
    return `${describeStockOf(hiddenBy, unitName)} Clear the filters to see it.`;
  }
  if (!text) return category ? `Nothing is sold in ${category}.` : 'Nothing is on sale yet.';
  if (hiddenBy) return `Nothing for “${text}” in ${category}, but there is in another category.`;
  return `Nothing for “${text}”. Check the spelling, try the active ingredient, or ask your pharmacist.`;
}
