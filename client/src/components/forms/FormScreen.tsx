import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../buttons/Button';
import { type Confirmation, useConfirm } from '../feedback/useConfirm';
import { SubmitButton } from './SubmitButton';
import { SubmitContext } from './submitContext';
import { useBackNavigationLock } from './useBackNavigationLock';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFormSubmit } from './useFormSubmit';

/** The space between the text cursor and the footer, enough for the field's border and error. */
const CURSOR_BOTTOM_MARGIN = 48;

export interface DestructiveAction {
  label: string;
  confirmation: Confirmation;
  onConfirm: () => unknown;
}

interface FormScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** See `useFormSubmit`. It may navigate away without a discard confirmation. */
  onSubmit: (values: NoInfer<Output>) => unknown;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** A button after the fields, such as "Delete event". */
  destructiveAction?: DestructiveAction;
  /** Defaults to true. */
  confirmsDiscard?: boolean;
  children: ReactNode;
}

/** A scrolling form whose submit button stays above the keyboard. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  destructiveAction,
  confirmsDiscard = true,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const insets = useSafeAreaInsets();
  const confirmAction = useConfirm();
  const submission = useFormSubmit(form, onSubmit);
  const { isDirty } = useFormState({ control: form.control });
  const [footerHeight, setFooterHeight] = useState(0);

  useDiscardConfirmation(confirmsDiscard && isDirty, submission.isActionRunning);
  useBackNavigationLock(submission.isSubmitting);

  async function runDestructiveAction({ confirmation, onConfirm }: DestructiveAction): Promise<void> {
    if (await confirmAction(confirmation)) await submission.runAction(onConfirm);
  }

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CURSOR_BOTTOM_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pb-4 pt-2">
          <SubmitContext value={submission.submitForm}>{children}</SubmitContext>
          {destructiveAction && (
            <Button
              variant="destructive"
              className="mt-2"
              label={destructiveAction.label}
              onPress={() => runDestructiveAction(destructiveAction)}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="border-t border-surface bg-background px-4 py-3"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <SubmitButton label={submitLabel} submission={submission} />
        </View>
      </KeyboardStickyView>
    </View>
  );
}
