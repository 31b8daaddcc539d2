import type { ImportProblem, ProblemList } from '@bellpack/domain/imports/importReport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { ExpandableRows } from './ExpandableRows';

const INITIAL_PROBLEM_COUNT = 3;

interface ProblemSectionProps {
  severity: 'errors' | 'warnings';
  list: ProblemList;
  /** The name of the only selected file, which the rows need not repeat. */
  impliedFileName: string | undefined;
}

export function ProblemSection({
  severity,
  list,
  impliedFileName,
}: ProblemSectionProps): ReactElement | null {
  const { t } = useTranslation('adminImports');
  if (list.count === 0) return null;

  const isError = severity === 'errors';
  const remainingCount = list.count - list.problems.length;

  function renderProblem({ file, row, column, message }: ImportProblem, index: number): ReactElement {
    return (
      <ListRow
        key={index}
        leading={
          <Icon
            name={isError ? 'alert-circle-outline' : 'alert-outline'}
            color={isError ? 'primary' : 'foreground'}
          />
        }
        title={
          joinDetails(file !== impliedFileName && file, row !== undefined && t('row', { row }), column) ||
          t('wholeImport')
        }
        subtitle={message}
      />
    );
  }

  const rows = list.problems.map(renderProblem);
  if (remainingCount > 0) rows.push(<ListRow key="remaining" title={t('remaining', { remainingCount })} />);
  return (
    <ListSection
      title={t(`${severity}Title`, { count: list.count })}
      footer={isError ? t('errorsMessage') : undefined}
    >
      <ExpandableRows initialRowCount={INITIAL_PROBLEM_COUNT}>{rows}</ExpandableRows>
    </ListSection>
  );
}
