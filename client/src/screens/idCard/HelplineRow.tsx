import type { Helpline } from '@bellpack/domain/models/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useAdapters } from '../../providers/AdaptersProvider';

/** A landline discards text messages silently, so a line offers them only if its description mentions them. */
const TEXT_MESSAGE_PATTERN = /\b(text|sms|mensaje)/i;

export function HelplineRow({ helpline }: { helpline: Helpline }): ReactElement {
  const { t } = useTranslation('idCard');
  const { externalLinks } = useAdapters();
  const { name, phoneNumber, description } = helpline;

  async function contactHelpline(scheme: 'tel' | 'sms'): Promise<void> {
    try {
      await externalLinks.openUrl(`${scheme}:${phoneNumber.replace(/[^\d+]/g, '')}`);
    } catch {
      showToast(t('helplines.unavailable', { phoneNumber }), 'info');
    }
  }

  return (
    <ListRow
      icon="phone-outline"
      title={name}
      subtitle={joinDetails(description, !description.includes(phoneNumber) && phoneNumber)}
      onPress={() => contactHelpline('tel')}
      trailing={
        TEXT_MESSAGE_PATTERN.test(description) && (
          <IconButton
            icon="message-text-outline"
            accessibilityLabel={t('helplines.sendText', { name })}
            onPress={() => contactHelpline('sms')}
          />
        )
      }
    />
  );
}
