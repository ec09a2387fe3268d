export function watchNetwork(onChange) {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => onChange(navigator.onLine), { signal: watching.signal });
  }
  return () => watching.abort();
}
