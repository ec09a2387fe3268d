import { createHash } from 'node:crypto';
import { ApiError, invalid, tooLarge } from '#platform/errors';
import { IMAGE_PATH } from '#shared/schemas/image';
import { insertImage } from './repository.js';

const MAX_MEGAPIXELS = 50;
const LONGEST_SIDE = 1200;
const FORMATS = ['jpeg', 'png', 'webp'];
const UNREADABLE = 'That is not a picture that can be read. Choose a JPEG, PNG or WebP file.';

/** Drawn afresh, so that nothing else in the file, such as where a photo was taken, is kept. */
async function redraw(file) {
  // Loaded on first use: most runs of the command line never touch a picture.
  const { default: sharp } = await import('sharp');
  const picture = sharp(file, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await picture.metadata();
  if (!FORMATS.includes(format)) throw invalid(UNREADABLE);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`That picture has over ${MAX_MEGAPIXELS} megapixels. Make it smaller.`);
  }
  return picture
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

/** Pictures live in the database, so every server and every backup has them. */
export async function storeImage({ db, clock }, file) {
  const { data: bytes, info } = await redraw(file).catch((error) => {
    throw error instanceof ApiError ? error : invalid(UNREADABLE);
  });
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  await db.write((tx) => insertImage(tx, { id, bytes, createdAt: clock.now() }));
  return { id, url: IMAGE_PATH + id, width: info.width, height: info.height };
}
