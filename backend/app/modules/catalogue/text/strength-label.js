import { isDose } from './tokenize.js';

// Words that stand inside a list of strengths: "EQ 5MG BASE;EQ 80MG BASE".
const FILLERS = new Set(['eq', 'base']);

/** Whether a token carries on the list of strengths before it, as "/80 mg" and "/dose" do. */
export const continuesStrengths = ({ word, gap }) =>
  word ? FILLERS.has(word) || gap === '/' : /[/;+]|,$/.test(gap);

/** The "50 g" of "5% gel, 50 g". */
const isPackWeight = ({ gap, spelling, per }, runs) =>
  gap === ', ' && spelling === 'g' && !per && runs.some(({ hasDose }) => hasDose);

/** The strengths in a tokenized name, as written there, or null. The app shows them on their own. */
export function strengthLabel(tokens) {
  const runs = [];
  let run = null;
  tokens.forEach((token, at) => {
    const afterFiller = !token.word && FILLERS.has(tokens[at - 1]?.word);
    if (run && (continuesStrengths(token) || afterFiller)) {
      run.text += token.gap + token.text;
    } else {
      run = token.word || isPackWeight(token, runs) ? null : { text: token.text, hasDose: false };
      if (run) runs.push(run);
    }
    if (run && isDose(token)) run.hasDose = true;
  });
  const measured = runs.filter(({ hasDose }) => hasDose);
  // Without any measure, "30/500" is still a strength.
  const shown = measured.length > 0 ? measured : runs.filter(({ text }) => /\d\/\d/.test(text));
  const labels = shown.map(({ text }) => text);
  return labels.length > 0 ? labels.join(', ') : null;
}
