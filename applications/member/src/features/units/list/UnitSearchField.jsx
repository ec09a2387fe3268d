import { SearchField } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useFinder } from './UnitFinder';
import { useSearchText } from './UnitSearch';

const MAX_QUERY_LENGTH = 200;

export function UnitSearchField() {
  const { text, setText } = useSearchText();
  const { setSearchFocused } = useFinder();
  const placeholder = useLargeText() ? 'Name or place' : 'Name, street, town or postcode';
  return (
    <SearchField
      label="Search units"
      placeholder={placeholder}
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      onChangeText={setText}
      onFocus={() => setSearchFocused(true)}
      onBlur={() => setSearchFocused(false)}
    />
  );
}
