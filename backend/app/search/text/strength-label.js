import { isDose } from './tokenize.js';

// Words that stand inside a list of strengths: "EQ 5MG BASE;EQ 80MG BASE".
const FILLERS = new Set(['eq', 'base']);

/** Whether a token carries on the list of strengths before it, as "/80 mg" and "/dose" do. */
export const continuesStrengths = ({ word, gap }) =>
  word ? FILLERS.has(word) || gap === '/' : /[/;+]|,$/.test(gap);

/** The strengths in a tokenized name, as written there, or null. The app shows them on their own. */
export function strengthLabel(tokens) {
  const runs = [];
  let run = null;
  tokens.forEach((token, at) => {
    const afterFiller = !token.word && FILLERS.has(tokens[at - 1]?.word);
    if (run && (continuesStrengths(token) || afterFiller)) {
      run.text += token.gap + token.text;
    } else {
      run = token.word ? null : { text: token.text, hasDose: false };
      if (run) runs.push(run);
    }
    if (run && (isDose(token) || (!token.word && token.gap === '/'))) run.hasDose = true;
  });
  const labels = runs.filter(({ hasDose }) => hasDose).map(({ text }) => text);
  return labels.length > 0 ? labels.join(', ') : null;
}
