import { z } from 'zod';
import { keepFields } from '#modules/change-log';
import { forAnyone } from '#platform/http/access';
import { idParams } from '#platform/http/paging';
import { postUpload } from '#platform/http/upload';
import { MAX_IMAGE_MEGABYTES } from '#shared/upload-limits';
import { getImage } from './get-image.js';
import { storeImage } from './store-image.js';

const imageResponse = z.object({
  id: z.string(),
  url: z.string(),
  width: z.int(),
  height: z.int(),
});

export function imageRoutes(api, club) {
  api.get(
    '/images/:id',
    forAnyone({ summary: 'An uploaded picture, as WebP', params: idParams }),
    async ({ params }, reply) => {
      const image = await getImage(club, params.id);
      // The id is a hash of the bytes, so what it names never changes.
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return reply.type('image/webp').send(image.bytes);
    },
  );

  postUpload(
    api,
    '/admin/images',
    {
      roles: ['owner', 'marketing'],
      summary: 'Upload a JPEG, PNG or WebP picture',
      change: { resource: 'images', action: 'Uploaded a picture', describe: keepFields('url') },
      megabytes: MAX_IMAGE_MEGABYTES,
      response: { 201: imageResponse },
    },
    async ({ file }, reply) => {
      const image = await storeImage(club, file);
      return reply.code(201).send(image);
    },
  );
}
