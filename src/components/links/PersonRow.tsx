import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { joinDetails } from '../../lib/format/skating';
import { Avatar, Button, type ButtonProps, ErrorNotice, ListRow } from '../ui';

interface PersonRowProps {
  displayName: string;
  username: string;
  detail?: string;
  /** Its progress and its error are shown in this row. */
  action?: Pick<ButtonProps, 'label' | 'variant'> & { run: () => Promise<unknown> | void };
}

export function PersonRow({
  displayName,
  username,
  detail,
  action,
  children,
}: PropsWithChildren<PersonRowProps>): ReactNode {
  const request = useAsyncAction(async () => action?.run());
  return (
    <View>
      <ListRow
        title={displayName}
        subtitle={joinDetails([`@${username}`, detail])}
        leading={<Avatar displayName={displayName} username={username} />}
        trailing={
          action ? (
            <Button
              label={action.label}
              accessibilityLabel={`${action.label} @${username}`}
              variant={action.variant}
              size="regular"
              isLoading={request.isRunning}
              onPress={request.run}
            />
          ) : (
            children
          )
        }
      />
      {request.errorMessage ? (
        <View className="pb-3">
          <ErrorNotice message={request.errorMessage} />
        </View>
      ) : null}
    </View>
  );
}
