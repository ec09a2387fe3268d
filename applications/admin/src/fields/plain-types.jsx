import { toDecimal, typedToCents } from '@pharmacy-club/shared/money';
import { DateTime } from 'luxon';
import { Form } from 'react-bootstrap';
import { formatCount, formatInstant, formatMoney } from '../services/formats.js';
import { FieldParseError } from './form-values.js';

const control = (attributes) =>
  function Input({ field, ...input }) {
    return (
      <Form.Control
        autoComplete="off"
        isInvalid={input['aria-invalid']}
        {...attributes}
        {...field.attributes}
        {...input}
      />
    );
  };

const unlessEmpty = (read) => (typed, club) =>
  typed.trim() === '' ? null : read(typed.trim(), club);

export const text = { Input: control() };

export const textOrNull = { ...text, toApi: unlessEmpty(String) };

export const longText = { Input: control({ as: 'textarea', rows: 4 }) };

export const email = { Input: control({ type: 'email', autoComplete: 'username' }) };

export const password = (autoComplete) => ({ Input: control({ type: 'password', autoComplete }) });

const numberLike = (pattern, problem) => ({
  Input: control(),
  numeric: true,
  show: formatCount,
  toApi: unlessEmpty((typed) => {
    if (!pattern.test(typed)) throw new FieldParseError(problem);
    return Number(typed.replace(',', '.'));
  }),
});

export const wholeNumber = numberLike(/^\d+$/, 'Enter a whole number, in digits only.');

export const decimal = numberLike(/^-?\d+([.,]\d+)?$/, 'Enter a number such as -2.59.');

export const rate = numberLike(/^\d+([.,]\d{1,2})?$/, 'Enter a number such as 3 or 2.5.');

/** Drops the club's own currency sign or code. Another currency's stays, and is then refused. */
export function withoutCurrency(typed, { currency }) {
  const signs = ['code', 'symbol', 'narrowSymbol'].map(
    (currencyDisplay) =>
      new Intl.NumberFormat(undefined, { style: 'currency', currency, currencyDisplay })
        .formatToParts(0)
        .find(({ type }) => type === 'currency').value,
  );
  const sign = signs.find((candidate) => typed.includes(candidate));
  return (sign && /\d/.test(typed) ? typed.replace(sign, '') : typed).trim();
}

const moneyProblem = (typed, club) =>
  /^\d*[.,]\d{3,}$/.test(withoutCurrency(typed, club))
    ? 'Enter an amount with at most two decimal places, and no thousands separator.'
    : `Enter an amount in ${club.currency}, such as 3.60.`;

export const money = {
  Input: control({ inputMode: 'decimal' }),
  numeric: true,
  show: formatMoney,
  toApi(typed, club) {
    const cents = typedToCents(withoutCurrency(typed, club) || '0');
    if (cents === null) throw new FieldParseError(moneyProblem(typed, club));
    return toDecimal(cents);
  },
};

const HALF_TYPED = 'half typed';
const DateTimeControl = control({ type: 'datetime-local', max: '9999-12-31T23:59' });

/** A browser reports a date without its time as empty, which must not be saved as "none". */
function InstantInput({ value, onChange, ...input }) {
  const report = ({ target }) =>
    onChange(target.value || (target.validity.badInput ? HALF_TYPED : ''));
  const shown = value === HALF_TYPED ? '' : value;
  return (
    <DateTimeControl {...input} value={shown} onChange={report} onKeyUp={report} onBlur={report} />
  );
}

export const instant = {
  Input: InstantInput,
  hint: ({ timeZone }) => `Club time: ${timeZone}`,
  show: (value, club) => <span className="text-nowrap">{formatInstant(value, club)}</span>,
  toForm: (value, { timeZone }) =>
    value ? DateTime.fromISO(value, { zone: timeZone }).toFormat("yyyy-MM-dd'T'HH:mm") : '',
  toApi: unlessEmpty((typed, { timeZone }) => {
    const time = DateTime.fromISO(typed, { zone: timeZone });
    if (!time.isValid) throw new FieldParseError('Enter both the date and the time.');
    return time.toUTC().toISO();
  }),
};

export const yesNo = {
  ownLabel: true,
  toForm: Boolean,
  Input: ({ field, value, ...input }) => (
    <Form.Check label={field.label} checked={value} {...input} />
  ),
};

export const Options = ({ labels }) =>
  Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));

/** `labels` maps each value to its label. The first is the default. */
export const choice = (labels) => ({
  show: (value) => labels[value],
  toForm: (value) => value ?? Object.keys(labels)[0],
  Input: ({ field, ...input }) => (
    <Form.Select {...field.attributes} {...input}>
      <Options labels={labels} />
    </Form.Select>
  ),
});
