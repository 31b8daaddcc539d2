import type { EntryColor } from '@bellpack/domain/models/scheduleEntry';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { WeekBlock } from '@bellpack/domain/week/weekColumns';

import { useAppNavigation } from '../../routes/navigation';

interface BlockContent {
  title: string;
  room: string;
  color: EntryColor;
  isTimeConfirmed: boolean;
  openDetail: () => void;
}

export function useBlockContent(block: WeekBlock, date: CalendarDate, studentId?: string): BlockContent {
  const navigation = useAppNavigation();

  if (block.kind === 'club') {
    return {
      title: block.club.name,
      room: block.location,
      color: selectColor(block.club.id),
      isTimeConfirmed: true,
      openDetail: () => navigation.navigate('ClubDetail', { clubId: block.club.id }),
    };
  }

  const { id: entryId, title, room, color } = block.entry;
  return {
    title,
    room,
    color,
    isTimeConfirmed: block.isTimeConfirmed,
    openDetail: () => navigation.navigate('ClassDetail', { entryId, date, studentId }),
  };
}
