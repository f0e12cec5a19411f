import { suggestDrillCodes } from '@edgemark/domain';
import { type ReactNode, useMemo } from 'react';

import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentSeason, useSeasonStatistics } from '../../hooks/useSeason';
import { formatCode } from '../../lib/format/skating';
import { selectDrills, selectPrograms } from '../../store/logs/logSelectors';
import { Chip, ChipGroup, Section } from '../ui';

interface DrillSuggestionsProps {
  skaterId: string;
  selectedCode: string | undefined;
  onSelect: (code: string) => void;
}

export function DrillSuggestions({ skaterId, selectedCode, onSelect }: DrillSuggestionsProps): ReactNode {
  const drills = useAppSelector((state) => selectDrills(state, skaterId));
  const programs = useAppSelector((state) => selectPrograms(state, skaterId));
  const { mostFailed } = useSeasonStatistics(skaterId, useCurrentSeason());
  const { failing, recent, planned } = useMemo(
    () => suggestDrillCodes(drills, programs, mostFailed),
    [drills, programs, mostFailed],
  );

  const groups = [
    { title: 'Fails most often', codes: failing },
    { title: 'Recent drills', codes: recent },
    { title: 'In programs', codes: planned },
  ];
  return groups
    .filter(({ codes }) => codes.length > 0)
    .map(({ title, codes }) => (
      <Section key={title} title={title}>
        <ChipGroup>
          {codes.map((code) => (
            <Chip
              key={code}
              label={formatCode(code)}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          ))}
        </ChipGroup>
      </Section>
    ));
}
