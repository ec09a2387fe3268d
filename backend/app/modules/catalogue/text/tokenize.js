import { fold, toAsciiDigits } from '#shared/text';
import { MEASURES, quantityKey, VOLUME } from './measures.js';

const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => String.raw`\p{scx=${script}}`)
  .join('');
// A word ends where its script starts or stops using spaces: 维生素C片 is three words.
const SPACED_LETTER = String.raw`[[\p{L}\p{M}]--[${UNSPACED_SCRIPTS}]]`;
const UNSPACED_LETTER = String.raw`[[\p{L}\p{M}]&&[${UNSPACED_SCRIPTS}]]`;
const LETTERS = `${SPACED_LETTER}+|${UNSPACED_LETTER}+`;
const NUMBER = [
  // 20,000 but not 0,125
  String.raw`[1-9]\d*(?:,\d{3})+(?!\d)(?:\.\d+)?`,
  // A space groups only where two numbers are unlikely: "Omega 3 500 mg" and "Mix 30 100 IU" are two.
  String.raw`(?:[1-9]\d{0,2}(?: \d{3})? 000|1(?: \d{3})+)(?![.,]?\d)`,
  String.raw`(?<!(?:^| )\p{L} )[1-9]\d?(?: (?!100)\d{3})(?= ?(?:u|iu))`,
  String.raw`\d+(?:[.,]\d+)?`,
  String.raw`(?<![\p{L}\d.])\.\d+`,
].join('|');
const SPELLING = String.raw`%|(?:m\.)?[ui]\.[ui]\.?|pour cent|${LETTERS}`;

const NEXT_TOKEN = new RegExp(String.raw`(${NUMBER})|${LETTERS}`, 'giv');
const MEASURE_HERE = new RegExp(String.raw`[ \-]?(${SPELLING})`, 'ivy');
const PER_HERE = new RegExp(
  String.raw`(?: base)?(?: ?/ ?| (?:per|pour) )(${NUMBER})? ?(${LETTERS})`,
  'ivy',
);
const UNSPACED = new RegExp(UNSPACED_LETTER, 'v');
const DIGITS_HERE = /\d+(?![.,]?\d)/y;

/** Letters this few, with digits straight after, are one name: B12, D3, SPF50. */
export const MAX_CODE_LETTERS = 3;

const isAscii = (text) => !/[^ -~]/.test(text);
const foldWord = (word) => (isAscii(word) ? word.toLowerCase() : fold(word));

// U+066B and U+066C are the Arabic marks for decimals and thousands.
const normalize = (text) =>
  toAsciiDigits(text.normalize('NFKC')).replaceAll('\u066b', '.').replaceAll('\u066c', ',');

/** Whether a word is in a script that is written without spaces, such as Chinese. */
export const isUnspaced = (word) => !isAscii(word) && UNSPACED.test(word);

function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

function toNumber(written) {
  const grouped = /^[1-9]\d*(?:[, ]\d{3})+(?:\.\d+)?$/.test(written);
  return Number(grouped ? written.replace(/[, ]/g, '') : written.replace(',', '.'));
}

function measureAt(text, index) {
  const found = matchAt(MEASURE_HERE, text, index);
  const spelling = found && foldWord(found[1]).replace(/[. ]/g, '');
  const scale = MEASURES.get(spelling);
  return scale && { scale, spelling, end: index + found[0].length };
}

/** The "/5 ml" or "/g" that makes an amount a concentration. "/80 mg" starts another amount. */
function perAt(text, index) {
  const found = matchAt(PER_HERE, text, index);
  const spelling = found && foldWord(found[2]);
  const scale = MEASURES.get(spelling);
  if (!scale || (found[1] && scale.measure !== VOLUME)) return null;
  const value = found[1] ? toNumber(found[1]) : null;
  return { value, spelling, key: quantityKey(value ?? 1, scale), end: index + found[0].length };
}

function readAmount(text, written, start) {
  const afterNumber = start + written.length;
  const unit = measureAt(text, afterNumber);
  const per = unit ? perAt(text, unit.end) : null;
  return {
    word: null,
    digits: '',
    // 001 is a code, and keeps its zeros.
    value: !unit && /^0\d+$/.test(written) ? written : toNumber(written),
    scale: unit?.scale,
    spelling: unit?.spelling,
    per,
    start,
    end: per?.end ?? unit?.end ?? afterNumber,
    gap: '',
    text: '',
  };
}

function readWord(text, letters, start) {
  const end = start + letters.length;
  const mayBeCode = letters.length <= MAX_CODE_LETTERS && !isUnspaced(letters);
  const digits = mayBeCode && matchAt(DIGITS_HERE, text, end)?.[0];
  const isCode = digits && !/^[a-z]/i.test(text[end + digits.length] ?? '');
  const tail = isCode ? digits : '';
  // With an amount's fields too: tokens of one shape are read faster.
  return {
    word: foldWord(letters) + tail,
    digits: tail,
    value: null,
    scale: undefined,
    spelling: undefined,
    per: null,
    start,
    end: end + tail.length,
    gap: '',
    text: '',
  };
}

/** "5/80 mg" is 5 mg and 80 mg. */
function shareMeasures(tokens) {
  for (let at = tokens.length - 1; at > 0; at -= 1) {
    const { scale, gap } = tokens[at];
    const before = tokens[at - 1];
    if (scale && scale.measure !== VOLUME && !before.word && gap.trim() === '/') {
      before.scale ??= scale;
    }
  }
}

/**
 * Splits text into words `{word}` and amounts `{value, scale?, per?}`. Each has `gap`, the
 * punctuation before it, and `text`, as it was written.
 */
export function tokenize(written) {
  const text = isAscii(written) ? written : normalize(written);
  const tokens = [];
  let end = 0;
  for (let found; (found = matchAt(NEXT_TOKEN, text, end));) {
    const token = (found[1] ? readAmount : readWord)(text, found[0], found.index);
    token.gap = text.slice(end, token.start);
    token.text = text.slice(token.start, token.end);
    end = token.end;
    tokens.push(token);
  }
  shareMeasures(tokens);
  return tokens;
}

/** How an amount is named in the index. No word starts with "#", so no prefix ever reaches one. */
export const numberKey = (value) => `#${value}`;
export const strengthKey = ({ value, scale }) => `#${quantityKey(value, scale)}`;
export const concentrationKey = (amount) => `${strengthKey(amount)}/${amount.per.key}`;

/** An amount of a drug, as opposed to a volume or a count. */
export const isDose = ({ scale }) => Boolean(scale) && scale.measure !== VOLUME;
