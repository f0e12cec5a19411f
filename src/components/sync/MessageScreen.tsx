import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyView, type EmptyViewProps, ScrollBody, StackHeader } from '../ui';
import { SignedInScreen } from './SignedInScreen';

export function MessageScreen(viewProps: EmptyViewProps): ReactNode {
  return (
    <SignedInScreen header={<StackHeader title="" />}>
      <ScrollBody>
        <EmptyView {...viewProps} />
      </ScrollBody>
    </SignedInScreen>
  );
}

/** Shown for a record that was deleted while its screen was open or linked to. */
export function MissingRecordScreen({ recordName }: { recordName: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <MessageScreen
      icon="trash-outline"
      title={`This ${recordName} is gone`}
      message="It has been deleted."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
