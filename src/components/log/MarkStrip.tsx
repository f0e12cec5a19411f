import type { ElementMark } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCleanCount } from '../../lib/format/skating';
import { ResultIcon } from './ResultIcon';

export function MarkStrip({ marks }: { marks: ElementMark[] }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={formatCleanCount(marks)}
      className="shrink flex-row flex-wrap gap-[3px]"
    >
      {marks.map(({ programElementId, result }) => (
        <ResultIcon key={programElementId} result={result} size={marks.length > 8 ? 17 : 20} />
      ))}
    </View>
  );
}
