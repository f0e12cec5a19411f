import { isNationalCode, parseElementCode, type ParseOptions, splitElementList } from '@edgemark/domain';
import type { ReactNode } from 'react';

import { Button } from '../ui';

interface NationalCodeButtonProps {
  text: string;
  options: ParseOptions;
  onAccept: (code: string, remainingItems: string[]) => void;
}

/** Offers to keep the first item of `text` as typed, if the table does not know it. */
export function NationalCodeButton({ text, options, onAccept }: NationalCodeButtonProps): ReactNode {
  const [code = '', ...remainingItems] = splitElementList(text);
  if (!isNationalCode(code) || parseElementCode(code, options).status !== 'unknown') return null;
  return (
    <Button
      label={`Use ${code} as a national code`}
      variant="secondary"
      size="regular"
      onPress={() => onAccept(code, remainingItems)}
    />
  );
}
