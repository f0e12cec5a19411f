import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  /** Says what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes if this succeeds, and shows the error if it fails. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactNode {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText className="px-1">{message}</AppText>
      {children}
      <ErrorNotice message={confirmation.errorMessage} />
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant="danger"
          isLoading={confirmation.isRunning}
          onPress={confirmation.run}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
