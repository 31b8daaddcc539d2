import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import type { FileContent } from '@bellpack/domain/api/endpoint';
import type { SlipOptions } from '@bellpack/domain/api/slips';
import PDFDocument from 'pdfkit';

import type { SchoolContext } from '../../context';
import { slipMessages } from '../../messages/slips';
import { drawSlip, SLIP_HEIGHT } from './drawSlip';
import { issueSlips } from './issueSlips';

const SLIPS_PER_PAGE = 3;
const PAGE_MARGIN = 36;

const { resolve: resolveModulePath } = createRequire(import.meta.url);

export async function createSlipsPdf(context: SchoolContext, options: SlipOptions): Promise<FileContent> {
  const { language } = options;
  const batch = await issueSlips(context, options);
  const expirationDate = batch.expiresAt.toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: context.timezone,
  });

  const document = new PDFDocument({
    size: 'LETTER',
    margin: 0,
    autoFirstPage: false,
    lang: language,
    info: { Title: slipMessages.documentTitle[language] },
  });
  document.registerFont(
    'regular',
    resolveModulePath('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  );
  document.registerFont('bold', resolveModulePath('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'));
  const bytesPromise = buffer(document);

  for (const [slipIndex, slip] of batch.slips.entries()) {
    const indexOnPage = slipIndex % SLIPS_PER_PAGE;
    if (indexOnPage === 0) {
      // Other requests run between pages.
      await setImmediate();
      document.addPage();
    }
    document.save().translate(PAGE_MARGIN, PAGE_MARGIN + indexOnPage * SLIP_HEIGHT);
    drawSlip({ document, batch, language, expirationDate }, slip);
    document.restore();
  }
  document.end();
  return { contentType: 'application/pdf', bytes: await bytesPromise };
}
