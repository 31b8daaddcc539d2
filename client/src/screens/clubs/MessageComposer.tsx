import {
  clubMessageEndpoints,
  type ClubMessageInput,
  clubMessageInputSchema,
} from '@bellpack/domain/api/clubMessages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { FieldError } from '../../components/forms/FieldError';
import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useField } from '../../components/forms/useField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { InputBox } from '../../components/inputs/InputBox';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useOutgoingMessage } from './useOutgoingMessage';

/** The input starts at one line and grows with its text. */
const INPUT_STYLE = { minHeight: 46, maxHeight: 132 };

export function MessageComposer({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation(['clubs', 'common']);
  const replyToThread = useApiMutation(clubMessageEndpoints.replyToClubThread);
  const sendMessage = useOutgoingMessage((message) =>
    replyToThread.mutateAsync({ params: { threadId }, body: message }),
  );
  const form = useZodForm(clubMessageInputSchema, { body: '' });
  const field = useField<string, ClubMessageInput, ClubMessageInput>({ control: form.control, name: 'body' });
  const text = field.value ?? '';
  const hasText = text.trim() !== '';

  async function handleSubmit({ body }: ClubMessageInput): Promise<void> {
    await sendMessage(body);
    // Text typed during the request stays in the input.
    form.setValue('body', form.getValues('body').replace(body, '').trimStart());
  }

  const submission = useFormSubmit(form, handleSubmit);
  useDiscardConfirmation(hasText);

  return (
    <View className="gap-2 border-t border-surface py-2 pl-4 pr-2">
      <FieldError message={field.errorMessage ?? submission.errorMessage} />
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <InputBox
            multiline
            style={INPUT_STYLE}
            accessibilityLabel={t('thread.reply')}
            placeholder={t('thread.reply')}
            hasError={field.errorMessage !== undefined}
            value={text}
            onChangeText={field.onChange}
          />
        </View>
        <IconButton
          icon="send"
          color="primary"
          accessibilityLabel={t('common:actions.send')}
          isDisabled={!hasText}
          onPress={submission.submitForm}
        />
      </View>
    </View>
  );
}
