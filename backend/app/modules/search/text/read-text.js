import { tokenize } from '#modules/catalogue';
import { FILLERS, LETTERED } from './word-classes.js';

const ENDINGS = new Set(['s', 't', 'm', 've']);

const isApostrophe = (gap) => gap === "'" || gap === '’';

/** The "a" of "vitamin A" and "A, C and E" is no article, and the "d" of "d'iode" no vitamin. */
function isFiller(tokens, at) {
  const { word, gap } = tokens[at];
  const next = tokens[at + 1];
  if (word?.length !== 1) return FILLERS.has(word);
  if (isApostrophe(next?.gap)) return true;
  const before = tokens[at - 1]?.word;
  const isListed = LETTERED.has(before) || before?.length === 1 || /[,&+]/.test(gap + next?.gap);
  return FILLERS.has(word) && Boolean(next) && !isListed;
}

/** Tokens as search reads them: "children's" is one word, and each has `isFiller`, and room for its `owner` and `position` in a product. */
export function readText(text) {
  const tokens = [];
  for (const token of tokenize(text.replace(/\bw\/o(ut)?\b/gi, 'without'))) {
    const before = tokens.at(-1);
    if (before?.word && isApostrophe(token.gap) && ENDINGS.has(token.word)) {
      before.word += token.word;
      before.text += token.gap + token.text;
    } else {
      tokens.push(token);
    }
  }
  tokens.forEach((token, at) => {
    token.isFiller = isFiller(tokens, at);
    token.owner = token.position = 0;
  });
  return tokens;
}
