import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCachedImage } from '../../hooks/useCachedImage';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdapters } from '../../providers/AdaptersProvider';

const MAX_UPLOAD_DIMENSION = 512;
const LOGO_STYLE = { width: 40, height: 40, borderRadius: 8 };

/** The logo is saved as soon as it is chosen, independently of the form around it. */
export function LogoSection(): ReactElement {
  const { t } = useTranslation(['adminSchool', 'common']);
  const { imagePicker } = useAdapters();
  const setLogo = useApiMutation(schoolEndpoints.setSchoolLogo);
  const deleteLogo = useConfirmedMutation(schoolEndpoints.deleteSchoolLogo);
  const { logoUrl } = useActiveSchool().schoolData.school;
  const logoUri = useCachedImage(logoUrl);

  async function chooseLogo(): Promise<void> {
    const image = await imagePicker.pickImage({
      maxDimension: MAX_UPLOAD_DIMENSION,
      keepsTransparency: true,
    });
    if (!image) return;
    await setLogo.mutateAsync({ body: image.bytes });
    showToast(t('logo.saved'));
  }

  async function removeLogo(): Promise<void> {
    const confirmation = {
      title: t('logo.removeTitle'),
      message: t('logo.removeMessage'),
      confirmLabel: t('common:actions.remove'),
    };
    await deleteLogo({}, confirmation);
  }

  return (
    <ListSection>
      <ListRow
        icon={logoUri ? undefined : 'image-outline'}
        leading={logoUri ? <Image source={{ uri: logoUri }} contentFit="contain" style={LOGO_STYLE} /> : null}
        title={t(logoUrl ? 'logo.change' : 'logo.add')}
        subtitle={t('logo.hint')}
        onPress={chooseLogo}
        trailing={
          logoUrl ? (
            <IconButton icon="delete-outline" accessibilityLabel={t('logo.remove')} onPress={removeLogo} />
          ) : null
        }
      />
    </ListSection>
  );
}
