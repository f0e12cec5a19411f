import { type ReactNode, useMemo, useState } from 'react';

import { TableSeasonNotice } from '../../components/elements/TableSeasonNotice';
import { ComparisonCard } from '../../components/scores/ComparisonCard';
import { PointsBreakdownCard } from '../../components/scores/PointsBreakdownCard';
import { ScoreProtocol } from '../../components/scores/ScoreProtocol';
import { ScoreSummary } from '../../components/scores/ScoreSummary';
import { MessageScreen, MissingRecordScreen } from '../../components/sync/MessageScreen';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import {
  Button,
  CircleButton,
  ConfirmSheet,
  ErrorNotice,
  ScrollBody,
  Skeleton,
  StackHeader,
} from '../../components/ui';
import { SCORE_KIND_LABELS } from '../../constants/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../lib/format/dates';
import { formatScoreText } from '../../lib/format/scoreText';
import { getScoreTitle, joinDetails } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';
import { selectUserId } from '../../store/account/accountSelectors';
import { selectRecord } from '../../store/logs/logSelectors';
import { pullCollection } from '../../store/logs/pullLog';
import { deleteScore } from '../../store/scores/scoreThunks';

/** A notification can open a score before it has been pulled, so a missing one is requested first. */
function UncachedScoreScreen({ skaterId }: { skaterId: string }): ReactNode {
  const { hasSucceeded, errorMessage, retry } = useRequest(
    useMemo(() => pullCollection({ skaterId, collection: 'scores' }), [skaterId]),
  );
  if (errorMessage)
    return (
      <MessageScreen
        icon="cloud-offline-outline"
        title="This score did not load"
        message={errorMessage}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  if (hasSucceeded) return <MissingRecordScreen recordName="score" />;
  return (
    <SignedInScreen header={<StackHeader title="Score" />}>
      <ScrollBody>
        <Skeleton shape="panel" cardCount={2} />
      </ScrollBody>
    </SignedInScreen>
  );
}

export function ScoreDetailScreen({ navigation, route }: ScreenProps<'ScoreDetail'>): ReactNode {
  const { skaterId, id } = route.params;
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const userId = useAppSelector(selectUserId);
  const score = useAppSelector((state) => selectRecord(state, 'scores', route.params));
  const share = useAsyncAction(sharing.shareText);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!score) return <UncachedScoreScreen key={id} skaterId={skaterId} />;

  const isOwner = userId === skaterId;
  const isAuthor = userId === score.coachId;
  return (
    <SignedInScreen
      header={
        <StackHeader
          title={getScoreTitle(score)}
          subtitle={joinDetails([SCORE_KIND_LABELS[score.kind], formatDate(score.date)])}
        >
          {isOwner && (
            <CircleButton
              label="Share score"
              icon="share-outline"
              onPress={() => share.run(formatScoreText(score))}
            />
          )}
          {isAuthor && (
            <CircleButton
              label="Correct score"
              icon="create-outline"
              onPress={() => navigation.navigate('ScoreSheet', { skaterId, source: { type: 'scores', id } })}
            />
          )}
        </StackHeader>
      }
    >
      <ScrollBody>
        <ErrorNotice message={share.errorMessage} />
        <ScoreSummary score={score} />
        <ScoreProtocol score={score} />
        <PointsBreakdownCard score={score} />
        <ComparisonCard score={score} />
        <TableSeasonNotice season={score.season} />
        {(isOwner || isAuthor) && (
          <Button
            label="Delete score"
            icon="trash-outline"
            variant="dangerText"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScrollBody>
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this score?"
          message="The score and its note will be lost, for the skater and for every coach."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteScore(score)).then(navigation.goBack)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </SignedInScreen>
  );
}
