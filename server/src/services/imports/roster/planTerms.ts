import { randomUUID } from 'node:crypto';

import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import type { Term } from '@bellpack/domain/models/school';
import { intersectDateRanges } from '@bellpack/domain/time/calendarDate';

import { terms } from '../../../db/schema/schools';
import { listDistinct } from '../../../imports/collections';
import type { ImportContext } from '../../../imports/importContext';
import { buildMappingOptions } from '../../../imports/mappingRegistry';
import type { ImportedTerm } from '../../../imports/roster/importedRoster';
import { createLabelMatcher } from '../../../imports/values/labels';
import { buildTextKey } from '../../../imports/values/matchKeys';
import { importMessages } from '../../../messages/imports';
import { type ImportPlan, summarizeChanges } from '../importPlan';
import { RecordMatcher } from '../recordMatcher';
import type { SchoolSetup } from '../schoolSetup';
import { hasChangedFields, planInserts, planUpdates } from '../writeSteps';

const FULL_YEAR_PATTERN = /^((full|all|school)?[ -]?year([ -]?long)?|fy|yr?|annual|anual|todo el año)$/i;
const YEAR_PATTERN = /\b\d{4}([-–/]\d{2,4})?\b/g;

type SchoolTerms = Pick<SchoolSetup, 'terms' | 'today'>;

interface TermPlan extends ImportPlan {
  /** Empty for a term that has no dates in the file or the school. */
  termIdsByTerm: Map<ImportedTerm, string[]>;
}

/** "Fall" also finds "Fall 2027". A term that is not over is preferred to one that is. */
function findTermByName(name: string, { terms: schoolTerms, today }: SchoolTerms): Term | undefined {
  const termLists = [schoolTerms.filter((term) => term.endsOn >= today), schoolTerms.toReversed()];
  for (const candidates of termLists) {
    for (const names of [
      candidates.map((term) => term.name),
      candidates.map((term) => term.name.replace(YEAR_PATTERN, '')),
    ]) {
      const matchedName = createLabelMatcher('term', names)(name);
      if (matchedName) return candidates[names.indexOf(matchedName)];
    }
  }
  return undefined;
}

/** Finds one term, or every term of a list such as "Fall, Spring". */
export function findTermsByText(text: string, setup: SchoolTerms): Term[] {
  const term = findTermByName(text, setup);
  if (term) return [term];
  const listedTerms = text.split(/[,;/&]/).map((name) => findTermByName(name.trim(), setup));
  return listedTerms.every((listedTerm) => listedTerm !== undefined) ? listedTerms : [];
}

function addTermPrompt(
  source: string,
  target: string | null,
  setup: SchoolSetup,
  { mappings }: ImportContext,
): void {
  const options = buildMappingOptions(listDistinct(setup.terms.map(({ name }) => name)));
  mappings.addPrompt({
    kind: 'term',
    source,
    target,
    options: [...options, { target: NO_TARGET, label: { en: 'All year', es: 'Todo el año' } }],
  });
}

function resolveUndatedTerm(
  { name, location }: ImportedTerm,
  setup: SchoolSetup,
  context: ImportContext,
): Term[] {
  const selectedTarget = context.mappings.getTarget('term', name);
  const matchedTerms = selectedTarget === NO_TARGET ? [] : findTermsByText(selectedTarget ?? name, setup);
  const [firstTerm] = matchedTerms;

  if (selectedTarget === NO_TARGET || (selectedTarget && firstTerm)) {
    addTermPrompt(name, selectedTarget, setup, context);
  } else if (!firstTerm && !FULL_YEAR_PATTERN.test(name)) {
    addTermPrompt(name, null, setup, context);
    if (context.isInteractive) context.problems.addError(location, importMessages.termDatesRequired(name));
    else context.problems.addWarning(location, importMessages.undatedTerm(name));
  } else if (firstTerm && matchedTerms.every((term) => term.endsOn < setup.today)) {
    addTermPrompt(name, firstTerm.name, setup, context);
    context.problems.addWarning(location, importMessages.endedTerm(firstTerm.name));
  }
  return matchedTerms;
}

/** A term with dates updates the school's term of that name whose dates overlap, so next year's "Fall" is new. */
export function planTerms(
  importedTerms: readonly ImportedTerm[],
  setup: SchoolSetup,
  context: ImportContext,
): TermPlan {
  const termIdsByTerm = new Map<ImportedTerm, string[]>();
  const datedTerms = importedTerms.flatMap((term) => {
    const selectedRange = context.options.terms.find(
      ({ name }) => buildTextKey(name) === buildTextKey(term.name),
    );
    const range = term.dateRange ?? selectedRange;
    if (selectedRange && !term.dateRange) addTermPrompt(term.name, null, setup, context);
    if (range) return [{ term, name: term.name, startsOn: range.startsOn, endsOn: range.endsOn }];
    termIdsByTerm.set(
      term,
      resolveUndatedTerm(term, setup, context).map(({ id }) => id),
    );
    return [];
  });

  const matcher = new RecordMatcher(datedTerms, setup.terms);
  matcher.matchByKey(({ name, startsOn, endsOn }) => [buildTextKey(name), startsOn, endsOn].join());
  matcher.matchByKey(
    ({ name }) => buildTextKey(name),
    (term, existing) => intersectDateRanges(term, existing) !== null,
  );

  const created: Term[] = [];
  const updated: Term[] = [];
  for (const datedTerm of datedTerms) {
    const { term, name, startsOn, endsOn } = datedTerm;
    const existing = matcher.matches.get(datedTerm);
    const row = { id: existing?.id ?? randomUUID(), name: existing?.name ?? name, startsOn, endsOn };
    termIdsByTerm.set(term, [row.id]);
    if (!existing) created.push(row);
    else if (hasChangedFields(existing, row)) updated.push(row);
  }
  return {
    termIdsByTerm,
    changes: summarizeChanges('terms', { created, updated }, ({ name, startsOn, endsOn }) => ({
      label: name,
      startsOn,
      endsOn,
    })),
    steps: [
      ...planInserts(terms, created, { schoolId: setup.school.id }),
      ...planUpdates(terms, ['id'], updated),
    ],
  };
}
