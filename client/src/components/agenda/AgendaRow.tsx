import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { AgendaItem } from '@bellpack/domain/today/dayAgenda';
import type { ReactElement } from 'react';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { ColorBar } from '../display/ColorBar';
import { ListRow } from '../lists/ListRow';
import { getPeriodIcon } from './getPeriodIcon';
import { useItemPressHandler } from './useItemPressHandler';
import { useItemTexts } from './useItemTexts';

interface AgendaRowProps {
  item: AgendaItem;
  date: CalendarDate;
  studentId?: string;
  badge?: string;
}

export function AgendaRow({ item, date, studentId, badge }: AgendaRowProps): ReactElement {
  const { formatTimeRange } = useFormatters();
  const { title, room, remark } = useItemTexts(item);
  const handlePress = useItemPressHandler(item, date, studentId);
  const content = { title, subtitle: joinDetails(formatTimeRange(item), room, remark), badge };

  if (item.kind === 'class') {
    return <ListRow {...content} leading={<ColorBar color={item.entry.color} />} onPress={handlePress} />;
  }
  return <ListRow {...content} icon={getPeriodIcon(item.label)} />;
}
