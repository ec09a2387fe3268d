import { useEffect, useEffectEvent, useState } from 'react';
import { Form } from 'react-bootstrap';
import { useDebounced } from '../hooks/useDebounced.js';

export function SearchBox({ label, value, onSearch }) {
  const [text, setText] = useState(value);
  const settled = useDebounced(text);
  const search = useEffectEvent((words) => words !== value && onSearch(words));
  useEffect(() => void search(settled), [settled]);

  // The search can also change from outside, as when the menu opens this list afresh.
  const [seen, setSeen] = useState(value);
  if (seen !== value) {
    setSeen(value);
    if (value !== settled) setText(value);
  }

  return (
    <Form.Control
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={200}
      value={text}
      onChange={({ target }) => setText(target.value)}
    />
  );
}
