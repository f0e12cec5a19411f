import { findBestScore, type Score, type ScoreKind, type ScoreMetric } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCORE_KIND_LABELS } from '../../constants/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatPoints } from '../../lib/format/numbers';
import { AppText, TintedIcon, Touchable } from '../ui';

export function BestScoreTile({
  scores,
  kind,
  metric,
}: {
  scores: Score[];
  kind: ScoreKind;
  metric: ScoreMetric;
}): ReactNode {
  const navigation = useAppNavigation();
  const best = findBestScore(scores, kind, metric);
  const label = `${SCORE_KIND_LABELS[kind]} best`;
  const value = best ? formatPoints(best[metric]) : 'None yet';

  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      disabled={!best}
      onPress={() => best && navigation.navigate('ScoreDetail', { skaterId: best.skaterId, id: best.id })}
      className="flex-1 flex-row flex-wrap items-center gap-2 rounded-3xl border border-border bg-card p-3"
    >
      {kind === 'competition' ? (
        <TintedIcon name="trophy" tone="competition" />
      ) : (
        <TintedIcon name="ribbon" />
      )}
      <View className="min-w-[100px] flex-1">
        <AppText variant="heading" color={best ? 'text' : 'muted'} isNumeric>
          {value}
        </AppText>
        <AppText variant="small" weight="regular" color="muted" maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
