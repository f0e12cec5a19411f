import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui';

interface PointsRowProps {
  label: string;
  detail?: string;
  points?: string;
  isEmphasized?: boolean;
}

export function PointsRow({
  label,
  detail,
  points,
  isEmphasized = false,
  children,
}: PropsWithChildren<PointsRowProps>): ReactNode {
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-3 py-2"
    >
      <AppText weight={isEmphasized ? 'bold' : 'regular'} className="max-w-full grow">
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" isNumeric className="max-w-full">
          {detail}
        </AppText>
      ) : null}
      {points ? (
        <AppText weight="bold" isNumeric className="min-w-11 text-right">
          {points}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
