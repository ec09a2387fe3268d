import { forAdmin } from './access.js';

/** Adds an administrator's call whose whole body is a file, whatever type the caller names. */
export function postUpload(api, path, { megabytes, summary, change, ...schema }, handler) {
  api.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, file) => file);
    uploads.post(
      path,
      forAdmin(
        {
          ...schema,
          change,
          summary: `${summary}. The body is the file, of up to ${megabytes} MB.`,
        },
        { bodyLimit: megabytes * 1024 * 1024 },
      ),
      (request, reply) => handler({ request, file: request.body ?? Buffer.alloc(0) }, reply),
    );
  });
}
