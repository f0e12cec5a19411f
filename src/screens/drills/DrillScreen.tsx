import { getElementName } from '@edgemark/domain';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrillResult } from '../../components/drills/DrillResult';
import { TryButtons } from '../../components/drills/TryButtons';
import { TryRing } from '../../components/drills/TryRing';
import { TryStrip } from '../../components/drills/TryStrip';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { AppText, Button, ConfirmSheet, ErrorNotice, ScrollBody, StackHeader } from '../../components/ui';
import { CARD_GAP } from '../../constants/layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLiveDrill } from '../../hooks/useLiveDrill';
import { usePreviousDrill } from '../../hooks/usePreviousDrill';
import { formatCode, formatLastTime } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';

const VISIBLE_TRY_COUNT = 10;

export function DrillScreen({ navigation, route }: ScreenProps<'Drill'>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const insets = useSafeAreaInsets();
  const { drill, errorMessage, addTry, undoLastTry, endDrill } = useLiveDrill(route.params);
  const previousDrill = usePreviousDrill(drill);
  const isFinished = drill.status === 'finished';
  const guard = useLeaveGuard(!isFinished);
  const completion = useAsyncAction(() => endDrill().then(() => guard.leaveWithoutAsking(navigation.goBack)));

  return (
    <SignedInScreen
      header={
        <StackHeader title={formatCode(drill.code)} subtitle={getElementName(drill.code)}>
          {!isFinished && <Button label="End" variant="text" onPress={navigation.goBack} />}
        </StackHeader>
      }
    >
      <ScrollBody>
        {isFinished ? (
          <DrillResult drill={drill} />
        ) : (
          <View className="grow justify-evenly gap-2">
            <TryRing drill={drill} />
            <View className="gap-1">
              <AppText
                variant="heading"
                className="text-center"
              >{`Try ${drill.tries.length + 1} of ${drill.plannedTries}`}</AppText>
              <AppText color="muted" className="pb-1 text-center">
                {formatLastTime(previousDrill)}
              </AppText>
              <TryStrip tries={drill.tries.slice(-VISIBLE_TRY_COUNT)} />
            </View>
          </View>
        )}
      </ScrollBody>
      <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + CARD_GAP }}>
        <ErrorNotice message={completion.errorMessage ?? errorMessage} />
        {!isFinished && <TryButtons onRecord={addTry} />}
        <View className="flex-row gap-3">
          <Button
            label="Undo"
            icon="arrow-undo"
            variant="secondary"
            className="flex-1"
            isDisabled={drill.tries.length === 0}
            onPress={undoLastTry}
          />
          {isFinished && <Button label="Done" className="flex-1" onPress={completion.run} />}
        </View>
      </View>
      {guard.isAsking && (
        <ConfirmSheet
          title="End this drill early?"
          message={`It is kept as abandoned, with ${drill.tries.length} of ${drill.plannedTries} tries, and does not count as “last time”.`}
          confirmLabel="End drill"
          cancelLabel="Keep going"
          onConfirm={() => endDrill().then(guard.confirmLeave)}
          onClose={guard.cancelLeave}
        />
      )}
    </SignedInScreen>
  );
}
