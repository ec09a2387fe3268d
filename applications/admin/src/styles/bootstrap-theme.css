:root {
  --bs-body-font-family: Poppins, system-ui, sans-serif;
  --bs-body-font-size: 0.9375rem;
  --bs-body-color: var(--text);
  --bs-emphasis-color: var(--text);
  --bs-heading-color: var(--skyInk);
  --bs-secondary-color: var(--muted);
  --bs-border-color: var(--line);
  --bs-border-color-translucent: var(--line);
  --bs-border-radius: 0.75rem;
  --bs-border-radius-sm: 0.5rem;
  --bs-form-invalid-color: var(--redDeep);
}

body {
  background: var(--page);
}

h1,
h2,
b,
strong,
th,
dt,
.btn,
.form-label {
  font-weight: 600;
}

a {
  color: var(--skyDeep);
}

.btn,
.form-control,
.form-select {
  font-size: inherit;
  min-height: 2.75rem;
}

.btn {
  align-content: center;
  padding-inline: 1.125rem;
}

.btn-sm,
.form-select-sm {
  font-size: 0.875rem;
  min-height: 2.25rem;
  padding-inline-start: 0.75rem;
}

.btn-sm {
  padding-inline-end: 0.75rem;
}

.btn-primary,
.btn-outline-primary {
  --bs-btn-border-color: var(--skyDeep);
  --bs-btn-hover-bg: var(--skyInk);
  --bs-btn-hover-border-color: var(--skyInk);
  --bs-btn-active-bg: var(--skyInk);
  --bs-btn-active-border-color: var(--skyInk);
  --bs-btn-disabled-border-color: var(--skyDeep);
}

.btn-primary {
  --bs-btn-bg: var(--skyDeep);
  --bs-btn-disabled-bg: var(--skyDeep);
}

.btn-outline-primary,
.btn-outline-danger {
  --bs-btn-bg: var(--white);
}

.btn-outline-primary {
  --bs-btn-color: var(--skyDeep);
  --bs-btn-disabled-color: var(--skyDeep);
}

.btn-outline-danger {
  --bs-btn-color: var(--redDeep);
}

.form-control,
.form-select,
.form-check-input {
  border-color: var(--outline);
}

.form-control[type='file'] {
  line-height: 2;
}

.form-check-input:checked {
  background-color: var(--skyDeep);
  border-color: var(--skyDeep);
}

.form-label {
  color: var(--skyInk);
  font-size: inherit;
  margin-bottom: 0.25rem;
}

.card {
  --bs-card-spacer-x: 1.5rem;
  --bs-card-spacer-y: 1.5rem;
}

.table {
  --bs-table-hover-bg: var(--card);
}

.table > :not(caption) > * > * {
  overflow-wrap: break-word;
  padding: 0.7rem 1rem;
}

.table > thead th {
  background: var(--skyLight);
  color: var(--skyInk);
  font-size: 0.8125rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}

.table > tbody > tr:last-child > * {
  border-bottom: 0;
}

.table td {
  max-width: 32rem;
}

.tone-green {
  background-color: var(--greenTint);
  color: var(--green);
}

.tone-amber {
  background-color: var(--amberTint);
  color: var(--amber);
}

.tone-red {
  background-color: var(--redTint);
  color: var(--redDeep);
}

.tone-blue {
  background-color: var(--skyTint);
  color: var(--skyInk);
}

.tone-grey {
  background-color: var(--greyTint);
  color: var(--text);
}
