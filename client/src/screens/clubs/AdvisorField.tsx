import type { ClubInput } from '@bellpack/domain/api/clubs';
import { type Member, memberEndpoints } from '@bellpack/domain/api/members';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../../components/forms/FieldFrame';
import { useField } from '../../components/forms/useField';
import { PickerButton } from '../../components/inputs/PickerButton';
import { PagedPickerSheet } from '../../components/sheets/PagedPickerSheet';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';

interface AdvisorFieldProps {
  control: Control<ClubInput>;
  initialAdvisorName: string;
}

export function AdvisorField({ control, initialAdvisorName }: AdvisorFieldProps): ReactElement {
  const { t } = useTranslation('clubs');
  const { formatRoles } = useFormatters();
  const { value, errorMessage, onChange } = useField<string, ClubInput, ClubInput>({
    control,
    name: 'advisorMembershipId',
  });
  const [isOpen, setIsOpen] = useState(false);
  const [advisorName, setAdvisorName] = useState(initialAdvisorName);

  function selectAdvisor({ id, name }: Member): void {
    setAdvisorName(name);
    onChange(id);
  }

  return (
    <FieldFrame label={t('form.advisor')} hint={t('form.advisorHint')} errorMessage={errorMessage}>
      <PickerButton
        accessibilityLabel={t('form.advisor')}
        valueText={value ? advisorName : ''}
        placeholder={t('form.noAdvisor')}
        hasError={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <PagedPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('form.advisor')}
        endpoint={memberEndpoints.listMembers}
        request={{ query: { role: 'staff' } }}
        getOption={({ id, name, roles, email }) => ({
          value: id,
          label: name,
          description: joinDetails(formatRoles(roles), email),
        })}
        selectedValues={value ? [value] : []}
        onSelect={selectAdvisor}
      />
    </FieldFrame>
  );
}
