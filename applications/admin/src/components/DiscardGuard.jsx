import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from './Dialog.jsx';

const confirmUnload = (event) => event.preventDefault();

/** While it is shown, leaving the page needs a yes. `unless` is a ref that lets a save move on. */
export function DiscardGuard({ unless }) {
  useBeforeUnload(confirmUnload);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      !unless.current && currentLocation.pathname !== nextLocation.pathname,
  );
  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title="Leave without saving?"
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        danger
        onConfirm={blocker.proceed}
        onCancel={blocker.reset}
      >
        What you changed on this page has not been saved.
      </ConfirmDialog>
    )
  );
}
