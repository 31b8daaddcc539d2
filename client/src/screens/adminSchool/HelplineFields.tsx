import { MAX_HELPLINE_COUNT, type SchoolSettingsInput } from '@bellpack/domain/api/schools';
import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/display/Card';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/text/Text';

export function HelplineFields({ control }: { control: Control<SchoolSettingsInput> }): ReactElement {
  const { t } = useTranslation('adminSchool');
  const { fields, append, remove } = useFieldArray({ control, name: 'helplines' });
  return (
    <>
      <View className="gap-0.5">
        <Text variant="section">{t('helplines.title')}</Text>
        <Text variant="secondary">{t('helplines.hint')}</Text>
      </View>
      {fields.map((field, index) => (
        <Card key={field.id} className="gap-3">
          <TextField
            control={control}
            name={`helplines.${index}.name`}
            label={t('helplines.name')}
            returnKeyType="next"
          />
          <TextField
            control={control}
            name={`helplines.${index}.phoneNumber`}
            label={t('helplines.phoneNumber')}
            kind="phone"
          />
          <TextField
            control={control}
            name={`helplines.${index}.description`}
            label={t('helplines.description')}
          />
          <Button
            variant="text"
            icon="delete-outline"
            label={t('helplines.remove')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_HELPLINE_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('helplines.add')}
          onPress={() => append({ name: '', phoneNumber: '', description: '' })}
        />
      )}
    </>
  );
}
