import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useEffect } from 'react';
import { dismissToast, useToastStore } from '../services/toast.js';

const DURATION_MS = 4000;

export function ToastHost() {
  const { toast } = useToastStore();
  useEffect(() => {
    const timer = setTimeout(dismissToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div
      role="status"
      className="toast-container position-fixed start-50 translate-middle-x top-0 p-2"
    >
      {toast && (
        <div className="announcement rounded px-4 py-3 shadow">
          <FontAwesomeIcon icon={faCircleCheck} className="me-2" />
          {toast.message}
        </div>
      )}
    </div>
  );
}
