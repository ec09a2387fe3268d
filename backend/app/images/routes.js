import { z } from 'zod';
import { postUpload } from '#backend/back-office/upload';
import { forAnyone } from '#backend/http/access';
import { idParams } from '#backend/http/paging';
import { notFound } from '#backend/http/refusal';
import { MAX_IMAGE_MEGABYTES } from '#shared/upload-limits';
import { findImage } from './repository.js';
import { storeImage } from './store-image.js';

const imageAnswer = z.object({ id: z.string(), url: z.string(), width: z.int(), height: z.int() });

export function imageRoutes(api, club) {
  api.get(
    '/images/:id',
    forAnyone({ summary: 'An uploaded picture, as WebP', params: idParams }),
    async ({ params }, reply) => {
      const image = await findImage(club.db.read, params.id);
      if (!image) throw notFound('There is no such picture.', 'image_not_found');
      // The id is a hash of the bytes, so what it names never changes.
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return reply.type('image/webp').send(image.bytes);
    },
  );

  postUpload(
    api,
    '/admin/images',
    {
      summary: 'Upload a JPEG, PNG or WebP picture',
      megabytes: MAX_IMAGE_MEGABYTES,
      response: { 201: imageAnswer },
    },
    async ({ file }, reply) => {
      const image = await storeImage(club, file);
      return reply.code(201).send(image);
    },
  );
}
