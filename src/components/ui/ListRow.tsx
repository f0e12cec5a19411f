import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';
import { TextColumn } from './TextColumn';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Wraps below the title when both do not fit. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  accessibilityLabel = title,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <TextColumn>
          <AppText weight="semibold" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </TextColumn>
        {trailing}
      </View>
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={subtitle}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
