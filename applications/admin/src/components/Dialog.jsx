import { useId, useState } from 'react';
import { Button, Modal } from 'react-bootstrap';
import { ErrorNotice } from './Notice.jsx';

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

export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  onConfirm,
  onCancel,
  children,
}) {
  const footer = (
    <>
      <Button variant="outline-primary" onClick={onCancel}>
        {cancelLabel}
      </Button>
      <Button variant={danger ? 'danger' : 'primary'} disabled={busy} onClick={onConfirm}>
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <Dialog title={title} onClose={onCancel} footer={footer}>
      {children}
    </Dialog>
  );
}

/** A button that asks for confirmation, then runs `mutation`. An error shows in the dialog. */
export function ConfirmButton({ label, danger, size, mutation, onOpen, children, ...dialog }) {
  const [confirming, setConfirming] = useState(false);
  const close = () => setConfirming(false);
  function open() {
    onOpen?.();
    mutation.reset();
    setConfirming(true);
  }
  return (
    <>
      <Button variant={danger ? 'outline-danger' : 'outline-primary'} size={size} onClick={open}>
        {label}
      </Button>
      {confirming && (
        <ConfirmDialog
          {...dialog}
          confirmLabel={label}
          danger={danger}
          busy={mutation.isPending}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: close })}
          onCancel={close}
        >
          <ErrorNotice error={mutation.error} />
          {children}
        </ConfirmDialog>
      )}
    </>
  );
}
