import { runInNewContext } from 'node:vm';

import { z } from 'zod';

import { FatalImportError } from './problemLog';

// The error belongs to the new context, so it is no instance of this context's Error.
const timeoutErrorSchema = z.object({ code: z.literal('ERR_SCRIPT_EXECUTION_TIMEOUT') });

/** Calls the synchronous `readFiles`. Interrupts it and throws FatalImportError after `timeoutMilliseconds`. */
export function readWithTimeout<Result>(readFiles: () => Result, timeoutMilliseconds: number): Result {
  try {
    return runInNewContext('readFiles()', { readFiles }, { timeout: timeoutMilliseconds });
  } catch (error) {
    if (!timeoutErrorSchema.safeParse(error).success) throw error;
    throw new FatalImportError(
      {},
      {
        en: 'This takes too long to read. Import a smaller part.',
        es: 'La lectura tarda demasiado. Importa una parte más pequeña.',
      },
    );
  }
}
