import { z } from 'zod';
import { text } from '#shared/schemas/fields';

export const bearerToken = (request) => /^bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];

export const idempotencyHeaders = z.looseObject({
  'idempotency-key': text(255, 'The Idempotency-Key is empty.').optional(),
});
