import type { CoachLink } from '@edgemark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getFirstName } from '../../lib/format/skating';
import { applyLinkAction } from '../../store/links/linkActions';
import { AppText, BrandCard, BrandHeading, Button, ErrorNotice } from '../ui';

interface InvitationCardProps {
  link: CoachLink;
  onAccepted: () => void;
  onDecline: () => void;
}

export function InvitationCard({ link, onAccepted, onDecline }: InvitationCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const acceptance = useAsyncAction(() => dispatch(applyLinkAction('accept', link)).then(onAccepted));

  return (
    <BrandCard
      header={
        <BrandHeading
          overline="Coach invitation"
          title={link.coachName}
          subtitle={`@${link.coachUsername}`}
        />
      }
    >
      <AppText>{`If you accept, ${getFirstName(link.coachName)} can read your whole log, notes too, add scores and run drills. Only accept a coach you know.`}</AppText>
      <ErrorNotice message={acceptance.errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Decline"
          accessibilityLabel={`Decline @${link.coachUsername}`}
          variant="secondary"
          size="regular"
          className="grow"
          onPress={onDecline}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept @${link.coachUsername}`}
          size="regular"
          className="grow"
          isLoading={acceptance.isRunning}
          onPress={acceptance.run}
        />
      </View>
    </BrandCard>
  );
}
