import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useEffect } from 'react';
import { toast } from '../services/toast.js';

const SHOWN_MS = 4000;

export function Announcements() {
  const shown = toast.useValue();
  useEffect(() => {
    const timer = setTimeout(() => toast.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <div
      role="status"
      className="toast-container position-fixed start-50 translate-middle-x top-0 p-2"
    >
      {shown && (
        <div className="announcement rounded px-4 py-3 shadow">
          <FontAwesomeIcon icon={faCircleCheck} className="me-2" />
          {shown.message}
        </div>
      )}
    </div>
  );
}
