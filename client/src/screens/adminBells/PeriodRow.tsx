import type { BellScheduleInput } from '@bellpack/domain/api/bellSchedules';
import type { Period } from '@bellpack/domain/models/bellSchedule';
import { type ReactElement, useEffect, useState } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { trackMountedField } from '../../components/forms/fieldErrors';
import { FieldRow } from '../../components/forms/FieldRow';
import { TextField } from '../../components/forms/TextField';
import { TimeField } from '../../components/forms/TimeField';
import { Icon } from '../../components/icons/Icon';
import { buildRowLabel, RowContent } from '../../components/lists/RowContent';
import { RowDivider } from '../../components/lists/RowDivider';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';

interface PeriodRowProps {
  control: Control<BellScheduleInput>;
  index: number;
  period: Period;
  isInitiallyExpanded: boolean;
  /** Omitted for a schedule's only period. */
  onRemove?: () => void;
}

/** A period's summary, which expands to its fields when it is pressed or invalid. */
export function PeriodRow({
  control,
  index,
  period,
  isInitiallyExpanded,
  onRemove,
}: PeriodRowProps): ReactElement {
  const { t } = useTranslation('adminBells');
  const { formatPeriod, formatTimeRange } = useFormatters();
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (errors.periods?.[index] && !isExpanded) setIsExpanded(true);

  // The row shows its period's errors even while its fields are unmounted, so the footer must not repeat them.
  useEffect(() => trackMountedField(control, `periods.${index}`), [control, index]);

  const summary = {
    title: formatPeriod(period.label) || t('newPeriod'),
    subtitle: joinDetails(formatTimeRange(period), period.periodGroup),
  };

  return (
    <View>
      <Pressable
        role="button"
        aria-label={buildRowLabel(summary)}
        aria-expanded={isExpanded}
        className="active:opacity-50"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent {...summary}>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </RowContent>
      </Pressable>
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          <TextField
            control={control}
            name={`periods.${index}.label`}
            label={t('periodName')}
            placeholder={t('periodNamePlaceholder')}
          />
          <FieldRow>
            <TimeField control={control} name={`periods.${index}.start`} label={t('start')} />
            <TimeField control={control} name={`periods.${index}.end`} label={t('end')} />
          </FieldRow>
          <TextField
            control={control}
            name={`periods.${index}.periodGroup`}
            label={t('periodGroup')}
            hint={t('periodGroupHint')}
            isNullable
          />
          {onRemove && (
            <Button variant="text" icon="delete-outline" label={t('removePeriod')} onPress={onRemove} />
          )}
        </View>
      )}
      <RowDivider />
    </View>
  );
}
