import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './Notice';

interface TotalFooterProps {
  caption: string;
  total: string;
  errorMessage?: string;
  action: ButtonProps;
}

/** A form's running total beside its Save button. */
export function TotalFooter({ caption, total, errorMessage, action }: TotalFooterProps): ReactNode {
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <View className="flex-row items-center gap-3">
        <View accessible aria-label={`${caption}: ${total}`} className="flex-1">
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {caption}
          </AppText>
          <AppText variant="figure" isNumeric>
            {total}
          </AppText>
        </View>
        <Button {...action} className="min-w-[40%] max-w-[50%]" />
      </View>
    </>
  );
}
