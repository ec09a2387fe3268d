import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';

import { useStockWatches } from './queries';
import { WatchRows } from './WatchRows';

/** Home's line for each product that the member waited for, while its unit has it. */
export function BackInStock() {
  const { data: watches = [], refetch } = useStockWatches();
  useRefetchOnFocus(refetch);
  const back = watches.filter((watch) => watch.back);
  return back.length > 0 ? <WatchRows watches={back} /> : null;
}
