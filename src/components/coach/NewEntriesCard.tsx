import { computeSeasonStatistics, countMarks, getCleanRate, getToday, isNewEntry } from '@edgemark/domain';
import { type ReactNode, useMemo } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { formatCount, formatPercent } from '../../lib/format/numbers';
import { formatCode, formatFailures } from '../../lib/format/skating';
import type { LastVisit } from '../../store/coach/coachSelectors';
import { selectDrills, selectRunThroughs } from '../../store/logs/logSelectors';
import { AppText, BrandCard, BrandHeading, Divider, ListRow, RowCard, StatRow, TintedIcon } from '../ui';

export function NewEntriesCard({
  skaterId,
  lastVisit: { seenUntil, isFirstVisit },
}: {
  skaterId: string;
  lastVisit: LastVisit;
}): ReactNode {
  const runThroughs = useAppSelector((state) => selectRunThroughs(state, skaterId));
  const drills = useAppSelector((state) => selectDrills(state, skaterId));
  const newRunThroughs = useMemo(
    () => runThroughs.filter((runThrough) => isNewEntry(runThrough, seenUntil)),
    [runThroughs, seenUntil],
  );
  const [mostFailed] = useMemo(
    () => computeSeasonStatistics(newRunThroughs, getToday()).mostFailed,
    [newRunThroughs],
  );
  const newDrillCount = drills.filter((drill) => isNewEntry(drill, seenUntil)).length;
  const entryCount = newRunThroughs.length + newDrillCount;
  const period = isFirstVisit ? 'In the last 7 days' : 'Since your last visit';

  if (entryCount === 0) {
    return (
      <RowCard>
        <ListRow
          title="Nothing new"
          subtitle={period}
          leading={<TintedIcon name="checkmark-done" tone="success" />}
        />
      </RowCard>
    );
  }

  return (
    <BrandCard
      header={<BrandHeading overline={period} title={formatCount(entryCount, 'new entry', 'new entries')} />}
    >
      <StatRow
        stats={[
          { label: 'Run-throughs', value: String(newRunThroughs.length) },
          {
            label: 'Clean',
            value: formatPercent(getCleanRate(countMarks(newRunThroughs.flatMap(({ marks }) => marks)))),
          },
          { label: 'Drills', value: String(newDrillCount) },
        ]}
      />
      {mostFailed && (
        <>
          <Divider />
          <AppText color="muted">
            Failed most: <AppText weight="bold">{formatCode(mostFailed.key)}</AppText>
            {` (${formatFailures(mostFailed.counts)})`}
          </AppText>
        </>
      )}
    </BrandCard>
  );
}
