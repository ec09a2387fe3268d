import { Button } from 'react-bootstrap';
import { displayToast } from '../services/toast.js';
import { Dialog } from './Dialog.jsx';

/** A key or a code that the server keeps only a hash of. */
export function SecretDialog({ title, secret, onClose, children }) {
  const copy = () => navigator.clipboard.writeText(secret).then(() => displayToast('Copied'));
  const footer = (
    <>
      {/* A page on plain HTTP has no clipboard. */}
      {navigator.clipboard && (
        <Button variant="outline-primary" onClick={copy}>
          Copy
        </Button>
      )}
      <Button onClick={onClose}>Done</Button>
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      <p>{children}</p>
      <code className="tone-blue d-block fs-5 user-select-all rounded p-3">{secret}</code>
    </Dialog>
  );
}
