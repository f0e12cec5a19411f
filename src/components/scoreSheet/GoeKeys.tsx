import type { ReactNode } from 'react';

import { formatSigned } from '../../lib/format/numbers';
import { AppText } from '../ui';
import { Key, KeyGrid } from './Keypad';

const NONZERO_GRADES = [1, 2, 3, 4, 5, -1, -2, -3, -4, -5];

export function GoeKeys({
  grade,
  onSelect,
}: {
  grade: number | undefined;
  onSelect: (grade: number) => void;
}): ReactNode {
  return (
    <>
      <AppText variant="overline" className="-mb-1">
        Grade of execution
      </AppText>
      <KeyGrid
        leading={
          <Key label="0" accessibilityLabel="GOE 0" isSelected={grade === 0} onPress={() => onSelect(0)} />
        }
      >
        {NONZERO_GRADES.map((value) => (
          <Key
            key={value}
            label={formatSigned(value)}
            accessibilityLabel={`GOE ${formatSigned(value)}`}
            tone={value > 0 ? 'success' : 'danger'}
            isSelected={grade === value}
            onPress={() => onSelect(value)}
          />
        ))}
      </KeyGrid>
    </>
  );
}
