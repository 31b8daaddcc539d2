import type { JoinInput } from '@bellpack/domain/api/memberships';
import { type JoinRole, joinRoleSchema } from '@bellpack/domain/models/membership';
import type { ReactElement } from 'react';

import { FieldFrame } from '../../components/forms/FieldFrame';
import { type FieldProps, useField } from '../../components/forms/useField';
import type { IconName } from '../../components/icons/Icon';
import { CheckRow } from '../../components/lists/CheckRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';

const ROLE_ICONS: Record<JoinRole, IconName> = {
  student: 'bag-personal-outline',
  parent: 'account-child-outline',
  teacher: 'human-male-board',
};

export function JoinRoleField({
  label,
  ...binding
}: Omit<FieldProps<JoinInput, JoinInput>, 'hint'>): ReactElement {
  const { formatRole } = useFormatters();
  const { value, errorMessage, onChange } = useField<JoinRole, JoinInput, JoinInput>(binding);

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <ListSection>
        {joinRoleSchema.options.map((role) => (
          <CheckRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={formatRole(role)}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </ListSection>
    </FieldFrame>
  );
}
