import { CommandError } from '#platform/errors';

// From ISO 4217. Intl knows only how amounts are usually shown, and gives the forint no decimals.
const WITHOUT_TWO_DECIMALS = new Set(
  'BHD BIF CLP DJF GNF IQD ISK JOD JPY KMF KRW KWD LYD OMR PYG RWF TND UGX VND VUV XAF XOF XPF'.split(
    ' ',
  ),
);

export function assertTwoDecimals(currency) {
  if (!WITHOUT_TWO_DECIMALS.has(currency)) return;
  throw new CommandError(
    `The setting CURRENCY must have two decimal places, because the club counts money in hundredths. ${currency} does not.`,
  );
}
