import {
  clubEndpoints,
  type ClubInput,
  clubInputSchema,
  type ManagedClub,
  MAX_CLUB_DESCRIPTION_LENGTH,
} from '@bellpack/domain/api/clubs';
import { listCategories } from '@bellpack/domain/clubs/clubCatalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useDeleteAction } from '../../components/forms/useDeleteAction';
import { useZodForm } from '../../components/forms/useZodForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { AdvisorField } from './AdvisorField';
import { CategoryField } from './CategoryField';
import { ClubMeetingsEditor } from './ClubMeetingsEditor';

const BLANK_CLUB: ClubInput = {
  name: '',
  category: '',
  description: '',
  contactName: '',
  advisorMembershipId: null,
  meetings: [],
  active: true,
};

/** Creates a club if `club` is omitted. */
export function ClubForm({ club }: { club?: ManagedClub }): ReactElement {
  const { t } = useTranslation(['clubs', 'common']);
  const navigation = useAppNavigation();
  const closeWithToast = useCloseWithToast();
  const { membership, schoolData } = useActiveSchool();
  const createClub = useApiMutation(clubEndpoints.createClub);
  const updateClub = useApiMutation(clubEndpoints.updateClub);
  const deleteClub = useApiMutation(clubEndpoints.deleteClub);
  const buildDeleteAction = useDeleteAction();
  const form = useZodForm(clubInputSchema, club ?? BLANK_CLUB);
  const { control } = form;
  const isAdmin = membership.roles.includes('admin');
  // `schoolData` omits `club` if it is inactive.
  const categories = listCategories(club ? [...schoolData.clubs, club] : schoolData.clubs);

  async function handleSubmit(input: ClubInput): Promise<void> {
    if (club) {
      await updateClub.mutateAsync({
        params: { clubId: club.id },
        body: { ...input, version: club.version },
      });
    } else {
      await createClub.mutateAsync({ body: input });
    }
    closeWithToast(t('common:saved'));
  }

  const deleteAction =
    club &&
    buildDeleteAction({
      label: t('form.delete'),
      recordName: club.name,
      message: t('form.deleteMessage'),
      deleteRecord: () => deleteClub.mutateAsync({ params: { clubId: club.id } }),
    });

  return (
    <FormScreen form={form} onSubmit={handleSubmit} destructiveAction={isAdmin ? deleteAction : undefined}>
      <ScreenHeader title={t(club ? 'form.editTitle' : 'form.newTitle')}>
        {club && (
          <IconButton
            icon="account-multiple-outline"
            accessibilityLabel={t('members.title')}
            onPress={() => navigation.navigate('ClubMembers', { clubId: club.id })}
          />
        )}
      </ScreenHeader>
      <TextField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <CategoryField control={control} categories={categories} />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.optional')}
        multiline
        counterLimit={MAX_CLUB_DESCRIPTION_LENGTH}
      />
      {isAdmin && <AdvisorField control={control} initialAdvisorName={club?.advisorName ?? ''} />}
      <TextField
        control={control}
        name="contactName"
        kind="personName"
        label={t('form.contactName')}
        placeholder={t('form.optional')}
        hint={t('form.contactNameHint')}
      />
      <ClubMeetingsEditor form={form} />
      {isAdmin && (
        <SwitchField control={control} name="active" label={t('form.active')} hint={t('form.activeHint')} />
      )}
    </FormScreen>
  );
}
