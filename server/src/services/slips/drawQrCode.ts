import QRCode from 'qrcode';

interface Square {
  x: number;
  y: number;
  size: number;
}

/** Draws `text` as a QR code that fills `bounds`. The caller leaves the quiet zone around it. */
export function drawQrCode(document: PDFKit.PDFDocument, text: string, bounds: Square): void {
  const { size, data } = QRCode.create(text).modules;
  const rectangles: string[] = [];
  for (let rowIndex = 0; rowIndex < size; rowIndex += 1) {
    const row = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const darkRun of row.matchAll(/1+/g))
      rectangles.push(`${darkRun.index} ${rowIndex} ${darkRun[0].length} 1 re`);
  }
  // PDF's rectangle operators are added as one string, because pdfkit allocates a buffer for each `rect` call.
  document
    .save()
    .translate(bounds.x, bounds.y)
    .scale(bounds.size / size)
    .addContent(rectangles.join('\n'))
    .fill('black')
    .restore();
}
