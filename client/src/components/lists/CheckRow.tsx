import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { type PressHandler, usePressGuard } from '../buttons/usePressGuard';
import { Icon, type IconName } from '../icons/Icon';
import { buildRowLabel, RowContent, type RowContentProps } from './RowContent';
import { RowDivider } from './RowDivider';

const ROLE_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} satisfies Record<string, Record<string, IconName>>;

interface CheckRowProps extends RowContentProps {
  isChecked: boolean;
  onPress: PressHandler;
  role?: keyof typeof ROLE_ICONS;
}

export function CheckRow({ isChecked, onPress, role = 'radio', ...content }: CheckRowProps): ReactElement {
  const { handlePress } = usePressGuard(onPress);
  return (
    <Pressable
      role={role}
      aria-label={buildRowLabel(content)}
      aria-checked={isChecked}
      onPress={handlePress}
      className="active:opacity-50"
    >
      <RowContent {...content}>
        <Icon
          name={ROLE_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          color={isChecked ? 'primary' : 'muted'}
        />
      </RowContent>
      <RowDivider />
    </Pressable>
  );
}
