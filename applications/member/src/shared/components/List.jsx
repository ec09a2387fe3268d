import { FlashList } from '@shopify/flash-list';

// FlashList would otherwise hold on to a row that stays, and push a new first row out of sight.
const NO_ANCHORING = { disabled: true };
const idOf = ({ id }) => id;

/** Every long list. It takes FlashList's props, and keys its rows by `id` unless told otherwise. */
export function List(props) {
  return (
    <FlashList
      keyExtractor={idOf}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
