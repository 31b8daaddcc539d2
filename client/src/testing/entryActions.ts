import { openScreen, waitForRoute } from './navigationActions';
import { fillField, pressControl } from './screenActions';
import type { TestPhone } from './testPhone';

export async function openEntryForm(title: string): Promise<void> {
  await openScreen('EditSchedule');
  await pressControl(new RegExp(`^${title},`));
}

/** Saves `room` for the entry with `title`, and returns to the tabs. */
export async function changeEntryRoom(phone: TestPhone, title: string, room: string): Promise<void> {
  await openEntryForm(title);
  await fillField('Room', room);
  await pressControl('Save');
  await waitForRoute('EditSchedule');
  await pressControl('Back');
  await phone.waitUntilIdle();
}
