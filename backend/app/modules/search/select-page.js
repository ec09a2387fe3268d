/**
 * Results go by score, then what the unit has, then name. Stock can change between pages, so a
 * cursor cannot be a mere offset. Within one score it holds how far the walk by name has come
 * (`after`), and the products that were shown early for being in stock (`early`).
 */

/** Bounds the cursor. Past this many within one score, the rest simply follow by name. */
export const MAX_SHOWN_EARLY = 1000;

const MAX_SCORE = 4096;
const PLACES = 2 ** 24;
const START = { score: MAX_SCORE, after: null, early: [] };

const toRank = (score, isEarly, sandbox) =>
  ((MAX_SCORE - score) * 2 + (isEarly ? 0 : 1)) * PLACES + sandbox;

const fromRank = (rank) => ({
  score: MAX_SCORE - Math.floor(rank / PLACES / 2),
  isEarly: Math.floor(rank / PLACES) % 2 === 0,
  sandbox: rank % PLACES,
});

function insertKeeping(size, ranks, rank) {
  let at = Math.min(ranks.length, size - 1);
  for (; at > 0 && ranks[at - 1] > rank; at -= 1) ranks[at] = ranks[at - 1];
  ranks[at] = rank;
}

function cursorAfter(index, page, cursor) {
  const { score } = page.at(-1);
  const from = score === cursor.score ? cursor : START;
  const next = { score, after: from.after, early: [...from.early] };
  for (const item of page) {
    if (item.score !== score) continue;
    const number = index.numbers[index.slotsByName[item.sandbox]];
    if (item.isEarly) next.early.push(number);
    else next.after = number;
  }
  return next;
}

/** `isHeld(number)` tells whether the unit has a product. */
export function selectPage(index, matches, { categoryId, inStock, isHeld, limit, cursor = START }) {
  const { places, numbers, categoryIds } = index;
  const { slots, scores, count } = matches;
  const walkedTo = places[index.slotsByNumber.get(cursor.after)] ?? -1;
  const shown = new Set(cursor.early);
  const cursorIsFull = shown.size + limit > MAX_SHOWN_EARLY;

  const ranks = [];
  let worst = Infinity;
  for (let at = 0; at < count; at += 1) {
    const slot = slots[at];
    const score = scores[at];
    const sandbox = places[slot];
    const resumes = score === cursor.score;
    const mayBeEarly = !inStock && !(resumes && cursorIsFull);
    if (score > cursor.score || toRank(score, mayBeEarly, sandbox) > worst) continue;
    if (categoryId !== undefined && categoryIds[slot] !== categoryId) continue;
    if (resumes && (sandbox <= walkedTo || shown.has(numbers[slot]))) continue;

    const held = isHeld(numbers[slot]);
    const rank = toRank(score, mayBeEarly && held, sandbox);
    if (rank > worst || (inStock && !held)) continue;
    insertKeeping(limit + 1, ranks, rank);
    if (ranks.length > limit) worst = ranks[limit];
  }

  const page = ranks.slice(0, limit).map(fromRank);
  return {
    slots: page.map(({ sandbox }) => index.slotsByName[sandbox]),
    next: ranks.length > limit ? cursorAfter(index, page, cursor) : null,
  };
}
