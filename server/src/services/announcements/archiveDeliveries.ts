import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';

import type { ServiceContext } from '../../context';

const DELIVERY_RETENTION_DAYS = 30;

/** Replaces old delivered and rejected rows with counts on their announcement. Failed rows remain for Retry. */
export async function archiveDeliveries({ db, clock }: ServiceContext): Promise<void> {
  await db.execute(sql`
    with deleted_deliveries as (
      delete from push_deliveries
      where status in ('delivered', 'rejected')
        and next_attempt_at < ${subDays(clock.getNow(), DELIVERY_RETENTION_DAYS)}
      returning announcement_id, status
    ), counts as (
      select announcement_id,
        count(*) filter (where status = 'delivered') as delivered_count,
        count(*) filter (where status = 'rejected') as rejected_count
      from deleted_deliveries
      group by announcement_id
    )
    update announcements
    set archived_delivered_count = archived_delivered_count + delivered_count,
      archived_rejected_count = archived_rejected_count + rejected_count
    from counts
    where id = announcement_id`);
}
