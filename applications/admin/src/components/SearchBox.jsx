import { useEffect, useEffectEvent, useState } from 'react';
import { Form } from 'react-bootstrap';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';

export function SearchBox({ label, value, onSearch }) {
  const [text, setText] = useState(value);
  const debounced = useDebouncedValue(text);
  const search = useEffectEvent((query) => query !== value && onSearch(query));
  useEffect(() => void search(debounced), [debounced]);

  // The search can also change from outside, as when the menu opens this list afresh.
  const [seen, setSeen] = useState(value);
  if (seen !== value) {
    setSeen(value);
    if (value !== debounced) setText(value);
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
