import { MAX_PROFILE_LINK_CODES, type ProfileInput } from '@bellpack/domain/api/memberships';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { TextField } from '../../components/forms/TextField';
import { LONG_CODE_PLACEHOLDER } from '../../formatting/longCodes';

/** One field for each item of `linkCodes` in the enclosing FormProvider's form. */
export function LinkCodeFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { control, setValue } = useFormContext<ProfileInput>();
  const linkCodes = useWatch({ control, name: 'linkCodes' });

  return (
    <>
      {linkCodes.map((_, index) => (
        <TextField
          key={index}
          control={control}
          name={`linkCodes.${index}`}
          kind="code"
          isNullable
          autoFocus={index > 0}
          label={index === 0 ? t('link.code') : t('link.numberedCode', { number: index + 1 })}
          hint={index === 0 ? t('link.codeHint') : undefined}
          placeholder={LONG_CODE_PLACEHOLDER}
        />
      ))}
      {linkCodes.length < MAX_PROFILE_LINK_CODES && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('link.addAnother')}
          onPress={() => setValue('linkCodes', [...linkCodes, null])}
        />
      )}
    </>
  );
}
