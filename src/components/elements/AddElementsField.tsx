import { MAX_ELEMENT_COUNT, parseElementList, splitElementList } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../lib/format/numbers';
import { Button, Notice } from '../ui';
import { CodeField, type CodeFieldProps } from './CodeField';

interface AddElementsFieldProps extends Omit<CodeFieldProps, 'label' | 'onSubmit'> {
  elementCount: number;
  onAdd: (codes: string[]) => void;
}

/** Adds one typed element or a pasted list, and leaves in the field whatever it could not add. */
export function AddElementsField({ elementCount, onAdd, ...fieldProps }: AddElementsFieldProps): ReactNode {
  const { text, options, onChangeText } = fieldProps;
  const remainingCount = MAX_ELEMENT_COUNT - elementCount;
  const listedCount =
    splitElementList(text).length > 1 ? parseElementList(text, options, remainingCount).codes.length : 0;

  function addElements(submittedText: string): void {
    const { codes, remainingItems } = parseElementList(submittedText, options, remainingCount);
    if (codes.length > 0) onAdd(codes);
    onChangeText(remainingItems.join(', '));
  }

  return (
    <View className="gap-3">
      {remainingCount === 0 && (
        <Notice
          tone="accent"
          icon="information-circle"
          message={`A program holds up to ${MAX_ELEMENT_COUNT} elements.`}
        />
      )}
      {(remainingCount > 0 || text !== '') && (
        <CodeField {...fieldProps} label="Add element" onSubmit={addElements}>
          {listedCount > 0 && (
            <Button
              label={`Add ${formatCount(listedCount, 'element')}`}
              variant="secondary"
              size="regular"
              icon="add"
              className="mb-4"
              onPress={() => addElements(text)}
            />
          )}
        </CodeField>
      )}
    </View>
  );
}
