import { useState } from 'react';
import { Button, Col, Form, Row } from 'react-bootstrap';
import { FieldTable } from '../../components/FieldTable.jsx';
import { Panel } from '../../components/Page.jsx';
import { money, wholeNumber } from '../../fields/plain-types.jsx';
import { PRODUCTS, RecordPicker } from '../../fields/record-picker.jsx';
import { Payment } from './Payment.jsx';

export function Sale({ till, onPaid }) {
  const [items, setItems] = useState([]);

  function add({ sku, name, price }) {
    const scanned = items.some((item) => item.sku === sku)
      ? items
      : [...items, { sku, name, unitPrice: price, qty: 0 }];
    setItems(scanned.map((item) => (item.sku === sku ? { ...item, qty: item.qty + 1 } : item)));
  }

  const fields = [
    { name: 'name', label: 'Product' },
    { name: 'qty', label: 'Quantity', type: wholeNumber },
    { name: 'unitPrice', label: 'Price', type: money },
    {
      label: 'Change',
      show: (item) => (
        <div className="d-flex gap-2">
          <Button
            variant="outline-primary"
            size="sm"
            aria-label={`One more ${item.name}`}
            onClick={() => add(item)}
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
          </div>
          <FieldTable label="Basket" fields={fields} records={items} empty="The basket is empty." />
        </Panel>
      </Col>
      <Col xl={5}>
        <Payment till={till} items={items} onPaid={onPaid} />
      </Col>
    </Row>
  );
}
