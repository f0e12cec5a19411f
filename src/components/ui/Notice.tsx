import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINT_CLASSES, type Tone } from '../../constants/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone, icon, action }: NoticeProps): ReactNode {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-2xl px-3',
        TINT_CLASSES[tone],
      )}
    >
      <Icon name={icon} color={tone} size={18} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        weight="semibold"
        color={tone}
        className="min-w-36 flex-1 py-2"
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          className="min-h-12 min-w-12 items-center justify-center"
        >
          <AppText variant="caption" weight="bold" color={tone} className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

export function ErrorNotice({
  message,
  onRetry,
}: {
  message: string | undefined;
  onRetry?: () => void;
}): ReactNode {
  if (!message) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
