import { MAX_IMAGE_MEGABYTES } from '@pharmacy-club/shared/upload-limits';
import { useMutation } from '@tanstack/react-query';
import { Button, Form } from 'react-bootstrap';
import { ErrorNotice } from '../components/Notice.jsx';
import { upload } from '../services/api.js';
import { FieldParseError } from './form-values.js';

/** Its value is `{urls, uploading}`, so that the form cannot be saved while a picture is on its way. */
function PicturesInput({ several, field, value: { urls, uploading }, onChange, ...input }) {
  const sending = useMutation({
    mutationFn: (file) => upload('/admin/images', file, { megabytes: MAX_IMAGE_MEGABYTES }),
    onMutate: () => onChange({ urls, uploading: true }),
    onSuccess: ({ url }) => onChange({ urls: several ? [...new Set([...urls, url])] : [url] }),
    onError: () => onChange({ urls }),
  });

  function choose({ target }) {
    if (target.files[0]) sending.mutate(target.files[0]);
    target.value = '';
  }

  return (
    <>
      <div className="d-flex column-gap-4 flex-wrap">
        {urls.map((url, index) => (
          <div key={url} className="d-flex align-items-end mb-2 gap-2">
            <img
              src={url}
              alt={`${field.label} ${index + 1}`}
              className="thumbnail rounded border"
            />
            <Button
              variant="outline-danger"
              size="sm"
              disabled={uploading}
              onClick={() => onChange({ urls: urls.toSpliced(index, 1) })}
            >
              Remove
            </Button>
          </div>
        ))}
      </div>
      <ErrorNotice error={sending.error} />
      <Form.Control
        {...input}
        type="file"
        accept="image/jpeg,image/png,image/webp"
        disabled={uploading}
        onChange={choose}
      />
      {uploading && <div className="form-text">Uploading…</div>}
    </>
  );
}

function uploaded({ urls, uploading }) {
  if (uploading) throw new FieldParseError('Wait for the picture to upload, then save again.');
  return urls;
}

const hint = () => `JPEG, PNG or WebP, up to ${MAX_IMAGE_MEGABYTES} MB.`;

export const picture = {
  hint,
  Input: PicturesInput,
  toForm: (url) => ({ urls: url ? [url] : [] }),
  toApi: (value) => uploaded(value)[0] ?? null,
};

export const pictures = {
  hint,
  Input: (input) => <PicturesInput several {...input} />,
  toForm: (urls = []) => ({ urls }),
  toApi: uploaded,
};
