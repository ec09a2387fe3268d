import { useId } from 'react';
import { Col } from 'react-bootstrap';
import { useController } from 'react-hook-form';
import { useClub } from '../hooks/useClub.js';

export function FormField({ field, control }) {
  const id = useId();
  const club = useClub();
  const { field: input, fieldState } = useController({ name: field.name, control });
  const { Input, grouped, ownLabel } = field.type;
  const hint = field.hint ?? field.type.hint?.(club);
  const problem = fieldState.error?.message;
  const Label = grouped ? 'legend' : 'label';
  const described = { 'aria-describedby': `${id}-notes` };

  return (
    <Col md={field.width ?? 12} {...(grouped && { as: 'fieldset', ...described })}>
      {!ownLabel && (
        <Label htmlFor={grouped ? undefined : id} className="form-label float-none">
          {field.label}
          {field.optional && <span className="fw-normal text-body-secondary"> (optional)</span>}
        </Label>
      )}
      <Input {...input} {...described} id={id} field={field} aria-invalid={Boolean(problem)} />
      <div id={`${id}-notes`}>
        {problem && (
          <div role="alert" className="invalid-feedback d-block">
            {problem}
          </div>
        )}
        {hint && <div className="form-text">{hint}</div>}
      </div>
    </Col>
  );
}
