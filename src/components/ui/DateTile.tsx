import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../lib/format/dates';
import { AppText } from './AppText';

export function DateTile({
  date,
  isCompetition = false,
}: {
  date: string;
  isCompetition?: boolean;
}): ReactNode {
  return (
    <View aria-hidden className="w-11 items-center overflow-hidden rounded-xl bg-fill">
      <View
        className={clsx('w-full items-center py-0.5', isCompetition ? 'bg-competitionSolid' : 'bg-accent')}
      >
        <AppText
          variant="tiny"
          weight="bold"
          color={isCompetition ? 'onSolid' : 'onAccent'}
          className="uppercase"
        >
          {formatDate(date, 'MMM')}
        </AppText>
      </View>
      <AppText variant="heading" weight="extrabold" maxFontSizeMultiplier={1.3} className="py-0.5">
        {formatDate(date, 'd')}
      </AppText>
    </View>
  );
}
