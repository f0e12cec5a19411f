import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  EmptyView,
  ErrorNotice,
  ListBody,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatDate } from '../../lib/format/dates';
import type { ScreenProps } from '../../lib/routes';
import { getWriteKey, type QueuedWrite, type QueueEntry } from '../../lib/sync/queueEntry';
import { removeEntry } from '../../store/sync/queueStorage';
import { selectRejectedEntries } from '../../store/sync/syncSelectors';
import { retryRejectedEntry } from '../../store/sync/writes';

const COLLECTION_LABELS: Record<QueuedWrite['collection'], string> = {
  programs: 'Program',
  runThroughs: 'Run-through',
  drills: 'Drill',
  users: 'Setting',
};

function describeWrite(write: QueuedWrite): string {
  if (write.collection === 'users') return 'Notifications';
  const { document } = write;
  if ('marks' in document) return `${document.programName}, ${formatDate(document.date)}`;
  if ('tries' in document) return `${document.code}, ${formatDate(document.date)}`;
  return 'name' in document ? document.name : 'Deleted on this phone';
}

export function UnsentChangesScreen({ navigation }: ScreenProps<'UnsentChanges'>): ReactNode {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectRejectedEntries);
  const [discardedEntry, setDiscardedEntry] = useState<QueueEntry>();
  const retry = useAsyncAction((entry: QueueEntry) => dispatch(retryRejectedEntry(entry)));

  return (
    <Screen header={<StackHeader title="Not synced" />}>
      <ListBody
        items={entries}
        getKey={({ write }) => getWriteKey(write)}
        header={
          entries.length > 0 && (
            <>
              <AppText color="muted" className="px-1">
                The server refused these changes. They stay on this phone until you retry or discard them.
              </AppText>
              <ErrorNotice message={retry.errorMessage} />
            </>
          )
        }
        renderItem={(entry) => (
          <Card>
            <View>
              <AppText variant="overline">{COLLECTION_LABELS[entry.write.collection]}</AppText>
              <AppText variant="heading">{describeWrite(entry.write)}</AppText>
            </View>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label="Discard"
                variant="secondary"
                size="regular"
                className="grow"
                onPress={() => setDiscardedEntry(entry)}
              />
              <Button label="Retry" size="regular" className="grow" onPress={() => retry.run(entry)} />
            </View>
          </Card>
        )}
        empty={
          <EmptyView
            icon="cloud-done-outline"
            title="Nothing to review"
            message="No change is being refused."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
      {discardedEntry && (
        <ConfirmSheet
          title="Discard this change?"
          message="It exists only on this phone, so it will be lost."
          confirmLabel="Discard"
          onConfirm={() => dispatch(removeEntry(discardedEntry))}
          onClose={() => setDiscardedEntry(undefined)}
        />
      )}
    </Screen>
  );
}
