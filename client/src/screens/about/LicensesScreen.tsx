import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useAdapters } from '../../providers/AdaptersProvider';
import libraries from './licenses.json';

interface LicensedWork {
  name: string;
  license: string;
  attribution: string;
  url: string;
}

/** The works whose license no package.json of the app declares. */
const CREDITS = [
  { kind: 'font', name: 'Inter', license: 'SIL Open Font License 1.1', url: 'https://github.com/rsms/inter' },
  {
    kind: 'icons',
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    url: 'https://github.com/Templarian/MaterialDesign',
  },
  {
    kind: 'holidays',
    name: 'date-holidays',
    license: 'CC BY-SA 4.0',
    url: 'https://github.com/commenthol/date-holidays/blob/master/LICENSE',
  },
] as const;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('about');
  const { externalLinks } = useAdapters();
  const credits = CREDITS.map(({ kind, ...work }) => ({ ...work, attribution: t(`licenses.${kind}`) }));

  return (
    <GroupedList<LicensedWork>
      header={<Text color="muted">{t('licenses.message')}</Text>}
      sections={[
        { title: t('licenses.credits'), items: credits },
        { title: t('licenses.libraries'), items: libraries },
      ]}
      getItemKey={(work) => work.name}
      renderItem={({ name, license, attribution, url }) => (
        <ListRow
          title={name}
          subtitle={joinDetails(license, attribution)}
          onPress={() => externalLinks.openUrl(url)}
        />
      )}
    />
  );
}
