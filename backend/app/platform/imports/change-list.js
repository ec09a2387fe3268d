import { MAX_SHOWN_VALUE_LENGTH } from './limits.js';

// For each field, this many changes are listed, and as many again that clear it.
const LISTED_PER_FIELD = 20;

function asText(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return Array.isArray(value) ? value.join(' | ') : String(value ?? '');
}

/** A long value is cut to the part around its first difference from `other`. */
function excerpt(text, other) {
  if (text.length <= MAX_SHOWN_VALUE_LENGTH) return text;
  let same = 0;
  while (text[same] === other[same]) same += 1;
  const start = Math.max(0, same - MAX_SHOWN_VALUE_LENGTH / 2);
  const end = start + MAX_SHOWN_VALUE_LENGTH;
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}

/** What an import changes in records that exist: a count for each field, and the first examples. */
export function createChangeList() {
  const fields = new Map();
  const listed = { cleared: [], changed: [] };

  return {
    /** `before` and `after` hold the record's values by column, as an operator would write them. */
    compare(record, before, after) {
      for (const field of Object.keys(after)) {
        const [from, to] = [asText(before[field]), asText(after[field])];
        if (from === to) continue;
        if (!fields.has(field)) fields.set(field, { field, changed: 0, cleared: 0 });
        const outcome = to === '' ? 'cleared' : 'changed';
        if ((fields.get(field)[outcome] += 1) > LISTED_PER_FIELD) continue;
        listed[outcome].push({
          record,
          field,
          before: excerpt(from, to),
          after: excerpt(to, from),
        });
      }
    },

    summarise: () => ({
      cleared: [...fields.values()].reduce((total, { cleared }) => total + cleared, 0),
      fieldChanges: [...fields.values()],
      changes: [...listed.cleared, ...listed.changed],
    }),
  };
}
