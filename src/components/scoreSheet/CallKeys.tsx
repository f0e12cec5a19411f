import type { CodeOption, ElementOptions } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Key, KeyGrid, KeyGridLabel } from './Keypad';

/** The calls that get a key. The rarer ones are offered by `MoreCalls`. */
const CALL_NAMES: Record<string, string> = {
  q: 'a quarter short',
  '<': 'under-rotated',
  '<<': 'downgraded',
  '!': 'unclear edge',
  e: 'wrong edge',
  V: 'missed requirement',
};

export function CallKeys({
  options,
  onChangeCode,
}: {
  options: ElementOptions;
  onChangeCode: (code: string) => void;
}): ReactNode {
  function renderKey({ label, isSelected, nextCode }: CodeOption, accessibilityLabel: string): ReactNode {
    return (
      <Key
        key={accessibilityLabel}
        role="checkbox"
        label={label}
        accessibilityLabel={accessibilityLabel}
        isSelected={isSelected}
        onPress={() => onChangeCode(nextCode)}
      />
    );
  }

  const rows = options.parts.map(({ baseCode, levels, calls }) => ({
    label: levels.length > 0 && options.parts.length === 1 ? 'Level' : baseCode,
    keys: [
      ...levels.map((level) => renderKey(level, `${baseCode} level ${level.label}`)),
      ...calls
        .filter(({ label }) => label in CALL_NAMES)
        .map((call) => renderKey(call, `${baseCode} ${CALL_NAMES[call.label]}`)),
    ],
  }));
  rows.push({
    label: 'Key points',
    keys: options.keyPoints.map((keyPoint, index) =>
      renderKey(keyPoint, `Key point ${index + 1}: ${keyPoint.label}`),
    ),
  });

  return (
    <View>
      {rows.map(
        ({ label, keys }, index) =>
          keys.length > 0 && (
            <KeyGrid key={index} leading={<KeyGridLabel text={label} />}>
              {keys}
            </KeyGrid>
          ),
      )}
    </View>
  );
}
