import { ConnectionWatcher } from './ConnectionWatcher';

/** What runs whichever screen is open. */
export function BackgroundWork() {
  return (
    <>
      <ConnectionWatcher />
    </>
  );
}
