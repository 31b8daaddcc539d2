import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { AdminScreenProps } from '../../routes/navigation';
import { ImportFlow } from './ImportFlow';
import { ImportIntroduction } from './ImportIntroduction';
import { useFileSelection } from './useFileSelection';

export function ImportScreen({ route }: AdminScreenProps<'Import'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation('adminImports');
  const { selection, chooseFiles } = useFileSelection();

  return (
    <>
      <ScreenHeader title={t(`kinds.${kind}.title`)} />
      {selection ? (
        <ImportFlow key={selection.id} kind={kind} selection={selection} onChooseFiles={chooseFiles} />
      ) : (
        <ImportIntroduction kind={kind} onChooseFiles={chooseFiles} />
      )}
    </>
  );
}
