import { z } from 'zod';
import { id } from '#shared/schemas/fields';

const LIMIT = 'Give a limit from 1 to 100.';
const CURSOR = 'That cursor is not one that this list gave.';

export const idParams = z.object({ id });

export const encodeCursor = (position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

function decodeCursor(cursor, shape, context) {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    context.issues.push({ code: 'custom', message: CURSOR, input: cursor });
    return z.NEVER;
  }
}

/** The query of a list. `position` is the schema of what its cursor holds, such as `[instant, id]`. */
export const pageQuery = (position, maxCursorLength = 2000) =>
  z.object({
    limit: z.coerce.number(LIMIT).int(LIMIT).min(1, LIMIT).max(100, LIMIT).default(20),
    cursor: z
      .string()
      .max(maxCursorLength, CURSOR)
      .transform((cursor, context) => decodeCursor(cursor, position, context))
      .optional(),
  });

export const pageResponse = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Takes up to `limit + 1` rows: the extra one only shows that another page follows. */
export function toPage(rows, limit, positionOf, present = (row) => row) {
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: rows.length > limit ? encodeCursor(positionOf(rows[limit - 1])) : null,
  };
}
