import { ApiError } from '../../http/apiError';
import { imageMessages } from '../../messages/images';

const MAX_INPUT_MEGAPIXELS = 64;

const ENCODINGS = {
  logo: { maxSize: 256, format: 'png' },
  photo: { maxSize: 600, format: 'jpeg' },
  screenshot: { maxSize: 2000, format: 'jpeg' },
} as const;

export interface EncodedImage {
  contentType: string;
  bytes: Buffer;
}

/** Re-encodes a JPEG, PNG or WebP upload upright, scaled down and without metadata. Throws `invalid_file` for anything else. */
export async function encodeImage(
  upload: Uint8Array,
  purpose: keyof typeof ENCODINGS,
): Promise<EncodedImage> {
  const { maxSize, format } = ENCODINGS[purpose];
  // sharp is slow to load, and few requests need it.
  const { sharp } = await import('./restrictedSharp');
  try {
    const bytes = await sharp(upload, {
      limitInputPixels: MAX_INPUT_MEGAPIXELS * 1_000_000,
      failOn: 'truncated',
    })
      .autoOrient()
      .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
      .flatten(format === 'jpeg' && { background: 'white' })
      .toFormat(format)
      .toBuffer();
    return { contentType: `image/${format}`, bytes };
  } catch {
    throw new ApiError('invalid_file', imageMessages.unreadableImage(MAX_INPUT_MEGAPIXELS));
  }
}
