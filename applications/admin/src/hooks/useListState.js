import { useLocation, useNavigate } from 'react-router';

/**
 * A list's search, filters and page. They live in the history entry, so that going back finds the
 * list as it was left, and a member's details never get into an address.
 */
export function useListState() {
  const { state } = useLocation();
  const navigate = useNavigate();
  const list = { q: '', cursors: [], ...state?.list };
  const change = (changes) =>
    navigate('.', {
      replace: true,
      preventScrollReset: true,
      state: { ...state, list: { ...list, cursors: [], ...changes } },
    });
  return [list, change];
}
