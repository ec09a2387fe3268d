import { palette } from '@pharmacy-club/shared/palette';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import Select from 'react-select';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { getQueryOptions } from '../services/api.js';
import { describeMatch } from '../services/match-text.js';

export const selectTheme = (base) => ({
  ...base,
  borderRadius: 12,
  spacing: { ...base.spacing, controlHeight: 44 },
  colors: {
    ...base.colors,
    primary: palette.skyDeep,
    primary25: palette.skyTint,
    neutral10: palette.skyTint,
    neutral20: palette.outline,
    neutral30: palette.outline,
    neutral40: palette.muted,
    neutral50: palette.muted,
  },
});

const STYLES = {
  option: (base, { isDisabled }) => (isDisabled ? { ...base, color: palette.muted } : base),
};

export const UNITS = {
  path: '/admin/units',
  placeholder: 'Search the units',
  labelOf: ({ name, address, city }) => [name, address, city].filter(Boolean).join(', '),
};

export const PRODUCTS = {
  path: '/admin/products',
  placeholder: 'Search the products',
  labelOf: ({ name, requiresPrescription }) =>
    requiresPrescription ? `${name} (prescription)` : name,
};

/** A note comes first and cannot be picked, so Enter never takes a product that is only near. */
function optionsOf(page) {
  const note =
    describeMatch(page) || (page.nextCursor && 'There are more. Type to narrow the list.');
  return note ? [{ id: 'note', pickerNote: note }, ...page.items] : page.items;
}

/** Picks active records out of thousands, by searching on the server. Its value is whole records. */
export function RecordPicker({ source, id, field, ...select }) {
  const [text, setText] = useState('');
  const [open, setOpen] = useState(false);
  const q = useDebouncedValue(text);
  const found = useQuery({
    ...getQueryOptions(source.path, { q, active: true }),
    placeholderData: keepPreviousData,
    enabled: open,
  });
  const current = q === text && !found.isPlaceholderData && !found.isPending;
  return (
    <Select
      inputId={id}
      theme={selectTheme}
      styles={STYLES}
      placeholder={source.placeholder}
      isClearable={field?.optional}
      // Enter must never pick from the response to an earlier search.
      options={current && found.data ? optionsOf(found.data) : []}
      isOptionDisabled={(option) => Boolean(option.pickerNote)}
      isLoading={open && !current}
      filterOption={null}
      getOptionValue={(record) => record.id}
      getOptionLabel={(option) => option.pickerNote ?? source.labelOf(option)}
      noOptionsMessage={() => found.error?.message ?? 'Nothing matches.'}
      onInputChange={(typed) => setText(typed)}
      onMenuOpen={() => setOpen(true)}
      onMenuClose={() => setOpen(false)}
      {...select}
    />
  );
}

export const oneOf = (source) => ({
  Input: (input) => <RecordPicker source={source} {...input} />,
  toForm: () => null,
  toApi: (record) => record?.id ?? null,
});

export const severalOf = (source) => ({
  Input: (input) => <RecordPicker source={source} isMulti {...input} />,
  show: (ids) => `${ids.length} chosen`,
  toApi: (records) => records.map(({ id }) => id),
});
