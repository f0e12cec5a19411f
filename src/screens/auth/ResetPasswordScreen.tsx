import { type ReactNode, useState } from 'react';

import { EmailForm } from '../../components/auth/EmailForm';
import { Notice } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { AuthScreenProps } from '../../lib/routes';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactNode {
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string>();

  async function sendResetLink(email: string): Promise<void> {
    await auth.sendPasswordReset(email);
    setRecipient(email);
  }

  return (
    <EmailForm
      title="Reset password"
      message="We will email you a link to choose a new one."
      submitLabel={recipient ? 'Send again' : 'Send link'}
      initialEmail={route.params.email}
      onSubmit={sendResetLink}
      renderExtra={() =>
        recipient && (
          <Notice
            tone="success"
            icon="mail"
            message={`If ${recipient} has an account, the link is on its way.`}
          />
        )
      }
    />
  );
}
