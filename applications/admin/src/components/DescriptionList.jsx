/** Labels on the left and their values on the right. */
export function DescriptionList({ entries }) {
  return (
    <dl>
      {Object.entries(entries).map(([label, value]) => (
        <div key={label} className="d-flex column-gap-3 mb-1 flex-wrap">
          <dt className="fw-normal text-body-secondary">{label}</dt>
          <dd className="text-break mb-0 ms-auto">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
