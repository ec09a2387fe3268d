import { z } from 'zod';
import { optionalText } from '#shared/schemas/fields';
import { forAdmin } from './access.js';

const fileName = optionalText(255).optional().describe('For the record of changes');

/** Adds an administrator's call whose whole body is a file, whatever type the caller names. */
export function postUpload(
  api,
  path,
  { megabytes, summary, querystring = z.object({}), ...schema },
  handler,
) {
  api.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, file) => file);
    uploads.post(
      path,
      forAdmin(
        {
          ...schema,
          querystring: querystring.safeExtend({ fileName }),
          summary: `${summary}. The body is the file, of up to ${megabytes} MB.`,
        },
        { bodyLimit: megabytes * 1024 * 1024, config: { isUpload: true } },
      ),
      (request, reply) => handler({ request, file: request.body ?? Buffer.alloc(0) }, reply),
    );
  });
}
