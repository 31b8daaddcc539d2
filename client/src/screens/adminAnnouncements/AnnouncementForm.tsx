import {
  type AdminAnnouncement,
  announcementEndpoints,
  type AnnouncementInput,
  announcementInputSchema,
  announcementTimingSchema,
  countRecipients,
} from '@bellpack/domain/api/announcements';
import { MAX_ANNOUNCEMENT_BODY_LENGTH } from '@bellpack/domain/models/announcement';
import { roleSchema } from '@bellpack/domain/models/membership';
import { convertToLocalDateTime } from '@bellpack/domain/time/timezone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { RolesField } from '../../components/forms/RolesField';
import { TextField } from '../../components/forms/TextField';
import { TimeField } from '../../components/forms/TimeField';
import { useZodForm } from '../../components/forms/useZodForm';
import { buildOptions } from '../../components/inputs/option';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAdminNavigation } from '../../routes/navigation';
import { PushSetupBanner } from './PushSetupBanner';
import { useDeleteAnnouncement } from './useDeleteAnnouncement';
import { useSaveAnnouncement } from './useSaveAnnouncement';

function buildInitialValues(
  announcement: AdminAnnouncement | undefined,
  timezone: string,
): AnnouncementInput {
  const schedule = announcement?.sendAt
    ? convertToLocalDateTime(new Date(announcement.sendAt), timezone)
    : null;
  return {
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
    audienceRoles: announcement?.audienceRoles ?? roleSchema.options,
    timing: schedule ? 'scheduled' : 'now',
    sendDate: schedule?.date ?? null,
    sendTime: schedule?.time ?? null,
  };
}

/** Edits an unpublished `announcement`, or composes a new one if it is omitted. */
export function AnnouncementForm({ announcement }: { announcement?: AdminAnnouncement }): ReactElement {
  const { t } = useTranslation(['adminAnnouncements', 'common']);
  const { formatAudience } = useFormatters();
  const navigation = useAdminNavigation();
  const confirmAction = useConfirm();
  const saveAnnouncement = useSaveAnnouncement(announcement);
  const buildDeleteAction = useDeleteAnnouncement();
  const { timezone } = useActiveSchool().schoolData.school;
  const audienceSummary = useApiQuery(announcementEndpoints.getAudienceSummary, {}).data;

  const form = useZodForm(announcementInputSchema, buildInitialValues(announcement, timezone));
  const { control } = form;
  const [audienceRoles, timing] = useWatch({ control, name: ['audienceRoles', 'timing'] });
  const recipients = audienceSummary && { count: countRecipients(audienceSummary, audienceRoles) };

  function confirmSending(): Promise<boolean> {
    const audience = joinDetails(
      formatAudience(audienceRoles),
      recipients && t('recipientCount', recipients),
    );
    const isInboxOnly = audienceSummary?.pushPlatforms.length === 0;
    return confirmAction({
      title: t('form.confirmTitle'),
      message: t(isInboxOnly ? 'form.confirmInboxOnlyMessage' : 'form.confirmMessage', { audience }),
      confirmLabel: t('common:actions.send'),
      isDestructive: false,
    });
  }

  async function handleSubmit(input: AnnouncementInput): Promise<boolean> {
    if (input.timing === 'now' && !(await confirmSending())) return false;
    await saveAnnouncement(input);
    showToast(t(`form.success.${input.timing}`));
    navigation.popTo('AdminConsole', { tab: 'announcements' });
    return true;
  }

  return (
    <FormScreen
      form={form}
      onSubmit={handleSubmit}
      submitLabel={t(`form.submit.${timing}`)}
      destructiveAction={announcement && buildDeleteAction(announcement)}
    >
      <TextField control={control} name="title" label={t('form.title')} />
      <TextField
        control={control}
        name="body"
        label={t('form.body')}
        multiline
        counterLimit={MAX_ANNOUNCEMENT_BODY_LENGTH}
      />
      <RolesField
        control={control}
        name="audienceRoles"
        label={t('form.audience')}
        hint={recipients && t('form.audienceHint', recipients)}
      />
      <ChipSelectField
        control={control}
        name="timing"
        label={t('form.timing')}
        options={buildOptions(announcementTimingSchema.options, (value) => t(`form.timings.${value}`))}
      />
      {timing === 'scheduled' && (
        <>
          <FieldRow>
            <DateField control={control} name="sendDate" label={t('form.sendDate')} />
            <TimeField control={control} name="sendTime" label={t('form.sendTime')} />
          </FieldRow>
          <TimezoneBanner />
        </>
      )}
      {audienceSummary && <PushSetupBanner pushPlatforms={audienceSummary.pushPlatforms} />}
    </FormScreen>
  );
}
