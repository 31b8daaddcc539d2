import {
  type Cardholder,
  idCardEndpoints,
  type IdCardInput,
  idCardInputSchema,
} from '@bellpack/domain/api/idCards';
import { MAX_BARCODE_LENGTH, resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarHeading } from '../../components/display/AvatarHeading';
import { Banner } from '../../components/feedback/Banner';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useRosterDetails } from '../../formatting/useRosterDetails';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { CARD_ACTIONS } from './cardActions';
import { useSuggestedValidThrough } from './useSuggestedValidThrough';

export function IdCardForm({ holder }: { holder: Cardholder }): ReactElement {
  const { t } = useTranslation('adminIdCards');
  const closeWithToast = useCloseWithToast();
  const formatDetails = useRosterDetails();
  const today = useSchoolToday();
  const suggestedValidThrough = useSuggestedValidThrough();
  const { rosterEntryId, card } = holder;
  const action = CARD_ACTIONS[holder.state];
  const issueCard = useApiMutation(idCardEndpoints.issueIdCard);
  const saveCard = useApiMutation(
    action === 'edit' ? idCardEndpoints.updateIdCard : idCardEndpoints.reissueIdCard,
  );
  const defaultValue = resolveBarcodeValue(null, holder.studentNumber);
  const form = useZodForm(idCardInputSchema, {
    barcodeValue: card?.barcodeValue ?? null,
    validThrough: card && card.validThrough >= today ? card.validThrough : suggestedValidThrough,
  });

  async function handleSubmit(input: IdCardInput): Promise<void> {
    const params = { rosterEntryId };
    if (card) await saveCard.mutateAsync({ params, body: { ...input, version: card.version } });
    else await issueCard.mutateAsync({ params, body: input });
    closeWithToast(t(`${action}.success`));
  }

  return (
    <FormScreen
      form={form}
      onSubmit={handleSubmit}
      submitLabel={action === 'edit' ? undefined : t(`${action}.title`)}
    >
      <ScreenHeader title={t(`${action}.title`)} />
      <AvatarHeading color={selectColor(rosterEntryId)} name={holder.name} details={formatDetails(holder)} />
      {action === 'reissue' && <Banner message={t('form.reissueNotice')} />}
      <DateField control={form.control} name="validThrough" label={t('form.validThrough')} />
      <TextField
        isNullable
        control={form.control}
        name="barcodeValue"
        kind="code"
        label={t('form.barcodeValue')}
        counterLimit={MAX_BARCODE_LENGTH}
        hint={defaultValue ? t('form.defaultHint', { number: defaultValue }) : t('form.noDefaultHint')}
      />
    </FormScreen>
  );
}
