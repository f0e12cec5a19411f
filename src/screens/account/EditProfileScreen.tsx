import { collapseWhitespace } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { SignedInScreen } from '../../components/sync/SignedInScreen';
import {
  DiscardSheet,
  ListRow,
  RowCard,
  ScrollBody,
  StackHeader,
  SubmitFooter,
  TextField,
  TintedIcon,
} from '../../components/ui';
import { ROLE_LABELS } from '../../constants/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { getDisplayNameError } from '../../lib/format/fieldErrors';
import type { ScreenProps } from '../../lib/routes';
import { selectProfile } from '../../store/account/accountSelectors';
import { updateDisplayName } from '../../store/account/profile';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const email = useAppSelector((state) => state.account.user.email);
  const [displayName, setDisplayName] = useState(profile.displayName);
  const hasChanged = collapseWhitespace(displayName) !== profile.displayName;
  const nameError = getDisplayNameError(displayName);
  const guard = useLeaveGuard(hasChanged);

  const save = useAsyncAction(async () => {
    await dispatch(updateDisplayName(displayName));
    guard.leaveWithoutAsking(navigation.goBack);
  });

  return (
    <SignedInScreen
      header={<StackHeader title="Profile" />}
      footer={
        <SubmitFooter
          label="Save"
          error={save.error}
          isDisabled={!hasChanged || nameError !== undefined}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <ScrollBody>
        <TextField
          label="Display name"
          value={displayName}
          onChangeText={setDisplayName}
          autoCapitalize="words"
          autoComplete="name"
          hint={profile.role === 'skater' ? 'Your coaches see this name.' : 'Your skaters see this name.'}
          errorMessage={nameError}
        />
        <RowCard>
          <ListRow title={`@${profile.username}`} subtitle="Username" leading={<TintedIcon name="at" />} />
          <ListRow title={email} subtitle="Email, only for signing in" leading={<TintedIcon name="mail" />} />
          <ListRow
            title={ROLE_LABELS[profile.role]}
            subtitle="For the other role, create a second account"
            leading={<TintedIcon name="id-card" />}
          />
        </RowCard>
      </ScrollBody>
      <DiscardSheet guard={guard} message="Your name will stay as it was." />
    </SignedInScreen>
  );
}
