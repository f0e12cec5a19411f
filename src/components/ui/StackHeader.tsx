import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { CircleButton } from './CircleButton';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TITLE_CLASSES = 'min-h-12 flex-1 items-center justify-center';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button that changes what the subtitle shows. */
  subtitleAction?: { label: string; onPress: () => void };
}

export function StackHeader({
  title,
  subtitle,
  subtitleAction,
  children,
}: PropsWithChildren<StackHeaderProps>): ReactNode {
  const navigation = useNavigation();
  const titles = (
    <>
      <AppText role="heading" variant="label" maxFontSizeMultiplier={1.4} className="max-w-full text-center">
        {title}
      </AppText>
      {subtitle ? (
        <View className="max-w-full flex-row items-center gap-1">
          <AppText variant="caption" maxFontSizeMultiplier={1.4} className="shrink text-center">
            {subtitle}
          </AppText>
          {subtitleAction && <Icon name="caret-down" size={11} />}
        </View>
      ) : null}
    </>
  );

  return (
    <View className="flex-row items-center gap-1 px-2 py-2">
      <CircleButton label="Back" icon="chevron-back" color="text" onPress={navigation.goBack} />
      {subtitleAction ? (
        <Touchable
          aria-label={`${subtitleAction.label}: ${subtitle}`}
          onPress={subtitleAction.onPress}
          className={TITLE_CLASSES}
        >
          {titles}
        </Touchable>
      ) : (
        <View className={TITLE_CLASSES}>{titles}</View>
      )}
      <View className="min-w-12 items-end">{children}</View>
    </View>
  );
}
