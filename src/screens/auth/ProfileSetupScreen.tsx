import { createProfileRequestSchema, normalizeUsername, type Role } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import { RolePicker } from '../../components/auth/RolePicker';
import {
  ActionMenu,
  FieldMessage,
  Screen,
  ScrollBody,
  SubmitFooter,
  TabHeader,
  TextField,
  VERBATIM_INPUT_PROPS,
} from '../../components/ui';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getDisplayNameError, getUsernameError } from '../../lib/format/fieldErrors';
import type { ScreenProps } from '../../lib/routes';
import { createProfile } from '../../store/account/profile';
import { signOut } from '../../store/account/signOut';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactNode {
  const dispatch = useAppDispatch();
  const [role, setRole] = useState<Role>();
  const [displayName, setDisplayName] = useState('');
  const [username, setUsername] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const usernameError = getUsernameError(username);

  const submission = useAsyncAction(async () => {
    setWasSubmitted(true);
    const request = createProfileRequestSchema.safeParse({ role, username, displayName });
    if (request.success) await dispatch(createProfile(request.data));
  });

  return (
    <Screen
      header={
        <TabHeader title="About you" subtitle="An account has one role, which cannot change">
          <ActionMenu
            title="Account"
            actions={[
              { label: 'Privacy', icon: 'shield-checkmark', onPress: () => navigation.navigate('Privacy') },
              { label: 'Sign out', icon: 'log-out', onPress: () => void dispatch(signOut()) },
              {
                label: 'Delete account',
                icon: 'trash',
                isDestructive: true,
                onPress: () => navigation.navigate('DeleteAccount'),
              },
            ]}
          />
        </TabHeader>
      }
      footer={
        <SubmitFooter
          label="Continue"
          error={submission.error}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <ScrollBody>
        <RolePicker value={role} onChange={setRole} />
        {wasSubmitted && !role && <FieldMessage message="Choose Skater or Coach." />}
        <TextField
          label="Display name"
          value={displayName}
          onChangeText={setDisplayName}
          autoCapitalize="words"
          autoComplete="name"
          hint="Your name, as people at the rink know it"
          errorMessage={wasSubmitted ? getDisplayNameError(displayName) : undefined}
        />
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label="Username"
          value={username}
          onChangeText={setUsername}
          hint={
            usernameError
              ? 'Letters, numbers and _. Nobody else can have the same one.'
              : `You will be @${normalizeUsername(username)}`
          }
          errorMessage={wasSubmitted ? usernameError : undefined}
        />
      </ScrollBody>
    </Screen>
  );
}
