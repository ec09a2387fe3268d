import { SearchField } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useFinder } from './UnitFinder';

const LONGEST_QUERY = 200;

export function UnitSearchField() {
  const { text, searchFor, startTyping, stopTyping } = useFinder();
  const placeholder = useLargeText() ? 'Name or place' : 'Name, city or address';
  return (
    <SearchField
      label="Search units"
      placeholder={placeholder}
      value={text}
      maxLength={LONGEST_QUERY}
      onChangeText={searchFor}
      onFocus={startTyping}
      onBlur={stopTyping}
    />
  );
}
