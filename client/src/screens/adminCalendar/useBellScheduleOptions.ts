import type { BellSchedule } from '@bellpack/domain/models/bellSchedule';

import type { Option } from '../../components/inputs/option';
import { useBellScheduleDescription } from '../../formatting/useBellScheduleDescription';

/** Returns a null option labeled `unsetLabel`, then one option for each of `bellSchedules`. */
export function useBellScheduleOptions(bellSchedules: BellSchedule[], unsetLabel: string): Option[] {
  const describeBellSchedule = useBellScheduleDescription();
  return [
    { value: null, label: unsetLabel },
    ...bellSchedules.map((bellSchedule) => ({
      value: bellSchedule.id,
      label: bellSchedule.name,
      description: describeBellSchedule(bellSchedule),
    })),
  ];
}
