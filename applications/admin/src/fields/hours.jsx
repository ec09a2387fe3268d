import { DAY_NAMES } from '@pharmacy-club/shared/hours/calendar';
import { DAY_TEXT_HINT, parseDayText, toDayText } from '@pharmacy-club/shared/hours/day-text';
import { daySpans } from '@pharmacy-club/shared/schemas/unit';
import { Button, Col, Form, Row } from 'react-bootstrap';
import { FieldParseError } from './form-values.js';

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const dayText = (hours, day) => toDayText(hours.filter((span) => span.day === day));

function toSpans(typed, dayName) {
  const { spans, problem = daySpans.safeParse(spans).error?.issues[0].message } =
    parseDayText(typed);
  if (problem) throw new FieldParseError(`The hours for ${dayName} cannot be read. ${problem}`);
  return spans;
}

function WeekInput({ id, value: days, onChange, ref }) {
  return (
    <Row className="g-2 align-items-end">
      {FROM_MONDAY.map((day) => (
        <Form.Group as={Col} xs={6} md={3} key={day} controlId={`${id}-${day}`}>
          <Form.Label className="fw-normal">{DAY_NAMES[day]}</Form.Label>
          <Form.Control
            ref={day === 1 ? ref : undefined}
            value={days[day]}
            onChange={({ target }) => onChange(days.with(day, target.value))}
          />
        </Form.Group>
      ))}
      <Col xs={6} md={3}>
        <Button
          variant="outline-primary"
          className="w-100 px-2"
          onClick={() => onChange(days.map(() => days[1]))}
        >
          Copy Monday to all
        </Button>
      </Col>
    </Row>
  );
}

export const weekHours = {
  grouped: true,
  Input: WeekInput,
  show: (hours) => FROM_MONDAY.map((day) => `${DAY_NAMES[day]} ${dayText(hours, day)}`).join('; '),
  hint: () =>
    `${DAY_TEXT_HINT} An empty day is closed. With all seven empty, the hours are unknown.`,
  toForm: (hours) => DAY_NAMES.map((_, day) => (hours ? dayText(hours, day) : '')),
  toApi(days) {
    if (days.every((typed) => typed.trim() === '')) return null;
    return days.flatMap((typed, day) =>
      toSpans(typed.trim() || 'closed', DAY_NAMES[day]).map((span) => ({ day, ...span })),
    );
  },
};

const SPECIAL_PARTS = [
  { name: 'date', label: 'Date', type: 'date' },
  { name: 'hours', label: 'Hours' },
  { name: 'note', label: 'Note' },
];

function SpecialDatesInput({ value: dates, onChange, ref }) {
  return (
    <>
      {dates.map((special, index) => (
        <Row key={index} className="g-2 mb-2">
          {SPECIAL_PARTS.map(({ name, label, type }) => (
            <Col key={name} xs={6} md>
              <Form.Control
                type={type}
                aria-label={`${label} of special date ${index + 1}`}
                placeholder={label}
                value={special[name]}
                onChange={({ target }) =>
                  onChange(dates.with(index, { ...special, [name]: target.value }))
                }
              />
            </Col>
          ))}
          <Col xs="auto">
            <Button variant="outline-danger" onClick={() => onChange(dates.toSpliced(index, 1))}>
              Remove
            </Button>
          </Col>
        </Row>
      ))}
      <Button
        ref={ref}
        variant="outline-primary"
        size="sm"
        onClick={() => onChange([...dates, { date: '', hours: 'Closed', note: '' }])}
      >
        Add a special date
      </Button>
    </>
  );
}

export const specialDates = {
  grouped: true,
  Input: SpecialDatesInput,
  show: (dates) => dates.map(({ date, spans }) => `${date} ${toDayText(spans)}`).join('; '),
  hint: () => "On a holiday or another special date, these hours replace the week's.",
  toForm: (dates = []) =>
    dates.map(({ date, spans, note }) => ({ date, hours: toDayText(spans), note })),
  toApi: (dates) =>
    dates.map(({ date, hours, note }) => ({
      date,
      note,
      spans: toSpans(hours, date || 'a special date'),
    })),
};
