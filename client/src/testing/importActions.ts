import { encodeUtf8 } from '@bellpack/domain/imports/utf8';
import { screen } from '@testing-library/react-native';

import { pressControl } from './screenActions';
import type { TestPhone } from './testPhone';

export const LARGE_REQUEST_WAIT_OPTIONS = { timeout: 180_000 };

/** Chooses a CSV file with `rows` on the open Import screen, and imports it. */
export async function importRows(phone: TestPhone, rows: string[]): Promise<void> {
  phone.documentPicker.selectedFiles = [{ name: 'export.csv', bytes: encodeUtf8(rows.join('\r\n')) }];
  await pressControl(/^Choose/);
  await screen.findByText('What will change', {}, LARGE_REQUEST_WAIT_OPTIONS);
  await pressControl('Import');
  await screen.findByText('Import complete', {}, LARGE_REQUEST_WAIT_OPTIONS);
}
