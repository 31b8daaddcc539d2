import { accountCases } from './accountCases';
import { activityCases } from './activityCases';
import { calendarCases } from './calendarCases';
import { rosterCases } from './rosterCases';
import type { CallerName, RouteCase } from './routeCase';
import { schoolCases } from './schoolCases';
import { syncCases } from './syncCases';

/** At least one valid request for each route, with the status that each kind of caller must get. */
export const routeTable: RouteCase[] = [
  ...accountCases,
  ...activityCases,
  ...calendarCases,
  ...rosterCases,
  ...schoolCases,
  ...syncCases,
];

/** Returns the most privileged caller whose request succeeds. */
export function getAllowedCallerName({ expectedStatuses }: RouteCase): CallerName {
  return Object.keys(expectedStatuses).findLast((callerName) => expectedStatuses[callerName] === 200);
}
