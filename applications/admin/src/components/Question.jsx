import { useId, useState } from 'react';
import { Button, Modal } from 'react-bootstrap';
import { Failure } from './Notice.jsx';

export function Dialog({ title, onClose, footer, children }) {
  const titleId = useId();
  return (
    <Modal
      show
      centered
      animation={false}
      backdrop="static"
      onHide={onClose}
      aria-labelledby={titleId}
    >
      <Modal.Body className="text-break p-4">
        <h2 id={titleId} className="h5 fw-semibold mb-3">
          {title}
        </h2>
        {children}
      </Modal.Body>
      {footer && <Modal.Footer>{footer}</Modal.Footer>}
    </Modal>
  );
}

export function Question({ title, yes, no = 'Cancel', danger, busy, onYes, onNo, children }) {
  const footer = (
    <>
      <Button variant="outline-primary" onClick={onNo}>
        {no}
      </Button>
      <Button variant={danger ? 'danger' : 'primary'} disabled={busy} onClick={onYes}>
        {yes}
      </Button>
    </>
  );
  return (
    <Dialog title={title} onClose={onNo} footer={footer}>
      {children}
    </Dialog>
  );
}

/** A button that asks first, and then runs `change`, a mutation. A refusal shows in the question. */
export function AskingButton({ label, title, danger, size, change, children }) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  function ask() {
    change.reset();
    setAsking(true);
  }
  return (
    <>
      <Button variant={danger ? 'outline-danger' : 'outline-primary'} size={size} onClick={ask}>
        {label}
      </Button>
      {asking && (
        <Question
          title={title}
          yes={label}
          danger={danger}
          busy={change.isPending}
          onYes={() => change.mutate(undefined, { onSuccess: close })}
          onNo={close}
        >
          <Failure error={change.error} />
          {children}
        </Question>
      )}
    </>
  );
}
