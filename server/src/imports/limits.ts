import { BYTES_PER_MEGABYTE } from '@bellpack/domain/imports/importUpload';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import { FatalImportError, type ProblemLocation } from './problemLog';

export const MAX_UNZIPPED_BYTES = 250 * BYTES_PER_MEGABYTE;

interface CountLimit {
  maximum: number;
  unit: LocalizedText;
}

export const COUNT_LIMITS = {
  archiveEntries: { maximum: 20_000, unit: { en: 'files in a zip', es: 'archivos en un zip' } },
  rows: { maximum: 2_000_000, unit: { en: 'rows in a file', es: 'filas en un archivo' } },
  workbookCells: { maximum: 20_000_000, unit: { en: 'cells in a workbook', es: 'celdas en un libro' } },
  students: { maximum: 50_000, unit: { en: 'students', es: 'estudiantes' } },
  courses: { maximum: 50_000, unit: { en: 'courses', es: 'cursos' } },
  enrollments: { maximum: 500_000, unit: { en: 'enrollments', es: 'inscripciones' } },
  periods: { maximum: 10_000, unit: { en: 'periods', es: 'períodos' } },
  bellSchedules: { maximum: 200, unit: { en: 'bell schedules', es: 'horarios de timbres' } },
  terms: { maximum: 500, unit: { en: 'terms', es: 'ciclos' } },
  dayTypes: { maximum: 100, unit: { en: 'day types', es: 'tipos de día' } },
  calendarDays: { maximum: 10_000, unit: { en: 'calendar days', es: 'días de calendario' } },
  events: { maximum: 50_000, unit: { en: 'events', es: 'eventos' } },
  occurrences: { maximum: 5000, unit: { en: 'repeats of one event', es: 'repeticiones de un evento' } },
} satisfies Record<string, CountLimit>;

/** Throws FatalImportError if `count` exceeds the limit. */
export function assertWithinLimit(
  limitName: keyof typeof COUNT_LIMITS,
  count: number,
  location: ProblemLocation,
): void {
  const { maximum, unit } = COUNT_LIMITS[limitName];
  if (count <= maximum) return;
  const maximumText = maximum.toLocaleString('en-US');
  throw new FatalImportError(location, {
    en: `This is over the limit of ${maximumText} ${unit.en}. Import a smaller part.`,
    es: `Se supera el límite de ${maximumText} ${unit.es}. Importa una parte más pequeña.`,
  });
}
