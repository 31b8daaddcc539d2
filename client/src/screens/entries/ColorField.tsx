import { entryColorSchema } from '@bellpack/domain/models/scheduleEntry';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { FieldFrame } from '../../components/forms/FieldFrame';
import { Icon } from '../../components/icons/Icon';
import { ENTRY_COLORS } from '../../theme/colors';
import type { EntryFormControl } from './entryFormValues';

/** Eight 44-point targets and the screen's margins. A narrower window gets two rows of four. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 384;

export function ColorField({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation('entries');
  const { value, onChange } = useController({ control, name: 'color' }).field;
  const widthClass = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH ? 'w-1/4' : 'flex-1';

  return (
    <FieldFrame label={t('fields.color')}>
      <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
        {entryColorSchema.options.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className={`h-11 justify-center px-1 active:opacity-60 ${widthClass}`}
          >
            <View
              className="h-9 items-center justify-center rounded-xl border border-outline"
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
