import { fold } from '@pharmacy-club/shared/text';
import { useQuery } from '@tanstack/react-query';
import Creatable from 'react-select/creatable';
import { getQueryOptions } from '../services/api.js';
import { pluralize } from '../services/formats.js';
import { selectTheme } from './record-picker.jsx';

/** A name that no product has yet can be added, so that a later import is already covered. */
function CategoriesInput({ id, field, value, onChange, ...select }) {
  const known = useQuery(getQueryOptions('/admin/programme/categories')).data?.items;
  function toOption(name) {
    if (!known) return { value: name, label: name };
    const count = known
      .filter((category) => fold(category.name) === fold(name))
      .reduce((total, { productCount }) => total + productCount, 0);
    return { value: name, label: `${name} (${pluralize(count, 'product')})` };
  }
  return (
    <Creatable
      {...select}
      inputId={id}
      theme={selectTheme}
      isMulti
      placeholder="Choose or type a category"
      options={known?.map(({ name, productCount }) => ({
        value: name,
        label: `${name} (${pluralize(productCount, 'product')})`,
      }))}
      formatCreateLabel={(name) => `Add “${name}”`}
      value={value.map(toOption)}
      onChange={(options) => onChange(options.map((option) => option.value))}
    />
  );
}

export const categories = {
  Input: CategoriesInput,
  toForm: (names) => names ?? [],
  show: (names) => names.join(', ') || 'None',
};
