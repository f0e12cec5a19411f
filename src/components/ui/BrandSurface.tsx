import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND_GRADIENT } from '../../constants/colors';
import { AppText } from './AppText';
import { BladeTrace } from './BladeTrace';

/** The gradient and motif behind the header of a card or sheet. */
export function BrandSurface({ className, children }: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <View className={clsx('overflow-hidden', className)}>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.6 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-2 -top-1 opacity-20">
        <BladeTrace width={195} height={160} />
      </View>
      {children}
    </View>
  );
}

interface BrandHeadingProps {
  overline?: string;
  title: string;
  subtitle?: string;
}

export function BrandHeading({ overline, title, subtitle }: BrandHeadingProps): ReactNode {
  return (
    <View className="flex-1 gap-0.5">
      {overline ? (
        <AppText variant="overline" color="onBrand">
          {overline}
        </AppText>
      ) : null}
      <AppText role="heading" variant="figure" color="onBrand">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="onBrand">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

export function BrandCard({ header, children }: PropsWithChildren<{ header: ReactNode }>): ReactNode {
  return (
    <BrandSurface className="rounded-3xl p-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-3.5">{header}</View>
      <View className="gap-3 rounded-[22px] bg-card p-4">{children}</View>
    </BrandSurface>
  );
}
