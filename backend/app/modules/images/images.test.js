import sharp from 'sharp';
import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

describeOnEachDatabase('images', (t) => {
  const upload = (file, type = 'image/jpeg') =>
    t.admin.call('POST', '/admin/images', file, { 'content-type': type });

  test('a photo is turned upright, made smaller and stripped of its details', async () => {
    const photo = await blank(3000, 1500)
      .withExif({ IFD0: { Artist: 'Private' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { status, body } = await upload(photo);
    expect([status, body.width, body.height]).toEqual([201, 600, 1200]);
    expect((await upload(photo)).body.url).toBe(body.url);

    const served = await fetch(t.url + body.url);
    expect(served.headers.get('content-type')).toBe('image/webp');
    expect(served.headers.get('cache-control')).toContain('immutable');
    const stored = await sharp(await served.arrayBuffer()).metadata();
    expect(stored).toMatchObject({ format: 'webp', width: 600, height: 1200 });
    expect(stored.exif).toBeUndefined();
  });

  test('a small picture keeps its size, whatever type the upload names', async () => {
    const { body } = await upload(await blank(40, 20).png().toBuffer(), 'text/plain');
    expect(body).toMatchObject({ width: 40, height: 20 });
  });

  test('anything but a whole JPEG, PNG or WebP is refused', async () => {
    const whole = await blank(800, 800).jpeg().toBuffer();
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const file of [drawing, '/etc/hostname', '', whole.subarray(0, whole.length / 2)]) {
      const { status, body } = await upload(Buffer.from(file));
      expect([status, body.error.message]).toEqual([400, expect.stringContaining('JPEG, PNG')]);
    }
  });

  test('too many pixels are refused', async () => {
    const { status, body } = await upload(await blank(8000, 7000).jpeg().toBuffer());
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('50 megapixels')]);
  });

  test('an unknown picture is not found', async () => {
    expect((await t.anyone.call('GET', '/images/nothing')).status).toBe(404);
  });
});
