import { useState } from 'react';
import { Button } from 'react-bootstrap';
import { Dialog } from './Dialog.jsx';
import { FieldForm } from './FieldForm.jsx';

/** A button that opens a short form in a dialog, which closes once `onSubmit` has succeeded. */
export function FormButton({ label, title, onSubmit, children, ...form }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  async function submit(...input) {
    await onSubmit(...input);
    close();
  }
  return (
    <>
      <Button variant="outline-primary" size="sm" onClick={() => setOpen(true)}>
        {label}
      </Button>
      {open && (
        <Dialog title={title} onClose={close}>
          <p>{children}</p>
          <FieldForm {...form} onSubmit={submit} onCancel={close} />
        </Dialog>
      )}
    </>
  );
}
