import { collapseWhitespace, parseElementCode, type ParseOptions } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { CodeField } from './CodeField';
import { NationalCodeButton } from './NationalCodeButton';

interface ReplaceElementFieldProps {
  options: ParseOptions;
  allowsNationalCodes?: boolean;
  onReplace: (code: string) => void;
}

export function ReplaceElementField({
  options,
  allowsNationalCodes = false,
  onReplace,
}: ReplaceElementFieldProps): ReactNode {
  const [text, setText] = useState('');

  function replaceElement(submittedText: string): void {
    const parsed = parseElementCode(submittedText, options);
    setText(collapseWhitespace(submittedText));
    if (parsed.status === 'valid') onReplace(parsed.code);
  }

  return (
    <>
      <CodeField
        label="Change to"
        options={options}
        text={text}
        onChangeText={setText}
        onSubmit={replaceElement}
      />
      {allowsNationalCodes && <NationalCodeButton text={text} options={options} onAccept={onReplace} />}
    </>
  );
}
