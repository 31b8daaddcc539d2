import type { ClubInput } from '@bellpack/domain/api/clubs';
import { type Member, memberEndpoints } from '@bellpack/domain/api/members';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/forms/PickerField';
import { useField } from '../../components/forms/useField';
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
  const [advisorName, setAdvisorName] = useState(initialAdvisorName);

  function selectAdvisor({ id, name }: Member): void {
    setAdvisorName(name);
    onChange(id);
  }

  return (
    <PickerField
      label={t('form.advisor')}
      hint={t('form.advisorHint')}
      errorMessage={errorMessage}
      valueText={value ? advisorName : ''}
      placeholder={t('form.noAdvisor')}
      onClear={() => onChange(null)}
    >
      {(pickerProps) => (
        <PagedPickerSheet
          {...pickerProps}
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
      )}
    </PickerField>
  );
}
