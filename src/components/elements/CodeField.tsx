import {
  findDiscipline,
  parseElementCode,
  type ParseOptions,
  splitElementList,
  suggestElements,
} from '@edgemark/domain';
import { clsx } from 'clsx';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getCodeError } from '../../lib/format/codeErrors';
import { formatCode } from '../../lib/format/skating';
import {
  AppText,
  Badge,
  BaseInput,
  Divider,
  FieldMessage,
  Icon,
  Touchable,
  VERBATIM_INPUT_PROPS,
} from '../ui';
import { PlannedElementSummary } from './PlannedElementSummary';

const MAX_SUGGESTION_COUNT = 5;

export interface CodeFieldProps {
  label: string;
  options: ParseOptions;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the text on Enter or a pasted line break, or a suggestion's code when it is tapped. */
  onSubmit: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

/** The typed text is never rewritten, which would duplicate letters on Android; its code is shown beside it. */
export function CodeField({
  label,
  options,
  text,
  onChangeText,
  onSubmit,
  onFocusChange,
  children,
}: PropsWithChildren<CodeFieldProps>): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [typedText, setTypedText] = useState('');

  const parsed = parseElementCode(text, options);
  // A code that was chosen instead of typed needs no completion.
  const isChosen = parsed.status === 'valid' && (wasSubmitted || text !== typedText);
  const suggestions = isChosen ? [] : suggestElements(text, options, MAX_SUGGESTION_COUNT);
  const itemCount = splitElementList(text).length;
  // Text that has suggestions may be unfinished, so it is called unknown only after a submit.
  const isFinal =
    wasSubmitted || parsed.status === 'ambiguous' || (itemCount === 1 && suggestions.length === 0);
  const errorMessage = itemCount > 0 && isFinal ? getCodeError(text, options) : undefined;
  const validBorderClass = isFocused ? 'border-accent' : 'border-border';

  function submitText(submittedText: string): void {
    setWasSubmitted(true);
    onSubmit(submittedText);
  }

  function changeText(nextText: string): void {
    if (nextText.includes('\n')) return submitText(nextText);
    setWasSubmitted(false);
    setTypedText(nextText);
    onChangeText(nextText);
  }

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      className={clsx('rounded-3xl border-2 bg-card px-4', errorMessage ? 'border-danger' : validBorderClass)}
    >
      <View className="flex-row items-center gap-2 py-1">
        {/* A single-line input would replace the line breaks of a pasted list with spaces. */}
        <BaseInput
          {...VERBATIM_INPUT_PROPS}
          label={label}
          placeholder={label}
          variant="heading"
          multiline
          numberOfLines={1}
          submitBehavior="submit"
          returnKeyType="done"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => submitText(text)}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
        />
        <View className="max-w-[50%]">
          {parsed.status === 'valid' ? (
            <Badge tone="success" icon="checkmark" label={formatCode(parsed.code)} />
          ) : (
            <AppText variant="caption" maxFontSizeMultiplier={1}>
              Code or name
            </AppText>
          )}
        </View>
      </View>
      {errorMessage ? (
        <View className="pb-3">
          <FieldMessage message={errorMessage} />
        </View>
      ) : null}
      {suggestions.map((code) => (
        <View key={code}>
          <Divider />
          <Touchable
            aria-label={`Use ${code}`}
            onPress={() => submitText(code)}
            className="flex-row items-center gap-3"
          >
            <View className="flex-1">
              <PlannedElementSummary
                element={{ code, isSecondHalf: false }}
                scope={{
                  season: options.season,
                  discipline: options.discipline ?? findDiscipline(code, options) ?? 'singles',
                }}
              />
            </View>
            <Icon name="add-circle" color="accent" size={26} />
          </Touchable>
        </View>
      ))}
      {children}
    </View>
  );
}
