import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { TRACE_PATH } from './BladeTrace';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

/** Points on `TRACE_PATH`. */
const TRACE_POINTS = [
  { x: 85, y: 250 },
  { x: 303, y: 92 },
  { x: 352, y: 168 },
];

function Illustration({ icon }: { icon: IconName | undefined }): ReactNode {
  const palette = usePalette();
  const size = Math.min(useWindowDimensions().height * 0.22, 184);
  return (
    <View aria-hidden>
      <Svg width={size * 1.25} height={size} viewBox="0 0 250 200">
        <Circle cx={125} cy={100} r={100} fill={palette.accentTint} />
        <G transform="translate(10 26) scale(0.55)" fill="none" stroke={palette.accent} strokeLinecap="round">
          <Path d={TRACE_PATH} strokeWidth={3} opacity={0.3} transform="translate(10 12)" />
          <Path d={TRACE_PATH} strokeWidth={6} />
          {TRACE_POINTS.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={13} strokeWidth={6} fill={palette.accentTint} />
          ))}
        </G>
      </Svg>
      {icon && (
        <View className="absolute left-3 top-1 size-14 items-center justify-center rounded-2xl border border-border bg-card">
          <Icon name={icon} color="accent" size={28} />
        </View>
      )}
    </View>
  );
}

export interface EmptyViewProps {
  title: string;
  message: string;
  icon?: IconName;
  action?: ButtonProps;
}

/** Fills a screen or list that has nothing to show: empty, failed, offline or no longer accessible. */
export function EmptyView({ title, message, icon, action }: EmptyViewProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-6">
      <Illustration icon={icon} />
      <View className="gap-2">
        <AppText role="heading" variant="figure" className="text-center">
          {title}
        </AppText>
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} className="min-w-56" />}
    </View>
  );
}
