import {
  FIRST_COMPETITION_DATE,
  isEventNameMissing,
  MAX_EVENT_NAME_LENGTH,
  type ScoreDraft,
} from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { formatNamedDate } from '../../lib/format/dates';
import { DateSheet, ListRow, RowCard, TextField, TintedIcon } from '../ui';

interface EventFieldsProps {
  draft: ScoreDraft;
  showsErrors: boolean;
  onChange: (changes: Partial<ScoreDraft>) => void;
}

/** A competition's name, and the date of any score that does not take it from a run-through. */
export function EventFields({ draft, showsErrors, onChange }: EventFieldsProps): ReactNode {
  const { kind, eventName = '', date, runThroughId } = draft;
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const isCompetition = kind === 'competition';

  return (
    <>
      {isCompetition && (
        <TextField
          label="Event name"
          autoCapitalize="words"
          maxLength={MAX_EVENT_NAME_LENGTH}
          value={eventName}
          onChangeText={(text) => onChange({ eventName: text })}
          errorMessage={showsErrors && isEventNameMissing(draft) ? 'Type the name of the event.' : undefined}
        />
      )}
      {!runThroughId && (
        <RowCard>
          <ListRow
            title={formatNamedDate(date)}
            subtitle="Date skated"
            accessibilityLabel={`Date: ${formatNamedDate(date)}`}
            leading={<TintedIcon name="calendar" />}
            onPress={() => setIsDateSheetOpen(true)}
          />
        </RowCard>
      )}
      {isDateSheetOpen && (
        <DateSheet
          date={date}
          minDate={FIRST_COMPETITION_DATE}
          onChange={(nextDate) => onChange({ date: nextDate })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
}
