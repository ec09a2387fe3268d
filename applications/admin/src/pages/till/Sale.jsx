import { useState } from 'react';
import { Button, Col, Form, Row } from 'react-bootstrap';
import { FieldTable } from '../../components/FieldTable.jsx';
import { Panel } from '../../components/Page.jsx';
import { money } from '../../fields/plain-types.jsx';
import { PRODUCTS, RecordPicker } from '../../fields/record-picker.jsx';
import { Payment } from './Payment.jsx';

// Not in the catalogue, so the till itself says that it is outside rewards.
const GIFT_CARD = { sku: 'GIFT-CARD', name: 'Gift card', price: '25.00', rewards: false };

export function Sale({ onPaid }) {
  const [items, setItems] = useState([]);
  const change = (item, changes) =>
    setItems(items.with(items.indexOf(item), { ...item, ...changes }));
  const add = ({ sku, name, price, rewards }) =>
    setItems([...items, { sku, name, rewards, unitPrice: price, qty: 1, discount: '' }]);

  const fields = [
    { name: 'name', label: 'Product' },
    {
      label: 'Price',
      type: money,
      show: ({ qty, unitPrice }, club) => `${qty} × ${money.show(unitPrice, club)}`,
    },
    {
      label: 'Discount',
      show: (item) => (
        <Form.Control
          size="sm"
          htmlSize={3}
          className="w-auto"
          inputMode="decimal"
          placeholder="0.00"
          aria-label={`Discount on ${item.name}`}
          value={item.discount}
          onChange={({ target }) => change(item, { discount: target.value })}
        />
      ),
    },
    {
      label: 'Change',
      show: (item) => (
        <div className="d-flex flex-wrap gap-2">
          <Button
            variant="outline-primary"
            size="sm"
            aria-label={`One more ${item.name}`}
            onClick={() => change(item, { qty: item.qty + 1 })}
          >
            +1
          </Button>
          <Button
            variant="outline-danger"
            size="sm"
            onClick={() => setItems(items.filter((other) => other !== item))}
          >
            Remove
          </Button>
        </div>
      ),
    },
  ];

  return (
    <Row className="gx-3">
      <Col xl={7}>
        <Panel title="Basket">
          <div className="mb-3">
            <Form.Label htmlFor="till-product">Add a product</Form.Label>
            <RecordPicker id="till-product" source={PRODUCTS} value={null} onChange={add} />
            <Button
              variant="outline-primary"
              size="sm"
              className="mt-2"
              onClick={() => add(GIFT_CARD)}
            >
              Add a gift card
            </Button>
          </div>
          <FieldTable label="Basket" fields={fields} records={items} empty="The basket is empty." />
        </Panel>
      </Col>
      <Col xl={5}>
        <Payment items={items} onPaid={onPaid} />
      </Col>
    </Row>
  );
}
