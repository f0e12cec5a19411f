import { COMPONENT_STEP, SCORE_RANGES } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { formatPoints } from '../../lib/format/numbers';
import { AppText } from '../ui';
import { Key, KeyGrid, KeyGridLabel } from './Keypad';

const { min: MIN_MARK, max: MAX_MARK } = SCORE_RANGES.mark;
const WHOLE_MARKS = Array.from({ length: MAX_MARK }, (_, index) => index + 1);
const FRACTIONS = Array.from({ length: 1 / COMPONENT_STEP }, (_, index) => index * COMPONENT_STEP);

interface ComponentKeysProps {
  name: string;
  mark: number | undefined;
  /** `isFinal` is false after the first of the two taps. */
  onSelect: (mark: number, isFinal: boolean) => void;
}

/** Picks a mark in two taps: the whole number, then the quarter. */
export function ComponentKeys({ name, mark, onSelect }: ComponentKeysProps): ReactNode {
  const wholeMark = mark === undefined ? undefined : Math.floor(mark);

  function renderWholeKey(value: number): ReactNode {
    return (
      <Key
        key={value}
        label={String(value)}
        accessibilityLabel={`${name} ${value}`}
        isSelected={value === wholeMark}
        onPress={() => onSelect(Math.max(value, MIN_MARK), value === MAX_MARK)}
      />
    );
  }

  return (
    <>
      <KeyGrid leading={renderWholeKey(0)}>{WHOLE_MARKS.map(renderWholeKey)}</KeyGrid>
      {wholeMark === undefined ? (
        <AppText variant="caption" className="py-[17px] text-center">
          Pick the whole number, then the quarter.
        </AppText>
      ) : (
        <KeyGrid leading={<KeyGridLabel text="Mark" />}>
          {FRACTIONS.map((fraction) => wholeMark + fraction)
            .filter((value) => value >= MIN_MARK && value <= MAX_MARK)
            .map((value) => (
              <Key
                key={value}
                label={formatPoints(value)}
                accessibilityLabel={`${name} ${formatPoints(value)}`}
                isSelected={value === mark}
                onPress={() => onSelect(value, true)}
              />
            ))}
        </KeyGrid>
      )}
    </>
  );
}
