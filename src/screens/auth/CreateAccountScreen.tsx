import type { ReactNode } from 'react';

import { EmailForm } from '../../components/auth/EmailForm';
import { Notice } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { AuthScreenProps } from '../../lib/routes';

export function CreateAccountScreen({ route }: AuthScreenProps<'CreateAccount'>): ReactNode {
  const { auth } = useServices();
  return (
    <EmailForm
      title="Create account"
      message="Next you choose whether you skate or coach."
      submitLabel="Create account"
      initialEmail={route.params.email}
      passwordType="new-password"
      onSubmit={auth.createAccount}
      renderExtra={() => (
        <Notice
          tone="accent"
          icon="lock-closed"
          message="Your email is only for signing in. No skater or coach sees it."
        />
      )}
    />
  );
}
