import type { Drill } from '@edgemark/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { DrillResult } from '../../components/drills/DrillResult';
import { MissingRecordScreen } from '../../components/sync/MessageScreen';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { Button, CircleButton, ConfirmSheet, ScrollBody, StackHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useRunByLabel } from '../../hooks/useRunByLabel';
import { formatDate } from '../../lib/format/dates';
import { formatCode, joinDetails } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';
import { selectRecord } from '../../store/logs/logSelectors';
import { deleteRecord } from '../../store/sync/writes';

function DrillDetail({ drill }: { drill: Drill }): ReactNode {
  const { skaterId, code, plannedTries } = drill;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOwner = useIsOwner(skaterId);
  const runByLabel = useRunByLabel(drill);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <SignedInScreen
      header={
        <StackHeader title={formatCode(code)} subtitle={joinDetails([formatDate(drill.date), runByLabel])}>
          {isOwner && (
            <CircleButton
              label="Delete drill"
              icon="trash-outline"
              iconSize={22}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </StackHeader>
      }
      footer={
        <Button
          label="Repeat drill"
          icon="repeat"
          onPress={() => navigation.replace('Drill', { skaterId, code, plannedTries, id: randomUUID() })}
        />
      }
    >
      <ScrollBody>
        <DrillResult drill={drill} />
      </ScrollBody>
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this drill?"
          message="You will lose its tries, and it will no longer count in your season."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteRecord('drills', drill)).then(navigation.goBack)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </SignedInScreen>
  );
}

export function DrillDetailScreen({ route }: ScreenProps<'DrillDetail'>): ReactNode {
  const drill = useAppSelector((state) => selectRecord(state, 'drills', route.params));
  return drill ? <DrillDetail drill={drill} /> : <MissingRecordScreen recordName="drill" />;
}
