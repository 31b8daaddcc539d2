import JsBarcode from 'jsbarcode';

/** Code 128 requires this much white space on each side. A module is the width of the narrowest bar. */
const QUIET_ZONE_MODULES = 10;
const MAX_MODULE_WIDTH = 4;
/** About 0.19 mm, the narrowest bar that general-purpose scanners are specified to read. */
const MIN_SCANNABLE_MODULE_WIDTH = 1.2;

/** Lengths are in points, and each is a whole number of device pixels. */
export interface BarcodeLayout {
  /** Empty if the barcode does not fit at one pixel a module. */
  bars: { offset: number; width: number }[];
  /** Includes both quiet zones. */
  length: number;
  isScannable: boolean;
}

/** Returns one character a module: `1` for black and `0` for white. */
function encodeCode128(value: string): string {
  const target: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(target, value, { format: 'CODE128' });
  return target.encodings.map((encoding) => encoding.data).join('');
}

/** Returns the largest Code 128 barcode of `value` that fits in `availableLength` points. */
export function computeBarcodeLayout(
  value: string,
  availableLength: number,
  pixelRatio: number,
): BarcodeLayout {
  const quietZone = '0'.repeat(QUIET_ZONE_MODULES);
  const modules = quietZone + encodeCode128(value) + quietZone;
  const fittingWidth = Math.min(availableLength / modules.length, MAX_MODULE_WIDTH);
  const moduleWidth = Math.floor(fittingWidth * pixelRatio) / pixelRatio;
  if (moduleWidth <= 0) return { bars: [], length: 0, isScannable: false };

  return {
    bars: Array.from(modules.matchAll(/1+/g), (match) => ({
      offset: match.index * moduleWidth,
      width: match[0].length * moduleWidth,
    })),
    length: modules.length * moduleWidth,
    isScannable: moduleWidth >= MIN_SCANNABLE_MODULE_WIDTH,
  };
}
