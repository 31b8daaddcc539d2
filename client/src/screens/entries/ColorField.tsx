import { entryColorSchema } from '@bellpack/domain/models/scheduleEntry';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldFrame } from '../../components/forms/FieldFrame';
import { Icon } from '../../components/icons/Icon';
import { ENTRY_COLORS } from '../../theme/colors';
import type { EntryFormControl } from './entryFormValues';

export function ColorField({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation('entries');
  const { value, onChange } = useController({ control, name: 'color' }).field;

  return (
    <FieldFrame label={t('fields.color')}>
      <View role="radiogroup" className="flex-row flex-wrap">
        {entryColorSchema.options.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full border border-outline"
              style={{ backgroundColor: ENTRY_COLORS[color] }}
            >
              {color === value && <Icon name="check" size={20} color="white" />}
            </View>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
