import { importEndpoints } from '@bellpack/domain/api/imports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useApiQuery } from '../../hooks/useApiQuery';

const POLL_INTERVAL_MILLISECONDS = 500;
/** The part of the bar that the upload fills. The server's work fills the rest. */
const UPLOAD_WEIGHT = 0.3;

interface ImportProgressProps {
  stage: 'checking' | 'importing';
  importId: string;
  uploadFraction: number;
}

export function ImportProgress({ stage, importId, uploadFraction }: ImportProgressProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const query = useApiQuery(
    importEndpoints.getImportProgress,
    { params: { importId } },
    { refetchInterval: POLL_INTERVAL_MILLISECONDS },
  );

  // The server reports null again once it has finished, so the highest value is kept.
  const [serverFraction, setServerFraction] = useState(0);
  const reportedFraction = query.data?.fraction ?? 0;
  if (reportedFraction > serverFraction) setServerFraction(reportedFraction);
  const progress = uploadFraction * UPLOAD_WEIGHT + serverFraction * (1 - UPLOAD_WEIGHT);

  return (
    <Screen isCentered>
      <EmptyState
        icon={stage === 'checking' ? 'file-search-outline' : 'file-upload-outline'}
        title={t(`progress.${stage}`)}
        message={t(`progress.${stage}Message`)}
      />
      <ProgressBar progress={progress} accessibilityLabel={t(`progress.${stage}`)} />
      <Text variant="secondary" className="text-center">
        {t('progress.percent', { percent: Math.round(progress * 100) })}
      </Text>
    </Screen>
  );
}
