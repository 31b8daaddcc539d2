import { type DevicePlatform, devicePlatformSchema } from '@bellpack/domain/models/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';

/** Renders nothing if the server has push keys for every platform. */
export function PushSetupBanner({ pushPlatforms }: { pushPlatforms: DevicePlatform[] }): ReactElement | null {
  const { t } = useTranslation('adminAnnouncements');
  const missingPlatform = devicePlatformSchema.options.find((platform) => !pushPlatforms.includes(platform));
  if (!missingPlatform) return null;

  return (
    <Banner
      icon="bell-off-outline"
      title={t('pushSetup.title')}
      message={pushPlatforms.length === 0 ? t('pushSetup.all') : t(`pushSetup.${missingPlatform}`)}
    />
  );
}
