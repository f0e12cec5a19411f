import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SkaterOverview } from '../../components/coach/SkaterOverview';
import { DrillList } from '../../components/drills/DrillList';
import { RunThroughList } from '../../components/log/RunThroughList';
import { SeasonView } from '../../components/season/SeasonView';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import { ActionMenu, ConfirmSheet, SegmentedControl, StackHeader } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useInitialValue } from '../../hooks/useInitialValue';
import { useSeasonSelection } from '../../hooks/useSeason';
import { useSyncOnFocus } from '../../hooks/useSyncOnFocus';
import type { ScreenProps } from '../../lib/routes';
import { getLastVisit } from '../../store/coach/coachSelectors';
import { visitSkater } from '../../store/coach/visits';
import { applyLinkAction } from '../../store/links/linkActions';
import { selectSkaterLink } from '../../store/links/linkSelectors';

const SECTIONS = ['Overview', 'Log', 'Drills', 'Season'] as const;

export function SkaterScreen({ navigation, route }: ScreenProps<'Skater'>): ReactNode {
  const { skaterId } = route.params;
  const dispatch = useAppDispatch();
  const link = useAppSelector((state) => selectSkaterLink(state, skaterId));
  const lastVisit = useInitialValue((state) => getLastVisit(state, skaterId));
  const refreshLog = useSyncOnFocus(visitSkater(skaterId), skaterId);
  const seasonSelection = useSeasonSelection(skaterId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Overview');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (!link) return null;

  return (
    <SignedInScreen
      header={
        <StackHeader title={link.skaterName} subtitle={`@${link.skaterUsername}`}>
          <ActionMenu
            title={link.skaterName}
            actions={[
              {
                label: 'Remove skater',
                icon: 'person-remove',
                isDestructive: true,
                onPress: () => setIsConfirmingRemoval(true),
              },
            ]}
          />
        </StackHeader>
      }
    >
      <View className="px-4 pb-2">
        <SegmentedControl labels={SECTIONS} selectedLabel={section} onChange={setSection} />
      </View>
      {section === 'Overview' && (
        <SkaterOverview skaterId={skaterId} lastVisit={lastVisit} onRefresh={refreshLog} />
      )}
      {section === 'Log' && (
        <RunThroughList
          skaterId={skaterId}
          onRefresh={refreshLog}
          empty={{
            title: 'No run-throughs yet',
            message: 'They appear here as soon as your skater logs them.',
          }}
        />
      )}
      {section === 'Drills' && <DrillList skaterId={skaterId} onRefresh={refreshLog} />}
      {section === 'Season' && (
        <SeasonView skaterId={skaterId} selection={seasonSelection} hasInlineSelect onRefresh={refreshLog} />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={`Remove ${link.skaterName}?`}
          message="You will no longer see their log, and your unsaved scores and drills for them are lost. Saved scores stay with the skater."
          confirmLabel="Remove"
          onConfirm={() => dispatch(applyLinkAction('remove', link)).then(navigation.popToTop)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </SignedInScreen>
  );
}
