import { runInTransaction, type ServiceContext } from '../../context';
import { requireRow } from '../../db/queries';
import { schools } from '../../db/schema/schools';
import { membershipMessages } from '../../messages/memberships';
import { addAdmin } from './addAdmin';
import { recordAuditLog } from './adminTransaction';
import { assertKnownHolidayRegion, type HolidayRegion } from './holidayFeed';
import { loadOperatorContext } from './loadOperatorContext';
import { refreshSchoolHolidays } from './refreshHolidays';

const DEFAULT_DAY_TYPE = 'Regular day';

interface NewSchool extends HolidayRegion {
  name: string;
  timezone: string;
}

/** Creates the school, its holidays and its first admin in one transaction. */
export async function createSchool(
  context: ServiceContext,
  newSchool: NewSchool,
  adminEmail: string,
): Promise<{ schoolId: string }> {
  await assertKnownHolidayRegion(newSchool);

  return runInTransaction(context, async (transaction) => {
    const school = requireRow(
      await transaction.db
        .insert(schools)
        .values({ ...newSchool, defaultDayType: DEFAULT_DAY_TYPE, dayTypes: [DEFAULT_DAY_TYPE] })
        .returning(),
    );
    const schoolContext = await loadOperatorContext(transaction, school.id);
    await recordAuditLog(schoolContext, membershipMessages.schoolCreated(school.name));
    await refreshSchoolHolidays(schoolContext, school.id);
    await addAdmin(schoolContext, adminEmail);
    return { schoolId: school.id };
  });
}
