import { useId } from 'react';
import { Button, Col, Form, Row } from 'react-bootstrap';
import { FieldParseError } from './form-values.js';
import { money, wholeNumber } from './plain-types.jsx';

const BLANK = {
  sku: '',
  qty: '1',
  unitPrice: '',
  discount: '',
  prescription: false,
  outside: false,
};

const TYPED = [
  { name: 'sku', label: 'SKU or barcode', width: 12 },
  { name: 'qty', label: 'Quantity', width: 4, inputMode: 'numeric' },
  { name: 'unitPrice', label: 'Unit price', width: 4, inputMode: 'decimal' },
  { name: 'discount', label: 'Discount', width: 4, inputMode: 'decimal' },
];

const TICKED = { prescription: 'Prescription', outside: 'Outside rewards' };

function Line({ number, line, onChange, onRemove }) {
  const id = useId();
  return (
    <div role="group" aria-label={`Line ${number}`} className="mb-2 rounded border p-3">
      <Row className="g-2 mb-2">
        {TYPED.map(({ name, label, width, inputMode }) => (
          <Form.Group as={Col} xs={width} key={name} controlId={`${id}-${name}`}>
            <Form.Label className="small mb-1">{label}</Form.Label>
            <Form.Control
              autoComplete="off"
              inputMode={inputMode}
              value={line[name]}
              onChange={({ target }) => onChange({ ...line, [name]: target.value })}
              // A scanner ends with Enter, which would send half a receipt.
              onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
            />
          </Form.Group>
        ))}
      </Row>
      <div className="d-flex align-items-center column-gap-3 flex-wrap">
        {Object.entries(TICKED).map(([name, label]) => (
          <Form.Check
            key={name}
            id={`${id}-${name}`}
            label={label}
            checked={line[name]}
            onChange={({ target }) => onChange({ ...line, [name]: target.checked })}
          />
        ))}
        {onRemove && (
          <Button variant="outline-danger" size="sm" className="ms-auto" onClick={onRemove}>
            Remove
          </Button>
        )}
      </div>
    </div>
  );
}

function LinesInput({ value: lines, onChange }) {
  return (
    <>
      {lines.map((line, index) => (
        <Line
          key={index}
          number={index + 1}
          line={line}
          onChange={(changed) => onChange(lines.with(index, changed))}
          onRemove={lines.length > 1 && (() => onChange(lines.toSpliced(index, 1)))}
        />
      ))}
      <Button variant="outline-primary" size="sm" onClick={() => onChange([...lines, BLANK])}>
        Add a line
      </Button>
    </>
  );
}

function toItem({ sku, qty, unitPrice, discount, prescription, outside }, club) {
  if ([sku, qty, unitPrice].some((typed) => typed.trim() === '')) {
    throw new FieldParseError('Give each line its SKU, quantity and unit price.');
  }
  return {
    sku,
    qty: wholeNumber.toApi(qty),
    unitPrice: money.toApi(unitPrice, club),
    discount: money.toApi(discount, club),
    requiresPrescription: prescription,
    rewards: !outside,
  };
}

/** The lines of a paper receipt, as a till would have sent them. */
export const receiptLines = {
  Input: LinesInput,
  grouped: true,
  toForm: () => [BLANK],
  toApi: (lines, club) => lines.map((line) => toItem(line, club)),
};
