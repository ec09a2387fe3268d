/** One value in words, where the rest of its record may be missing. `names` maps ids to names. */
export function describeValue(value, field, club, names = {}) {
  if (value == null || value.length === 0) return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  const parts = [value].flat();
  if (parts.some((part) => names[part])) return parts.map((id) => names[id] ?? id).join(', ');
  // A field that shows itself does so from the whole record.
  return (!field?.show && field?.type?.show?.(value, club)) || parts.join(', ');
}
