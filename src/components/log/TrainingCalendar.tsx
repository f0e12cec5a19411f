import { parseLocalDate, toLocalDate } from '@edgemark/domain';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { formatCount } from '../../lib/format/numbers';
import { AppText, Button, Card, DayCell, type DaySelection, MonthCalendar, WeekdayHeader } from '../ui';

/** The training days of this week, which expands to a month. */
export function TrainingCalendar(selection: DaySelection): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const monday = startOfISOWeek(parseLocalDate(useToday()));
  const weekDates = Array.from({ length: daysInWeek }, (_, index) => toLocalDate(addDays(monday, index)));
  const trainingDayCount = weekDates.filter((date) => selection.markedDates?.has(date)).length;

  return (
    <Card>
      <View className="-my-3 flex-row items-center gap-2">
        <AppText variant="overline" className="flex-1">
          {isExpanded ? 'Training days' : `This week · ${formatCount(trainingDayCount, 'day')}`}
        </AppText>
        <Button
          label={isExpanded ? 'Week' : 'Month'}
          accessibilityLabel={isExpanded ? 'Show week' : 'Show month'}
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'calendar-outline'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <View className="-mx-2 -mb-2">
        {isExpanded ? (
          <MonthCalendar {...selection} />
        ) : (
          <>
            <WeekdayHeader />
            <View className="flex-row">
              {weekDates.map((date) => (
                <View key={date} className="flex-1">
                  <DayCell {...selection} date={date} />
                </View>
              ))}
            </View>
          </>
        )}
      </View>
    </Card>
  );
}
