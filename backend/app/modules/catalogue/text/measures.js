/** Each measure, with what its spellings are worth in it. Spellings are folded, without dots. */
const SPELLINGS = {
  mg: [
    [0.001, 'mcg ug ugm μg microgram micrograms microgramme microgrammes мкг 微克'],
    [1, 'mg mgs milligram milligrams milligramme milligrammes мг 毫克 ملغ مجم'],
    [1000, 'g gm gram grams gramme grammes 克'],
    [1_000_000, 'kg kgs'],
  ],
  ml: [
    [1, 'ml millilitre millilitres milliliter milliliters мл 毫升 مل'],
    [10, 'cl'],
    [1000, 'l litre litres liter liters'],
  ],
  iu: [
    [1, 'iu ui u unit units unite unites'],
    [1_000_000, 'miu mui mu'],
  ],
  '%': [[1, '% percent pourcent']],
  meq: [[1, 'meq']],
  mmol: [[1, 'mmol']],
  mci: [
    [0.001, 'uci μci'],
    [1, 'mci'],
    [1000, 'ci'],
  ],
};

export const VOLUME = 'ml';

export const MEASURES = new Map(
  Object.entries(SPELLINGS).flatMap(([measure, scales]) =>
    scales.flatMap(([factor, spellings]) =>
      spellings.split(' ').map((spelling) => [spelling, { measure, factor }]),
    ),
  ),
);

/** One text for every way to write a quantity: 0.5 g and 500 mg both give "500mg". */
export function quantityKey(value, { measure, factor }) {
  // Rounding drops the noise of floating point: 0.0041 * 1000 is 4.1000000000000005.
  return `${factor === 1 ? value : Number((value * factor).toPrecision(12))}${measure}`;
}
