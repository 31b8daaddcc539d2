import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { FieldError } from '../../components/forms/FieldError';
import { type FieldBinding, useField } from '../../components/forms/useField';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useAdapters } from '../../providers/AdaptersProvider';

const MAX_UPLOAD_DIMENSION = 2000;
const THUMBNAIL_STYLE = { width: 48, height: 80, borderRadius: 8 };

/** Stores a JPEG image as base64, or null. */
export function ScreenshotField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation('feedback');
  const { imagePicker } = useAdapters();
  const { value, errorMessage, onChange } = useField<string, Values, Output>(binding);

  async function chooseScreenshot(): Promise<void> {
    const image = await imagePicker.pickImage({ maxDimension: MAX_UPLOAD_DIMENSION });
    if (image) onChange(fromByteArray(image.bytes));
  }

  return (
    <View className="gap-1.5">
      <ListSection>
        {value ? (
          <ListRow
            leading={
              <Image
                source={{ uri: `data:image/jpeg;base64,${value}` }}
                cachePolicy="none"
                style={THUMBNAIL_STYLE}
              />
            }
            title={t('screenshot.change')}
            onPress={chooseScreenshot}
            trailing={
              <IconButton
                icon="delete-outline"
                accessibilityLabel={t('screenshot.remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon="image-plus-outline"
            title={t('screenshot.add')}
            subtitle={t('screenshot.optional')}
            onPress={chooseScreenshot}
          />
        )}
      </ListSection>
      <FieldError message={errorMessage} />
    </View>
  );
}
