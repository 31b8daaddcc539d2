import type { ClubInput } from '@bellpack/domain/api/clubs';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/chips/Chip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { useField } from '../../components/forms/useField';
import { InputBox } from '../../components/inputs/InputBox';

interface CategoryFieldProps {
  control: Control<ClubInput>;
  categories: string[];
}

/** Selects one of `categories`, or takes the name of a new one. */
export function CategoryField({ control, categories }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('clubs');
  const { value, errorMessage, onChange, onBlur } = useField<string, ClubInput, ClubInput>({
    control,
    name: 'category',
  });
  const hasCategories = categories.length > 0;
  const [isNewCategory, setIsNewCategory] = useState(!hasCategories);

  function selectCategory(category: string): void {
    setIsNewCategory(false);
    onChange(category);
  }

  function startNewCategory(): void {
    if (isNewCategory) return;
    setIsNewCategory(true);
    onChange('');
  }

  return (
    <FieldFrame label={t('form.category')} errorMessage={errorMessage}>
      {hasCategories && (
        <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">
          {categories.map((category) => (
            <Chip
              key={category}
              role="radio"
              label={category}
              isSelected={!isNewCategory && category === value}
              onPress={() => selectCategory(category)}
            />
          ))}
          <Chip
            role="radio"
            icon="plus"
            label={t('form.addCategory')}
            isSelected={isNewCategory}
            onPress={startNewCategory}
          />
        </View>
      )}
      {isNewCategory && (
        <InputBox
          accessibilityLabel={t('form.categoryName')}
          placeholder={t('form.categoryName')}
          autoFocus={hasCategories}
          hasError={errorMessage !== undefined}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    </FieldFrame>
  );
}
