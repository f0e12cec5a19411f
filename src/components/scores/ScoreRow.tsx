import type { Score, ScoreMetric } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { SCORE_KIND_LABELS, SEGMENT_LABELS } from '../../constants/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDate } from '../../lib/format/dates';
import { formatPoints } from '../../lib/format/numbers';
import { formatCoachName, getScoreTitle, joinDetails } from '../../lib/format/skating';
import { AppText, DateTile, ListRow } from '../ui';

export function ScoreRow({ score, metric = 'total' }: { score: Score; metric?: ScoreMetric }): ReactNode {
  const { id, skaterId, kind, date, coachName } = score;
  const navigation = useAppNavigation();
  const points = formatPoints(score[metric]);

  return (
    <ListRow
      title={getScoreTitle(score)}
      subtitle={joinDetails([
        SEGMENT_LABELS[score.segment],
        kind === 'practice' ? formatCoachName(coachName) : SCORE_KIND_LABELS[kind],
      ])}
      accessibilityLabel={joinDetails([`Score ${points}`, getScoreTitle(score), formatDate(date)])}
      leading={<DateTile date={date} isCompetition={kind === 'competition'} />}
      trailing={
        <AppText variant="heading" isNumeric>
          {points}
        </AppText>
      }
      onPress={() => navigation.navigate('ScoreDetail', { skaterId, id })}
    />
  );
}
