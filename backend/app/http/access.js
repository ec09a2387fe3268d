import { errorAnswer } from './answers.js';

const openTo =
  (access) =>
  (schema, { config, ...options } = {}) => ({
    ...options,
    config: { ...config, access },
    schema: {
      ...schema,
      tags: [access],
      security: access === 'anyone' ? [] : [{ [access]: [] }],
      response: { ...schema.response, default: errorAnswer },
    },
  });

/** Route options. The caller is then on the request, as `member`, `till` or `admin`. */
export const forAnyone = openTo('anyone');
export const forMember = openTo('member');
export const forTill = openTo('till');
export const forAdmin = openTo('admin');
