import sharp from 'sharp';

export function createTestImage(width = 40, height = 50) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
