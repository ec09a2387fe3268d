import { useBeforeUnload, useBlocker } from 'react-router';
import { Question } from './Question.jsx';

const askFirst = (event) => event.preventDefault();

/** While it is shown, leaving the page needs a yes. `unless` is a ref that lets a save move on. */
export function LeaveGuard({ unless }) {
  useBeforeUnload(askFirst);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      !unless.current && currentLocation.pathname !== nextLocation.pathname,
  );
  return (
    blocker.state === 'blocked' && (
      <Question
        title="Leave without saving?"
        yes="Discard changes"
        no="Keep editing"
        danger
        onYes={blocker.proceed}
        onNo={blocker.reset}
      >
        What you changed on this page has not been saved.
      </Question>
    )
  );
}
