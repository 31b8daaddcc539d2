import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { AgendaItem } from '@bellpack/domain/today/dayAgenda';

import { useAppNavigation } from '../../routes/navigation';

/** Returns a handler that opens Class Detail for a class, and Bells for a period. */
export function useItemPressHandler(item: AgendaItem, date: CalendarDate, studentId?: string): () => void {
  const navigation = useAppNavigation();
  if (item.kind !== 'class') return () => navigation.navigate('Bells', { date });
  return () => navigation.navigate('ClassDetail', { entryId: item.entry.id, date, studentId });
}
