import { createErrorMap } from '@bellpack/domain/localization/validationMessages';
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useLanguage } from '../../providers/LanguageProvider';

/** `defaultValues` is read once, so mount an edit form only after its record has loaded. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const language = useLanguage();
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: createErrorMap(language) }),
    defaultValues,
  });
}
