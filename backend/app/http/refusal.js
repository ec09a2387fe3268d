/** An answer of "no", with a message that is fit to show to whoever asked. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** `fields` maps the name of each wrong field to what is wrong with it. */
export const invalid = (message, fields) => new Refusal(400, 'invalid_request', message, fields);

export const invalidField = (field, message) => invalid(message, { [field]: message });

export const notFound = (message, code = 'not_found') => new Refusal(404, code, message);

export const conflict = (code, message, fields) => new Refusal(409, code, message, fields);

export const tooLarge = (message) => new Refusal(413, 'too_large', message);
