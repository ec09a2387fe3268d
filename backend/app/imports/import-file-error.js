/** The file as a whole cannot be imported. The message is fit to show. */
export class ImportFileError extends Error {
  constructor(message, { statusCode = 400 } = {}) {
    super(message);
    this.name = 'ImportFileError';
    this.statusCode = statusCode;
  }
}

export const tooLarge = (message) => new ImportFileError(message, { statusCode: 413 });
