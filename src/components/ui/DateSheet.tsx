import type { ReactNode } from 'react';

import { Card } from './Card';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

interface DateSheetProps {
  date: string;
  minDate?: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ date, minDate, onChange, onClose }: DateSheetProps): ReactNode {
  function selectDate(nextDate: string): void {
    onChange(nextDate);
    onClose();
  }

  return (
    <Sheet title="When was it skated?" onClose={onClose}>
      <Card>
        <MonthCalendar selectedDate={date} minDate={minDate} onSelect={selectDate} />
      </Card>
    </Sheet>
  );
}
