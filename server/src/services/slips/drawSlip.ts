// Coordinates are in points from the slip's top left corner.
import { buildJoinLink } from '@bellpack/domain/links/joinLink';
import type { Language, LocalizedText } from '@bellpack/domain/localization/localizedText';
import { formatLongCode } from '@bellpack/domain/models/codes';

import { slipMessages } from '../../messages/slips';
import { drawQrCode } from './drawQrCode';
import type { Slip, SlipBatch } from './issueSlips';

export const SLIP_WIDTH = 540;
export const SLIP_HEIGHT = 240;

const STUDENT_SECTION_WIDTH = 310;
const PARENT_SECTION_X = 335;
const CODES_Y = 104;
const CODE_ROW_HEIGHT = 34;
const QR_CODE_SIZE = 96;
const STUDENT_CODES_X = 114;

export interface SlipLayout {
  /** Has the fonts `regular` and `bold` registered. */
  document: PDFKit.PDFDocument;
  batch: SlipBatch;
  language: Language;
  expirationDate: string;
}

interface CodeRow {
  label: LocalizedText;
  value: string;
}

function drawSectionHeading(
  { document, language }: SlipLayout,
  x: number,
  width: number,
  heading: LocalizedText,
  instructions: LocalizedText,
): void {
  document.font('bold', 11).text(heading[language], x, 56, { width });
  document.font('regular', 8.5).text(instructions[language], x, 71, { width });
}

function drawCodes({ document, language }: SlipLayout, x: number, codes: CodeRow[]): void {
  codes.forEach(({ label, value }, index) => {
    // Courier has only Latin characters. An embedded font is slower, and caches the layout of every word.
    const font = /^[ -~]*$/.test(value) ? 'Courier-Bold' : 'bold';
    const y = CODES_Y + index * CODE_ROW_HEIGHT;
    document.font('regular', 8.5).text(label[language], x, y, { lineBreak: false });
    // A student number can be as long as a UUID.
    document
      .font(font, value.length > 18 ? 8 : 15)
      .text(value, x, y + 13, { width: STUDENT_SECTION_WIDTH - STUDENT_CODES_X });
  });
}

function getStudentInstructions({ isClaimed, studentNumber }: Slip): LocalizedText {
  if (isClaimed) return slipMessages.alreadyClaimed;
  return studentNumber ? slipMessages.studentInstructions : slipMessages.noStudentNumber;
}

function drawStudentSection(layout: SlipLayout, slip: Slip): void {
  const { claimCode, studentNumber } = slip;
  drawSectionHeading(
    layout,
    0,
    STUDENT_SECTION_WIDTH,
    slipMessages.studentHeading,
    getStudentInstructions(slip),
  );
  if (!claimCode || !studentNumber) return;

  const code = layout.batch.studentJoinCode;
  const joinLink = buildJoinLink({ code, role: 'student', studentNumber, claimCode });
  drawQrCode(layout.document, joinLink, { x: 0, y: CODES_Y, size: QR_CODE_SIZE });
  drawCodes(layout, STUDENT_CODES_X, [
    { label: slipMessages.joinCode, value: code },
    { label: slipMessages.studentNumber, value: studentNumber },
    { label: slipMessages.claimCode, value: formatLongCode(claimCode) },
  ]);
}

function drawParentSection(layout: SlipLayout, { parentLinkCodes }: Slip): void {
  drawSectionHeading(
    layout,
    PARENT_SECTION_X,
    SLIP_WIDTH - PARENT_SECTION_X,
    slipMessages.parentHeading,
    slipMessages.parentInstructions,
  );
  drawCodes(layout, PARENT_SECTION_X, [
    { label: slipMessages.joinCode, value: layout.batch.parentJoinCode },
    ...parentLinkCodes.map((code) => ({ label: slipMessages.parentLinkCode, value: formatLongCode(code) })),
  ]);
}

export function drawSlip(layout: SlipLayout, slip: Slip): void {
  const { document, batch, language, expirationDate } = layout;
  const subtitle =
    slip.grade === null
      ? batch.schoolName
      : `${slipMessages.grade(slip.grade)[language]} · ${batch.schoolName}`;
  document.font('bold', 16).text(slip.name, 0, 14, { width: SLIP_WIDTH, height: 20, ellipsis: true });
  document.font('regular', 10).text(subtitle, 0, 35, { width: SLIP_WIDTH, height: 13, ellipsis: true });
  drawStudentSection(layout, slip);
  drawParentSection(layout, slip);
  document
    .font('regular', 8.5)
    .text(slipMessages.footer(expirationDate)[language], 0, 216, { lineBreak: false });
  document
    .moveTo(0, SLIP_HEIGHT)
    .lineTo(SLIP_WIDTH, SLIP_HEIGHT)
    .lineWidth(0.5)
    .dash(4, { space: 4 })
    .stroke();
}
