import {
  clubMessageEndpoints,
  type ClubMessageInput,
  clubMessageInputSchema,
  MAX_CLUB_MESSAGE_LENGTH,
} from '@bellpack/domain/api/clubMessages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AppScreenProps } from '../../routes/navigation';
import { ClubHeading } from './ClubHeading';
import { MissingClubState } from './MissingClubState';
import { useOutgoingMessage } from './useOutgoingMessage';

export function ContactClubScreen({ navigation, route }: AppScreenProps<'ContactClub'>): ReactElement {
  const { clubId } = route.params;
  const { t } = useTranslation(['clubs', 'common']);
  const { clubs } = useActiveSchool().schoolData;
  // Read once, so that a sync that removes the club does not discard the input.
  const [club] = useState(clubs.find(({ id }) => id === clubId));
  const existingThread = useApiQuery(clubMessageEndpoints.listInboxThreads, { query: { clubId } }).data
    ?.items[0];
  const contactClub = useApiMutation(clubMessageEndpoints.contactClub);
  const sendMessage = useOutgoingMessage((message) =>
    contactClub.mutateAsync({ params: { clubId }, body: message }),
  );
  const form = useZodForm(clubMessageInputSchema, { body: '' });

  async function handleSubmit({ body }: ClubMessageInput): Promise<void> {
    const { threadId } = await sendMessage(body);
    navigation.replace('ClubThread', { threadId });
  }

  if (!club) return <MissingClubState />;
  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('common:actions.send')}>
      <ClubHeading club={club} />
      <Banner message={t(club.advisorMembershipId ? 'contact.toAdvisor' : 'contact.toAdmins')} />
      <TextField
        control={form.control}
        name="body"
        label={t('contact.message')}
        placeholder={t('contact.placeholder')}
        multiline
        counterLimit={MAX_CLUB_MESSAGE_LENGTH}
      />
      {existingThread && (
        <ListSection>
          <ListRow
            icon="history"
            title={t('contact.earlierMessages')}
            subtitle={existingThread.lastMessage.body}
            subtitleLineCount={1}
            onPress={() => navigation.navigate('ClubThread', { threadId: existingThread.id })}
          />
        </ListSection>
      )}
    </FormScreen>
  );
}
