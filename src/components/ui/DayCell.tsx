import { getToday } from '@edgemark/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../lib/format/dates';
import { AppText, type TextColor } from './AppText';
import { Touchable } from './Touchable';

export interface DaySelection {
  selectedDate: string | undefined;
  /** Days that show a dot. */
  markedDates?: ReadonlySet<string>;
  minDate?: string;
  onSelect: (date: string) => void;
}

function getDayColor(isSelected: boolean, isMarked: boolean): TextColor {
  if (isSelected) return 'onAccent';
  return isMarked ? 'accent' : 'text';
}

/** Days after today are disabled. */
export function DayCell({
  date,
  selectedDate,
  markedDates,
  minDate = '',
  onSelect,
}: DaySelection & { date: string }): ReactNode {
  const today = getToday();
  const isSelected = date === selectedDate;
  const isMarked = markedDates?.has(date) ?? false;
  const isDisabled = date > today || date < minDate;
  const label = formatDate(date, 'EEEE d MMMM yyyy') + (isMarked ? ', training day' : '');

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className="h-12 w-full items-center justify-center"
    >
      <View
        className={clsx(
          'h-10 w-9 items-center justify-center rounded-xl border',
          date === today ? 'border-accent' : 'border-transparent',
          isSelected ? 'bg-accent' : isMarked && 'bg-accentTint',
          isDisabled && 'opacity-30',
        )}
      >
        <AppText
          weight={isMarked || isSelected ? 'bold' : 'regular'}
          color={getDayColor(isSelected, isMarked)}
          maxFontSizeMultiplier={1.3}
          isNumeric
        >
          {formatDate(date, 'd')}
        </AppText>
        {isMarked && (
          <View
            className={clsx(
              'absolute bottom-1 size-1 rounded-full',
              isSelected ? 'bg-onAccent' : 'bg-accent',
            )}
          />
        )}
      </View>
    </Touchable>
  );
}
