import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { SchoolSwitcherSheet } from '../../components/account/SchoolSwitcherSheet';
import { IconButton } from '../../components/buttons/IconButton';
import { Icon } from '../../components/icons/Icon';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Text } from '../../components/text/Text';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useAppNavigation } from '../../routes/navigation';
import { useUnreadCounts } from '../../routes/useUnreadCounts';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';
import { useAnnouncementsLabel } from '../more/useAnnouncementsLabel';

export function TodayHeader(): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const schoolName = useActiveSchool().schoolData.school.name;
  const unreadCount = useUnreadCounts().unreadAnnouncementCount;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const announcementsLabel = useAnnouncementsLabel();

  const schoolButton = (
    <Pressable
      role="button"
      aria-label={t('switchSchool', { schoolName })}
      onPress={() => setIsSwitcherOpen(true)}
      className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
    >
      <Text
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {schoolName}
      </Text>
      <Icon name="chevron-down" size={20} />
    </Pressable>
  );

  return (
    <>
      <ScreenHeader titleContent={schoolButton}>
        <IconButton
          icon={unreadCount > 0 ? 'bell-badge-outline' : 'bell-outline'}
          accessibilityLabel={announcementsLabel}
          onPress={() => navigation.navigate('Announcements')}
        />
      </ScreenHeader>
      <SchoolSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}
