import { formatLongCode, JOIN_CODE_LENGTH } from '@bellpack/domain/models/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../text/Text';
import { Card } from './Card';
import { QrCode } from './QrCode';

const QR_CODE_SIZE = 232;

interface CodeCardProps {
  caption: string;
  /** A join code, claim code or linked-student code, without separators. */
  code: string;
  /** Adds a QR code that opens this link. */
  link?: string;
  footer?: string;
}

export function CodeCard({ caption, code, link, footer }: CodeCardProps): ReactElement {
  const { t } = useTranslation('adminJoinCodes');
  const isJoinCode = code.length === JOIN_CODE_LENGTH;
  return (
    <Card className="items-center gap-3">
      <View className="items-center">
        <Text color="muted" className="text-center">
          {caption}
        </Text>
        <Text
          selectable
          variant={isJoinCode ? 'display' : 'title'}
          className="text-center"
          numberOfLines={1}
          adjustsFontSizeToFit
          accessibilityLabel={Array.from(code).join(' ')}
        >
          {isJoinCode ? code : formatLongCode(code)}
        </Text>
      </View>
      {link ? (
        <View accessible role="img" aria-label={t('qrCode')} className="overflow-hidden rounded-xl">
          <QrCode value={link} size={QR_CODE_SIZE} />
        </View>
      ) : null}
      {footer ? (
        <Text variant="secondary" className="text-center">
          {footer}
        </Text>
      ) : null}
    </Card>
  );
}
