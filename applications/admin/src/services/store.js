import { useSyncExternalStore } from 'react';

/** A value that lives outside React. `useValue` follows it. */
export function createStore(value) {
  const listeners = new Set();
  const get = () => value;
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return {
    get,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
