import type { DateTimePickerProps } from '@bellpack/client/src/adapters/dateTimePicker/pickerValue';
import { calendarDateSchema } from '@bellpack/domain/time/calendarDate';
import { wallClockTimeSchema } from '@bellpack/domain/time/wallClockTime';
import { type ReactElement, useState } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';

export const PICKER_INPUT_LABEL = 'Picker value';
export const PICKER_CONFIRM_LABEL = 'Confirm picker';

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  dialog: { gap: 12, padding: 16, borderRadius: 12, backgroundColor: 'white' },
  input: { height: 48, paddingHorizontal: 12, borderWidth: 1, borderRadius: 8, fontSize: 16, color: 'black' },
});

export function FakeDateTimePicker({
  mode,
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const valueSchema = mode === 'date' ? calendarDateSchema : wallClockTimeSchema;

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text>
            {label} ({mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'})
          </Text>
          <TextInput
            accessibilityLabel={PICKER_INPUT_LABEL}
            style={styles.input}
            value={text}
            onChangeText={setText}
          />
          <Button
            title="OK"
            accessibilityLabel={PICKER_CONFIRM_LABEL}
            disabled={!valueSchema.safeParse(text).success}
            onPress={() => onConfirm(text)}
          />
          <Button title="Cancel" accessibilityLabel="Cancel picker" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}
