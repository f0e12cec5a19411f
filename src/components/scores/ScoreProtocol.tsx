import type { Score, ScoreElement } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DEDUCTION_LABELS } from '../../constants/labels';
import { formatPoints } from '../../lib/format/numbers';
import { formatFactors, formatProtocolCode } from '../../lib/format/scoreText';
import { ElementTitle } from '../elements/ElementTitle';
import { ElementValue } from '../elements/ElementValue';
import { AppText, CardTitle, RowCard, TextColumn } from '../ui';
import { GoeBadge } from './GoeBadge';
import { PointsRow } from './PointsRow';

function ProtocolRow({ element }: { element: ScoreElement }): ReactNode {
  const { baseValue, bonus, noValueReason } = element;
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-2 py-2"
    >
      <TextColumn>
        <View className="flex-row">
          <ElementTitle
            code={formatProtocolCode(element)}
            caption={noValueReason ?? (bonus ? `Bonus ${formatPoints(bonus)}` : undefined)}
          />
        </View>
      </TextColumn>
      {baseValue !== null && (
        <>
          <AppText color="muted" isNumeric>
            {formatPoints(baseValue)}
          </AppText>
          <View className="min-w-14 items-center">
            <GoeBadge element={element} />
          </View>
        </>
      )}
      <ElementValue result={element} />
    </View>
  );
}

export function ScoreProtocol({ score }: { score: Score }): ReactNode {
  return (
    <>
      <RowCard>
        <CardTitle title="Elements">
          <AppText variant="caption" maxFontSizeMultiplier={1.2}>
            Base
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.2} className="min-w-14 text-center">
            GOE
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.2} className="min-w-11 text-right">
            Score
          </AppText>
        </CardTitle>
        {score.elements.map((element, index) => (
          <ProtocolRow key={index} element={element} />
        ))}
      </RowCard>
      <RowCard>
        <CardTitle title="Components" />
        {score.components.map((component) => (
          <PointsRow
            key={component.name}
            label={component.name}
            detail={formatFactors(component, score.generalFactor)}
            points={formatPoints(component.value)}
          />
        ))}
      </RowCard>
      {score.deductions.length > 0 && (
        <RowCard>
          <CardTitle title="Deductions" />
          {score.deductions.map(({ reason, points }, index) => (
            <PointsRow key={index} label={DEDUCTION_LABELS[reason]} points={formatPoints(-points)} />
          ))}
        </RowCard>
      )}
    </>
  );
}
