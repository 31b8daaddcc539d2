import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createTestImage } from '../../testing/createTestImage';
import { encodeImage } from './encodeImage';

async function readEncodedMetadata(upload: Buffer) {
  return sharp((await encodeImage(upload, 'photo')).bytes).metadata();
}

async function createTruncatedImage(format: 'jpeg' | 'png') {
  const bytes = await createTestImage(800, 800).toFormat(format).toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

it.each(['jpeg', 'png', 'webp'] as const)('converts a %s photo to JPEG', async (format) => {
  const upload = await createTestImage().toFormat(format).toBuffer();

  expect(await readEncodedMetadata(upload)).toMatchObject({ format: 'jpeg', width: 40, height: 50 });
});

it.each(['exif', 'xmp', 'icc'] as const)('removes %s metadata', async (metadataKind) => {
  const upload = await createTestImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '34/1 3/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"></x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

  expect(await sharp(upload).metadata()).toHaveProperty(metadataKind);
  expect(await readEncodedMetadata(upload)).not.toHaveProperty(metadataKind);
});

it('applies the EXIF orientation to the pixels', async () => {
  const upload = await createTestImage(40, 50).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await readEncodedMetadata(upload)).toMatchObject({ width: 50, height: 40 });
});

it('scales a large photo down in proportion', async () => {
  const upload = await createTestImage(1200, 1800).jpeg().toBuffer();

  expect(await readEncodedMetadata(upload)).toMatchObject({ width: 400, height: 600 });
});

it.each([
  ['an SVG image', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a GIF image', () => createTestImage().gif().toBuffer()],
  ['text', async () => Buffer.from('name,number\nMaya,0048213')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['a truncated JPEG', () => createTruncatedImage('jpeg')],
  ['a truncated PNG', () => createTruncatedImage('png')],
  ['more than 64 megapixels', () => createTestImage(8001, 8000).png({ compressionLevel: 1 }).toBuffer()],
])('refuses %s and names what it accepts', async (_description, createUpload) => {
  await expect(encodeImage(await createUpload(), 'screenshot')).rejects.toMatchObject({
    code: 'invalid_file',
    message: expect.stringContaining('Use a JPEG, PNG or WebP of up to 64 megapixels'),
  });
});
