import { nameSchema } from '@bellpack/domain/models/primitives';
import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { ApiError, NetworkError } from '../../services/api/errors';
import { PREVIOUS_SCREEN_TITLE, renderScreen } from '../../testing/renderScreen';
import { answerConfirmation, fillField, flushRendering, pressControl } from '../../testing/screenActions';
import { findConnectionError } from '../../testing/screenQueries';
import type { TestPhoneOptions } from '../../testing/testPhone';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';
import { useZodForm } from './useZodForm';

/** Renders a form that closes after `sendRequest` resolves, both when saving and when deleting. */
function renderForm(sendRequest = jest.fn(), options?: TestPhoneOptions) {
  function TitleForm() {
    const navigation = useNavigation();
    const form = useZodForm(z.object({ title: nameSchema }), { title: '' });

    async function sendAndClose(values?: unknown) {
      await sendRequest(values);
      navigation.goBack();
    }

    const confirmation = { title: 'Delete it?', message: '', confirmLabel: 'Delete' };
    return (
      <FormScreen
        form={form}
        onSubmit={sendAndClose}
        destructiveAction={{ label: 'Delete', confirmation, onConfirm: sendAndClose }}
      >
        <TextField control={form.control} name="title" label="Title" returnKeyType="go" />
      </FormScreen>
    );
  }
  return renderScreen(TitleForm, options);
}

async function saveTitle(title: string) {
  await fillField('Title', title);
  await pressControl('Save');
}

it('submits the parsed values', async () => {
  const sendRequest = jest.fn();
  await renderForm(sendRequest);

  await saveTitle('  Concert ');

  expect(sendRequest).toHaveBeenCalledWith({ title: 'Concert' });
});

it('writes validation errors in the current language', async () => {
  await renderForm(jest.fn(), { language: 'es' });

  await pressControl('Guardar');

  expect(await screen.findByText('Este campo es obligatorio')).toBeOnTheScreen();
});

it('ignores the return key while a submission is pending', async () => {
  const sendRequest = jest.fn().mockReturnValue(new Promise(() => undefined));
  await renderForm(sendRequest);
  await saveTitle('Concert');

  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  await flushRendering();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('disables the back button while a submission is pending', async () => {
  await renderForm(jest.fn().mockReturnValue(new Promise(() => undefined)));

  await saveTitle('Concert');

  expect(await screen.findByRole('button', { name: 'Back', disabled: true })).toBeOnTheScreen();
});

it('attaches an ApiError to its field', async () => {
  const error = new ApiError({ code: 'already_exists', message: 'Title is taken', field: 'title' });
  await renderForm(jest.fn().mockRejectedValue(error));

  await saveTitle('Concert');

  expect(await screen.findByHintText('Title is taken')).toHaveDisplayValue('Concert');
});

it('shows an ApiError whose field is not on screen', async () => {
  const error = new ApiError({ code: 'version_conflict', message: 'Edited elsewhere', field: 'version' });
  await renderForm(jest.fn().mockRejectedValue(error));

  await saveTitle('Concert');

  expect(await screen.findByText('Edited elsewhere')).toBeOnTheScreen();
});

it('keeps the input after a NetworkError', async () => {
  await renderForm(jest.fn().mockRejectedValue(new NetworkError()));

  await saveTitle('Concert');

  expect(await findConnectionError()).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Concert');
});

it('closes after a save without a discard confirmation', async () => {
  await renderForm();

  await saveTitle('Concert');

  expect(await screen.findByText(PREVIOUS_SCREEN_TITLE)).toBeOnTheScreen();
});

it('closes a dirty form after a deletion without a discard confirmation', async () => {
  const phone = await renderForm();
  await fillField('Title', 'Concert');

  await pressControl('Delete');
  await answerConfirmation(phone, 'Delete');

  expect(await screen.findByText(PREVIOUS_SCREEN_TITLE)).toBeOnTheScreen();
});

it('stays open if the user declines to discard', async () => {
  const phone = await renderForm();
  await fillField('Title', 'Concert');

  await pressControl('Back');
  await answerConfirmation(phone, 'Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Concert');
});

it('closes if the user agrees to discard', async () => {
  const phone = await renderForm();
  await fillField('Title', 'Concert');

  await pressControl('Back');
  await answerConfirmation(phone, 'Discard');

  expect(await screen.findByText(PREVIOUS_SCREEN_TITLE)).toBeOnTheScreen();
});
