import { splitWebLinks, type TextSegment } from '@bellpack/domain/links/splitWebLinks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../providers/AdaptersProvider';
import { showToast } from '../feedback/showToast';
import { Text } from '../text/Text';
import { Card } from './Card';

interface AnnouncementContentProps {
  title: string;
  subtitle: string;
  body: string;
}

export function AnnouncementContent({ title, subtitle, body }: AnnouncementContentProps): ReactElement {
  const { t } = useTranslation('announcements');
  const { externalLinks } = useAdapters();

  function openLink(url: string): void {
    externalLinks.openUrl(url).catch(() => showToast(t('linkFailed'), 'error'));
  }

  function renderSegment({ text, isLink }: TextSegment, index: number): ReactNode {
    if (!isLink) return text;
    return (
      <Text key={index} role="link" color="primary" className="underline" onPress={() => openLink(text)}>
        {text}
      </Text>
    );
  }

  return (
    <View className="gap-3">
      <View className="gap-1">
        <Text variant="title">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <Card>
        <Text selectable>{splitWebLinks(body).map(renderSegment)}</Text>
      </Card>
    </View>
  );
}
