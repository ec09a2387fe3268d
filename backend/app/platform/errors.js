/** A refused request, with a message that is fit to show to the caller. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** `fields` maps the name of each wrong field to what is wrong with it. */
export const invalid = (message, fields) => new ApiError(400, 'invalid_request', message, fields);

export const invalidField = (field, message) => invalid(message, { [field]: message });

export const notFound = (message, code = 'not_found') => new ApiError(404, code, message);

export const conflict = (code, message, fields) => new ApiError(409, code, message, fields);

export const tooLarge = (message) => new ApiError(413, 'too_large', message);

/** A fault that the operator can mend: the command line prints its message without a stack. */
export class CommandError extends Error {}
