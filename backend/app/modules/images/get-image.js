import { notFound } from '#platform/errors';
import { findImage } from './repository.js';

export async function getImage({ db }, id) {
  const image = await findImage(db.read, id);
  if (!image) throw notFound('There is no such picture.', 'image_not_found');
  return image;
}
