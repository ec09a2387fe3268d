const quote = (words) => words.map((word) => `“${word}”`).join(', ');

/** How a page of a product search differs from what was typed. Empty where it does not. */
export function describeMatch({ items, searchedFor, missingStrength, leftOut, didYouMean }) {
  return [
    items.length > 0 && searchedFor && `Showing results for “${searchedFor}”.`,
    items.length > 0 && missingStrength && `No ${missingStrength}: these are other strengths.`,
    items.length > 0 &&
      leftOut &&
      (leftOut.length > 0 ? `Related products, without ${quote(leftOut)}.` : 'Related products.'),
    didYouMean && `Did you mean ${quote(didYouMean)}?`,
  ]
    .filter(Boolean)
    .join(' ');
}
