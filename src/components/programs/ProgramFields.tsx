import { addSeasons, MAX_PROGRAM_NAME_LENGTH, type Program } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentSeason } from '../../hooks/useSeason';
import { TableSeasonNotice } from '../elements/TableSeasonNotice';
import { BaseInput, FieldMessage, Select } from '../ui';
import { SegmentSelects } from './SegmentSelects';

interface ProgramFieldsProps {
  program: Program;
  nameError: string | undefined;
  onChange: (program: Program) => void;
}

export function ProgramFields({ program, nameError, onChange }: ProgramFieldsProps): ReactNode {
  const currentSeason = useCurrentSeason();
  const seasons = [
    ...new Set([program.season, ...[-1, 0, 1].map((offset) => addSeasons(currentSeason, offset))]),
  ].sort();

  return (
    <View className="gap-1 pb-2">
      <View className="flex-row px-1">
        <BaseInput
          label="Program name"
          placeholder="Program name"
          variant="title"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_PROGRAM_NAME_LENGTH}
          value={program.name}
          onChangeText={(name) => onChange({ ...program, name })}
        />
      </View>
      <FieldMessage message={nameError} />
      <View className="flex-row flex-wrap gap-x-1.5">
        <SegmentSelects draft={program} onChange={onChange} />
        <Select
          title="Season"
          options={seasons.map((value) => ({ value, label: value }))}
          value={program.season}
          onChange={(season) => onChange({ ...program, season })}
        />
      </View>
      <TableSeasonNotice season={program.season} />
    </View>
  );
}
