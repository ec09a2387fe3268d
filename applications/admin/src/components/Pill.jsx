export const Pill = ({ tone, children }) => <span className={`pill tone-${tone}`}>{children}</span>;
