import { addSeasons, MAX_PROGRAM_NAME_LENGTH, type Program } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_LARGE_TITLE_LENGTH } from '../../constants/typography';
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
  const isLongName = program.name.length > MAX_LARGE_TITLE_LENGTH;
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
          variant={isLongName ? 'heading' : 'title'}
          multiline
          numberOfLines={isLongName ? 2 : 1}
          submitBehavior="blurAndSubmit"
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_PROGRAM_NAME_LENGTH}
          value={program.name}
          onChangeText={(name) => onChange({ ...program, name: name.replaceAll('\n', ' ') })}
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
