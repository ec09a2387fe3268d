import { errorResponse } from './responses.js';

const openTo =
  (access) =>
  ({ change, ...schema }, { config, ...options } = {}) => ({
    ...options,
    config: { ...config, access, change },
    schema: {
      ...schema,
      tags: [access],
      security: access === 'anyone' ? [] : [{ [access]: [] }],
      response: { ...schema.response, default: errorResponse },
    },
  });

/**
 * Route options. The caller is then on the request, as `member`, `till` or `admin`.
 * An administrator's route that changes something also gives `change`: see the change-log module.
 */
export const forAnyone = openTo('anyone');
export const forMember = openTo('member');
export const forTill = openTo('till');
export const forAdmin = openTo('admin');
