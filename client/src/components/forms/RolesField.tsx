import { roleSchema } from '@bellpack/domain/models/membership';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '../../formatting/useFormatters';
import { buildOptions } from '../inputs/option';
import { ChipSelectField } from './ChipSelectField';
import type { FieldProps } from './useField';

/** Chooses the audience of an event or announcement. */
export function RolesField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { formatAudience } = useFormatters();
  const options = buildOptions(roleSchema.options, (role) => formatAudience([role]));
  return <ChipSelectField {...props} options={options} isMultiple />;
}
