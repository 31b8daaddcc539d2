import { PICKER_CONFIRM_LABEL, PICKER_INPUT_LABEL } from '@bellpack/preview/fakes/FakeDateTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ConfirmationRequest } from '../adapters/dialogs';
import type { TestPhone } from './testPhone';

type Name = string | RegExp;

const CONTROL_ROLE_PATTERN = /^(button|tab|link|switch|radio|checkbox)$/;

/** Resolves once the pending promise callbacks have run and React has rendered their updates. */
export async function flushRendering(): Promise<void> {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve)));
}

/** Presses the enabled control whose label or inner text is `name`. Of several, the last is the topmost. */
export async function pressControl(name: Name, role: Name = CONTROL_ROLE_PATTERN): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1)!);
  await flushRendering();
}

export async function fillField(label: Name, text: string): Promise<void> {
  const input = await waitFor(() => {
    const match = screen.getAllByLabelText(label).findLast((element) => String(element.type) === 'TextInput');
    if (!match) throw new Error(`No text input has label ${label}`);
    return match;
  });
  fireEvent.changeText(input, text);
  await flushRendering();
}

/** `value` is `yyyy-MM-dd` for a date field and `HH:mm` for a time field. */
export async function pickDateOrTime(fieldLabel: Name, value: string): Promise<void> {
  await pressControl(fieldLabel, 'button');
  await fillField(PICKER_INPUT_LABEL, value);
  await pressControl(PICKER_CONFIRM_LABEL);
}

export async function pickOption(fieldLabel: Name, optionLabel: Name): Promise<void> {
  await pressControl(fieldLabel, 'button');
  await pressControl(optionLabel, /^(radio|checkbox)$/);
}

/** Waits for a confirmation dialog, presses its button and returns its texts. */
export async function answerConfirmation(
  phone: TestPhone,
  buttonLabel: string,
): Promise<ConfirmationRequest> {
  await waitFor(() => expect(phone.dialogs.openDialog).not.toBeNull());
  const dialog = phone.dialogs.openDialog!;
  dialog.pressButton(buttonLabel);
  await flushRendering();
  return dialog;
}

export async function saveForm(): Promise<void> {
  await pressControl('Save');
  await screen.findByText('Saved');
}
