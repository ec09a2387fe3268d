import { ApiError } from '#platform/errors';

/** The file as a whole cannot be imported. */
export class ImportFileError extends ApiError {
  constructor(message, { status = 400, code = 'unreadable_file' } = {}) {
    super(status, code, message);
  }
}

export const tooLarge = (message) =>
  new ImportFileError(message, { status: 413, code: 'too_large' });
