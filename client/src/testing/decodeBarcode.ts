import { readFileSync } from 'node:fs';
import { TextDecoder as NodeTextDecoder } from 'node:util';

import { screen, within } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import type { BarcodeLayout } from '../screens/idCard/barcodeLayout';
import { THEME_COLORS } from '../theme/colors';

const IMAGE_HEIGHT = 4;
const QR_MODULE_PIXELS = 3;
const BLACK_PIXEL = [0, 0, 0, 255];
const WHITE_PIXEL = [255, 255, 255, 255];

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmBinary = Uint8Array.from(
  readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
).buffer;

/** The module creates a UTF-16 TextDecoder when it first loads, and Expo's polyfill supports only UTF-8. */
async function loadDecoder() {
  const expoTextDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder: NodeTextDecoder });
  try {
    await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  } finally {
    globalThis.TextDecoder = expoTextDecoder;
  }
}

/** Rasterizes `bars` at `pixelRatio` and returns the Code 128 text that ZXing reads, if any. */
export async function decodeBars(
  { bars, length }: Pick<BarcodeLayout, 'bars' | 'length'>,
  pixelRatio: number,
) {
  const width = Math.round(length * pixelRatio);
  const row = Array.from({ length: width }, (_, pixelIndex) => {
    const center = (pixelIndex + 0.5) / pixelRatio;
    return bars.some((bar) => bar.offset <= center && center < bar.offset + bar.width)
      ? BLACK_PIXEL
      : WHITE_PIXEL;
  });
  const data = Uint8ClampedArray.from(Array(IMAGE_HEIGHT).fill(row).flat(2));
  await loadDecoder();
  const [result] = await readBarcodes(
    { data, width, height: IMAGE_HEIGHT, colorSpace: 'srgb' },
    { formats: ['Code128'], textMode: 'Plain' },
  );
  return result?.text;
}

/** Decodes the black rectangles of the SVG on screen. */
export async function decodeRenderedBarcode(testID: 'barcode' | 'rotated-barcode' = 'barcode') {
  const svg = await screen.findByTestId(testID);
  const [offsetProp, sizeProp] = testID === 'barcode' ? ['x', 'width'] : ['y', 'height'];
  const bars = within(svg)
    .UNSAFE_getAllByType(Rect)
    .filter(({ props }) => props.fill === THEME_COLORS.light.black)
    .map(({ props }) => ({ offset: props[offsetProp], width: props[sizeProp] }));
  return decodeBars({ bars, length: svg.props[sizeProp] }, PixelRatio.get());
}

/** Decodes the squares of the QR code on screen. */
export async function decodeRenderedQrCode() {
  const svg = within(await screen.findByTestId('qr-code'));
  const path: string = svg.UNSAFE_getByType(Path).props.d;
  const width = svg.UNSAFE_getByType(Rect).props.width * QR_MODULE_PIXELS;
  const pixels = Array.from({ length: width * width }, (_, pixelIndex) => {
    const x = Math.floor((pixelIndex % width) / QR_MODULE_PIXELS);
    const y = Math.floor(pixelIndex / width / QR_MODULE_PIXELS);
    return path.includes(`M${x} ${y}h`) ? BLACK_PIXEL : WHITE_PIXEL;
  });
  await loadDecoder();
  const [result] = await readBarcodes(
    { data: Uint8ClampedArray.from(pixels.flat()), width, height: width, colorSpace: 'srgb' },
    { formats: ['QRCode'] },
  );
  return result?.text;
}
