import type { Role } from '@edgemark/domain';
import { type ReactNode, useState } from 'react';

import {
  Intro,
  ListRow,
  PasswordField,
  ProgressBar,
  RowCard,
  Screen,
  ScrollBody,
  StackHeader,
  SubmitFooter,
  TintedIcon,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isConnectionError } from '../../lib/errors';
import {
  confirmPassword,
  deleteAccount,
  DELETION_STEPS,
  type DeletionStep,
} from '../../store/account/deleteAccount';

const DELETED_ITEMS: Record<Role, string[]> = {
  skater: [
    'All your programs, run-throughs and drills',
    'All your scores and notes',
    'Your links with coaches',
  ],
  coach: [
    'Your links with skaters',
    'Your name and notes on scores and drills. The results stay with each skater.',
  ],
};

const STEP_LABELS: Record<DeletionStep, string> = {
  password: 'Checking your password',
  server: 'Deleting your data',
  phone: 'Clearing this phone',
};

export function DeleteAccountScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const role = useAppSelector((state) => state.account.profile?.role);
  const [password, setPassword] = useState('');
  const [step, setStep] = useState<DeletionStep>('password');
  const deletion = useAsyncAction(async (previousError: unknown) => {
    // After a lost response the account may be gone, and its password could not be checked again.
    const isResuming = step === 'server' && isConnectionError(previousError);
    if (!isResuming) {
      setStep('password');
      await dispatch(confirmPassword(password));
    }
    await dispatch(deleteAccount(setStep));
  });
  const deletedItems = [...(role ? DELETED_ITEMS[role] : []), 'Your sign-in and username'];

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      footer={
        <>
          {deletion.isRunning && (
            <ProgressBar
              label={STEP_LABELS[step]}
              ratio={(DELETION_STEPS.indexOf(step) + 1) / DELETION_STEPS.length}
            />
          )}
          <SubmitFooter
            label="Delete my account"
            variant="danger"
            error={deletion.error}
            isDisabled={password === ''}
            isLoading={deletion.isRunning}
            onPress={() => deletion.run(deletion.error)}
          />
        </>
      }
    >
      <ScrollBody>
        <Intro
          title="This cannot be undone"
          message="If you want a copy, export your data first. You will lose:"
        />
        <RowCard>
          {deletedItems.map((item) => (
            <ListRow key={item} title={item} leading={<TintedIcon name="close" tone="danger" />} />
          ))}
        </RowCard>
        <PasswordField value={password} onChangeText={setPassword} hint="Type it to show that this is you." />
      </ScrollBody>
    </Screen>
  );
}
