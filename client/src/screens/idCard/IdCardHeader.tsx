import type { RosterRole } from '@bellpack/domain/models/membership';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useCachedImage } from '../../hooks/useCachedImage';

const LOGO_STYLE = { width: 32, height: 32 };

export function IdCardHeader({ role }: { role: RosterRole }): ReactElement {
  const { t } = useTranslation(['idCard', 'common']);
  const { name, logoUrl } = useActiveSchool().schoolData.school;
  const logoUri = useCachedImage(logoUrl);

  return (
    <View className="min-h-[54px] flex-row items-center gap-2.5 bg-brand px-4 py-2">
      {logoUri ? (
        <View className="overflow-hidden rounded-md bg-white">
          <Image testID="school-logo" source={{ uri: logoUri }} contentFit="contain" style={LOGO_STYLE} />
        </View>
      ) : (
        <Icon name="school" size={26} color="white" />
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" color="white" className="shrink">
          {name}
        </Text>
        <Text color="white">{t(role === 'student' ? 'common:roles.student' : 'staff')}</Text>
      </View>
    </View>
  );
}
