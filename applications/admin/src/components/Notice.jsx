export function Notice({ tone, children }) {
  return (
    <div
      role={tone === 'red' ? 'alert' : undefined}
      className={`tone-${tone} text-break mb-3 rounded p-3`}
    >
      {children}
    </div>
  );
}

export const ErrorNotice = ({ error }) => error && <Notice tone="red">{error.message}</Notice>;
