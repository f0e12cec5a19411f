import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { SeasonSelection } from '../../hooks/useSeason';
import { SegmentedControl } from '../ui';
import { SeasonElements } from './SeasonElements';
import { SeasonScores } from './SeasonScores';
import { SeasonSelect } from './SeasonSelect';

const SECTIONS = ['Scores', 'Elements'] as const;

interface SeasonViewProps {
  skaterId: string;
  selection: SeasonSelection;
  /** For a screen whose header has no room for the season picker. */
  hasInlineSelect?: boolean;
  onRefresh: () => Promise<void>;
}

export function SeasonView({
  skaterId,
  selection,
  hasInlineSelect = false,
  onRefresh,
}: SeasonViewProps): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Scores');
  const Content = section === 'Scores' ? SeasonScores : SeasonElements;

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2 px-4 pb-2">
        <View className="max-w-full grow">
          <SegmentedControl labels={SECTIONS} selectedLabel={section} onChange={setSection} />
        </View>
        {hasInlineSelect && <SeasonSelect {...selection} />}
      </View>
      <Content key={selection.season} skaterId={skaterId} season={selection.season} onRefresh={onRefresh} />
    </>
  );
}
