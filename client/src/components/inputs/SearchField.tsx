import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { InputBox } from './InputBox';

/** The API's limit for the `search` parameter. */
const MAX_SEARCH_LENGTH = 100;

export interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      icon="magnify"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            accessibilityLabel={t('forms.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
