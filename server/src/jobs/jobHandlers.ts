import type { AppContext } from '../context';
import { deleteExpiredRecords } from '../services/deleteExpiredRecords';
import { refreshHolidays } from '../services/schools/refreshHolidays';
import type { JobName, JobPayloads } from './jobPayloads';

type JobHandlers = { [Name in JobName]?: (context: AppContext, payload: JobPayloads[Name]) => Promise<void> };

export const jobHandlers: JobHandlers = {
  refreshHolidays,
  deleteExpiredRecords,
};

/** In graphile-worker's crontab format, in UTC. */
export const CRONTAB = `
20 8 * * * deleteExpiredRecords
40 8 * * 0 refreshHolidays ?fill=1w
`;
