/** A row of cards, from `{label, value, note}`. */
export function FigureCards({ figures, quiet }) {
  return (
    <dl className="d-flex mb-4 flex-wrap gap-3">
      {figures.map(({ label, value, note }) => (
        <div key={label} className={`figure-card rounded p-3 ${quiet ? 'quiet' : ''}`}>
          <dt className="fw-normal">{label}</dt>
          <dd className="mb-0">
            <div className="fs-2 fw-semibold">{value}</div>
            <small>{note}</small>
          </dd>
        </div>
      ))}
    </dl>
  );
}
