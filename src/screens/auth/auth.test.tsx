import { screen } from '@testing-library/react-native';

import { stallRequest } from '../../../dev/standIns/stalledServices';
import { createTestProgram, SKATER } from '../../../test/support/records';
import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';
import { createFailingRequest, toAuthUser } from '../../../test/support/services';
import { writeLastUser } from '../../lib/sync/lastUser';

async function renderSignInForm(authOverrides) {
  await renderApp({ profile: null, configure: ({ auth }) => Object.assign(auth, authOverrides) });
  await pressControl('Sign in');
  await typeText('Email', ' Mia@Example.test ');
  await typeText('Password', 'password');
}

function renderWithoutCache(userOverrides) {
  return renderApp({
    configure({ storage, users }) {
      storage.rows.clear();
      Object.assign(users, userOverrides);
    },
  });
}

describe('SignInScreen', () => {
  it('submits the normalised email', async () => {
    const signIn = jest.fn();
    await renderSignInForm({ signIn });
    await pressControl('Sign in');
    expect(signIn).toHaveBeenCalledWith('mia@example.test', 'password');
  });

  it('shows progress while the request is pending', async () => {
    await renderSignInForm({ signIn: stallRequest });
    await pressControl('Sign in');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('offers Retry after a timeout', async () => {
    await renderSignInForm({ signIn: createFailingRequest('timeout') });
    await pressControl('Sign in');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

describe('CreateAccountScreen', () => {
  it('refuses a short password at its field', async () => {
    await renderSignInForm({});
    await pressControl('Create account');
    await typeText('Password', 'short');
    await pressControl('Create account');
    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });
});

describe('ResetPasswordScreen', () => {
  it('confirms the request for the email that was already typed', async () => {
    await renderSignInForm({ sendPasswordReset: jest.fn() });
    await pressControl('Reset password');
    await pressControl('Send link');
    expect(screen.getByText(/If mia@example.test has an account/)).toBeVisible();
  });
});

describe('ProfileSetupScreen', () => {
  it('reports a username that is taken', async () => {
    await renderWithoutCache({
      fetchProfile: async () => null,
      createProfile: createFailingRequest('rejected', 'username-taken'),
    });
    await pressControl('Skater', 'radio');
    await typeText('Display name', 'Mia Lund');
    await typeText('Username', '@Mia');
    await pressControl('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent('That username is taken. Try another.');
  });
});

describe('App', () => {
  it('offers Retry when the first profile request fails', async () => {
    await renderWithoutCache({ fetchProfile: createFailingRequest('unreachable') });
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it("shows the last user's data before Firebase Auth reports a state", async () => {
    await renderApp({
      log: { programs: [createTestProgram()] },
      async configure({ auth, storage }) {
        auth.onUserChange = () => () => {};
        await writeLastUser(storage, toAuthUser(SKATER));
      },
    });
    expect(screen.getByRole('button', { name: 'Log run-through: Clair de Lune' })).toBeEnabled();
  });

  it('resolves class names to the design tokens', async () => {
    await renderApp();
    expect(screen.getByRole('heading', { name: 'Programs' })).toHaveStyle({
      color: '#0C1729',
      fontFamily: 'Inter_800ExtraBold',
      fontSize: 30,
    });
  });
});
