import { Alert } from 'react-native';

import { nativeDialogs } from './dialogs';

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();

function openDialog() {
  const result = nativeDialogs.confirmAction({
    title: 'Delete this event?',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons = [], options] = alertSpy.mock.lastCall!;
  return { result, buttons, options };
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (label, expectedResult) => {
  const { result, buttons } = openDialog();

  buttons.find(({ text }) => text === label)!.onPress!();

  expect(await result).toBe(expectedResult);
});

it("resolves to false if Android's back button dismisses the dialog", async () => {
  const { result, options } = openDialog();

  options!.onDismiss!();

  expect(await result).toBe(false);
});

it('puts the destructive button after the cancel button', () => {
  const { buttons } = openDialog();

  expect(buttons.map(({ style }) => style)).toEqual(['cancel', 'destructive']);
});
