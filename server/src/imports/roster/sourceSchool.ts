import type { ImportContext } from '../importContext';
import { FatalImportError, quoteValue } from '../problemLog';

const MAX_NAMED_SCHOOL_COUNT = 10;

/** Returns the id of the school to import, or null if the file has at most one and every row belongs to it. */
export function selectSourceSchool(
  namesById: ReadonlyMap<string, string>,
  { mappings }: ImportContext,
): string | null {
  const selectedId = mappings.getTarget('sourceSchool');
  const isKnownId = selectedId !== undefined && namesById.has(selectedId);
  if (namesById.size === 0 || (namesById.size === 1 && (isKnownId || selectedId === undefined))) return null;

  const options = [...namesById].map(([id, name]) => ({ target: id, label: name || id }));
  mappings.addPrompt({ kind: 'sourceSchool', source: '', target: isKnownId ? selectedId : null, options });
  if (isKnownId) return selectedId;

  const names = options.map(({ target, label }) => (label === target ? label : `${label} (${target})`));
  const nameList =
    names.slice(0, MAX_NAMED_SCHOOL_COUNT).join(', ') + (names.length > MAX_NAMED_SCHOOL_COUNT ? '…' : '.');
  const cause =
    selectedId === undefined
      ? { en: 'The file has several schools.', es: 'El archivo tiene varias escuelas.' }
      : {
          en: `The file has no school ${quoteValue(selectedId)}.`,
          es: `El archivo no tiene la escuela ${quoteValue(selectedId)}.`,
        };
  throw new FatalImportError(
    {},
    { en: `${cause.en} Choose one: ${nameList}`, es: `${cause.es} Elige una: ${nameList}` },
  );
}
