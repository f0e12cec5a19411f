import { type ReactNode, useState } from 'react';

import { TextField } from './TextField';

interface NoteFieldProps {
  label: string;
  placeholder: string;
  initialText: string | undefined;
  maxLength: number;
  onChangeText: (text: string) => void;
}

/** Holds its own text, because a value passed into a sheet arrives one render late and moves the caret. */
export function NoteField({ initialText = '', onChangeText, ...fieldProps }: NoteFieldProps): ReactNode {
  const [text, setText] = useState(initialText);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <TextField
      {...fieldProps}
      multiline
      textAlignVertical="top"
      value={text}
      onChangeText={changeText}
      hint={`${text.length}/${fieldProps.maxLength}`}
    />
  );
}
