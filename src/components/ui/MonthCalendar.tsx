import { getToday, parseLocalDate, toLocalDate } from '@edgemark/domain';
import { addMonths } from 'date-fns/addMonths';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { formatDate } from '../../lib/format/dates';
import { AppText } from './AppText';
import { CircleButton } from './CircleButton';
import { DayCell, type DaySelection } from './DayCell';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

/** The library memoises its day components, so they read the selection from a context. */
const SelectionContext = createContext<DaySelection | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const selection = useContext(SelectionContext);
  return date && selection && <DayCell {...selection} date={date.dateString} />;
}

export function WeekdayHeader(): ReactNode {
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAY_NAMES.map((name) => (
        <AppText key={name} variant="tiny" color="muted" className="flex-1 text-center">
          {name}
        </AppText>
      ))}
    </View>
  );
}

export function MonthCalendar(selection: DaySelection): ReactNode {
  const [visibleDate, setVisibleDate] = useState(selection.selectedDate ?? getToday());
  const moveMonths = (monthCount: number): void =>
    setVisibleDate(toLocalDate(addMonths(parseLocalDate(visibleDate), monthCount)));

  return (
    <View>
      <View className="flex-row items-center">
        <CircleButton
          label="Previous month"
          icon="chevron-back"
          iconSize={20}
          onPress={() => moveMonths(-1)}
        />
        <AppText variant="label" aria-live="polite" className="flex-1 text-center">
          {formatDate(visibleDate, 'MMMM yyyy')}
        </AppText>
        <CircleButton label="Next month" icon="chevron-forward" iconSize={20} onPress={() => moveMonths(1)} />
      </View>
      <SelectionContext value={selection}>
        <Calendar
          initialDate={visibleDate}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </SelectionContext>
    </View>
  );
}
