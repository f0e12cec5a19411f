import type { ReactNode } from 'react';

import { EmailForm } from '../../components/auth/EmailForm';
import { Button, ListRow, RowCard, TintedIcon } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { AuthScreenProps } from '../../lib/routes';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { auth } = useServices();
  return (
    <EmailForm
      title="Sign in"
      message="For skaters and coaches."
      submitLabel="Sign in"
      passwordType="current-password"
      onSubmit={auth.signIn}
      renderExtra={(email) => (
        <>
          <Button
            label="Reset password"
            variant="text"
            className="self-start"
            onPress={() => navigation.navigate('ResetPassword', { email })}
          />
          <RowCard>
            <ListRow
              title="Create account"
              subtitle="New to Edgemark? It takes a minute."
              leading={<TintedIcon name="person-add" />}
              onPress={() => navigation.navigate('CreateAccount', { email })}
            />
          </RowCard>
        </>
      )}
    />
  );
}
