import { isSeasonBest, type Score, toLocalDate } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCORE_KIND_LABELS, SEGMENT_LABELS } from '../../constants/labels';
import { useAppSelector } from '../../hooks/storeHooks';
import { formatRelativeDate } from '../../lib/format/dates';
import { formatPoints } from '../../lib/format/numbers';
import { getCategoryName } from '../../lib/format/scoreText';
import { formatCoachName, joinDetails } from '../../lib/format/skating';
import { selectScores } from '../../store/logs/logSelectors';
import { AppText, Avatar, Badge, BrandCard, Card, StatRow } from '../ui';

export function ScoreSummary({ score }: { score: Score }): ReactNode {
  const isBest = useAppSelector((state) => isSeasonBest(score, selectScores(state, score.skaterId)));
  const coachName = formatCoachName(score.coachName);
  const editedLabel =
    score.editedAt !== undefined && `Edited ${formatRelativeDate(toLocalDate(score.editedAt), 'inline')}`;

  return (
    <>
      <BrandCard
        header={
          <>
            <AppText variant="hero" color="onBrand" aria-label={`Total ${formatPoints(score.total)}`}>
              {formatPoints(score.total)}
            </AppText>
            {isBest && (
              <Badge
                icon={score.kind === 'competition' ? 'trophy' : 'ribbon'}
                label={`${SCORE_KIND_LABELS[score.kind]} best`}
              />
            )}
          </>
        }
      >
        <StatRow
          stats={[
            { label: 'Elements', value: formatPoints(score.tes) },
            { label: 'Components', value: formatPoints(score.pcs) },
            {
              label: 'Deductions',
              value: score.deductionTotal === 0 ? 'None' : formatPoints(-score.deductionTotal),
            },
          ]}
        />
      </BrandCard>
      <Card className="flex-row">
        <Avatar displayName={coachName} username={score.coachId ?? ''} />
        <View className="flex-1">
          <AppText weight="bold">{coachName}</AppText>
          <AppText variant="caption">
            {joinDetails([getCategoryName(score.category), SEGMENT_LABELS[score.segment], editedLabel])}
          </AppText>
          {score.note ? <AppText className="pt-1">{score.note}</AppText> : null}
        </View>
      </Card>
    </>
  );
}
