import { computeElement, computePlannedBaseValue, type Program } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_LARGE_TITLE_LENGTH } from '../../constants/typography';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentSeason } from '../../hooks/useSeason';
import { formatRelativeDate } from '../../lib/format/dates';
import { formatElementValue } from '../../lib/format/numbers';
import { formatCode, formatSegment, joinDetails } from '../../lib/format/skating';
import { selectRunThroughs } from '../../store/logs/logSelectors';
import { MarkStrip } from '../log/MarkStrip';
import { SyncBadge, useSyncLabel } from '../sync/SyncBadge';
import { AppText, BrandCard, Button, Card, Icon, Touchable } from '../ui';

interface ProgramCardProps {
  program: Program;
  isFeatured: boolean;
  openLabel: 'Edit' | 'View';
  onOpen: () => void;
  actionLabel: string;
  onAction: () => void;
}

export function ProgramCard({
  program,
  isFeatured,
  openLabel,
  onOpen,
  actionLabel,
  onAction,
}: ProgramCardProps): ReactNode {
  const lastRunThrough = useAppSelector((state) =>
    selectRunThroughs(state, program.skaterId).find(({ programId }) => programId === program.id),
  );
  const syncLabel = useSyncLabel('programs', program);
  const isOtherSeason = useCurrentSeason() !== program.season;
  const textColor = isFeatured ? 'onBrand' : undefined;

  const header = (
    <Touchable
      aria-label={`${openLabel} ${program.name}`}
      onPress={onOpen}
      className="min-h-12 w-full flex-row items-center gap-3"
    >
      <View className="flex-1">
        <AppText variant="overline" color={textColor}>
          {joinDetails([formatSegment(program), isOtherSeason && program.season])}
        </AppText>
        <AppText
          variant={program.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'figure'}
          color={textColor}
        >
          {program.name}{' '}
          <Icon name={openLabel === 'Edit' ? 'pencil' : 'chevron-forward'} size={15} color={textColor} />
        </AppText>
      </View>
      <View className="items-end">
        <AppText variant="figure" color={textColor} isNumeric>
          {formatElementValue(computePlannedBaseValue(program.elements, program))}
        </AppText>
        <AppText variant="caption" color={textColor} maxFontSizeMultiplier={1.3}>
          base value
        </AppText>
      </View>
    </Touchable>
  );

  const body = (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        {program.elements.map((element) => {
          const { noValueReason } = computeElement(element, program);
          return (
            <View key={element.id} className="max-w-full rounded-[10px] bg-fill px-2.5 py-1.5">
              <AppText variant="caption" weight="bold" color="text">
                {formatCode(element.code)}
                {noValueReason ? <AppText variant="caption">{` no value · ${noValueReason}`}</AppText> : null}
              </AppText>
            </View>
          );
        })}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="caption">
          {lastRunThrough
            ? `Last run: ${formatRelativeDate(lastRunThrough.date, 'inline')}`
            : 'No run-throughs yet'}
        </AppText>
        {lastRunThrough && <MarkStrip marks={lastRunThrough.marks} />}
        <SyncBadge label={syncLabel} />
      </View>
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${program.name}`}
        variant={isFeatured ? 'primary' : 'secondary'}
        onPress={onAction}
      />
    </>
  );

  return isFeatured ? (
    <BrandCard header={header}>{body}</BrandCard>
  ) : (
    <Card>
      {header}
      {body}
    </Card>
  );
}
