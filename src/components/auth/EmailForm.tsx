import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  getEmailError,
  getPasswordError,
  MIN_PASSWORD_LENGTH,
  normalizeEmail,
} from '../../lib/format/fieldErrors';
import { Intro, PasswordField, Screen, ScrollBody, StackHeader, SubmitFooter, TextField } from '../ui';

interface EmailFormProps {
  title: string;
  message: string;
  submitLabel: string;
  initialEmail?: string;
  /** Absent for a form without a password. */
  passwordType?: 'current-password' | 'new-password';
  onSubmit: (email: string, password: string) => Promise<void>;
  /** Renders below the fields, given the email as typed. */
  renderExtra?: (email: string) => ReactNode;
}

export function EmailForm({
  title,
  message,
  submitLabel,
  initialEmail = '',
  passwordType,
  onSubmit,
  renderExtra,
}: EmailFormProps): ReactNode {
  const [email, setEmail] = useState(initialEmail);
  const [password, setPassword] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const isNewPassword = passwordType === 'new-password';
  const emailError = getEmailError(email);
  const passwordError = passwordType && getPasswordError(password, isNewPassword ? MIN_PASSWORD_LENGTH : 1);

  const submission = useAsyncAction(async () => {
    setWasSubmitted(true);
    if (!emailError && !passwordError) await onSubmit(normalizeEmail(email), password);
  });

  return (
    <Screen
      header={<StackHeader title="Edgemark" />}
      footer={
        <SubmitFooter
          label={submitLabel}
          error={submission.error}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <ScrollBody>
        <Intro title={title} message={message} />
        <TextField
          label="Email"
          value={email}
          onChangeText={setEmail}
          errorMessage={wasSubmitted ? emailError : undefined}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        {passwordType && (
          <PasswordField
            value={password}
            onChangeText={setPassword}
            errorMessage={wasSubmitted ? passwordError : undefined}
            hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
            autoComplete={passwordType}
            returnKeyType="go"
            onSubmitEditing={() => submission.run()}
          />
        )}
        {renderExtra?.(email)}
      </ScrollBody>
    </Screen>
  );
}
