// Renders the app's PNG icons from assets/logo.svg.
import path from 'node:path';

import sharp from 'sharp';

import palette from '../src/theme/palette.json';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../assets');

interface IconSpecification {
  fileName: string;
  size: number;
  /** The logo's width as a fraction of `size`. */
  logoScale: number;
  backgroundColor?: string;
  cornerRadius?: number;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.72, backgroundColor: palette.fixed.brand },
  // Android's launchers may mask everything outside the central 61 percent.
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.48 },
  { fileName: 'notification-icon.png', size: 96, logoScale: 1 },
  {
    fileName: 'splash.png',
    size: 512,
    logoScale: 0.7,
    backgroundColor: palette.fixed.brand,
    cornerRadius: 120,
  },
];

async function writeIcon({
  fileName,
  size,
  logoScale,
  backgroundColor = 'none',
  cornerRadius = 0,
}: IconSpecification): Promise<void> {
  const logo = await sharp(path.join(ASSETS_DIRECTORY, 'logo.svg'))
    .resize(Math.round(size * logoScale))
    .toBuffer();
  const rectangle = `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${backgroundColor}"/>`;
  await sharp(Buffer.from(`<svg width="${size}" height="${size}">${rectangle}</svg>`))
    .composite([{ input: logo }])
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}

await Promise.all(ICONS.map(writeIcon));
