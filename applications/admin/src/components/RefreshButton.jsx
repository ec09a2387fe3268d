import { faRotateRight } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button } from 'react-bootstrap';

export function RefreshButton({ busy, onClick }) {
  return (
    <Button variant="outline-primary" aria-busy={busy} onClick={() => busy || onClick()}>
      <FontAwesomeIcon icon={faRotateRight} spin={busy} className="me-2" />
      Refresh
    </Button>
  );
}
