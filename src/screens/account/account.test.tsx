import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestLink, createTestRunThrough } from '../../../test/support/records';
import { pressControl, renderApp, runAndSettle, typeText } from '../../../test/support/renderApp';
import { createFailingRequest } from '../../../test/support/services';

async function renderAccount(options) {
  const services = await renderApp(options);
  await pressControl(/^Account/, 'tab');
  return services;
}

describe('AccountScreen links', () => {
  it('counts invitations on its tab', async () => {
    await renderApp({ links: [createTestLink({ status: 'pending' })] });
    expect(screen.getByLabelText('Account, 1 invitation')).toBeVisible();
  });

  it('requests notification permission after Accept', async () => {
    const { links, notifications } = await renderAccount({ links: [createTestLink({ status: 'pending' })] });
    links.applyAction = async () => createTestLink();
    const requestPermission = jest.spyOn(notifications, 'requestPermission');
    await pressControl('Accept @elena_rossi');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('still lists a coach whose removal timed out', async () => {
    const { links } = await renderAccount({ links: [createTestLink()] });
    links.applyAction = createFailingRequest('timeout');
    for (const name of ['Remove @elena_rossi', 'Remove', 'Cancel']) await pressControl(name);
    expect(screen.getByText('Elena Rossi')).toBeVisible();
  });
});

describe('AccountScreen notifications', () => {
  it('changes a toggle offline', async () => {
    await renderAccount({ configure: (services) => services.setConnected(false) });
    await pressControl('New scores', 'switch');
    expect(screen.getByLabelText('New scores')).not.toBeChecked();
  });

  it('opens the system settings when permission is denied', async () => {
    const openSettings = jest.fn();
    await renderAccount({
      configure: ({ notifications }) =>
        Object.assign(notifications, { openSettings, getPermission: async () => 'denied' }),
    });
    await pressControl('Enable in Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('SignOutSheet', () => {
  it('closes on the hardware Back button', async () => {
    await renderAccount();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Sign out');
    await runAndSettle(addEventListener.mock.lastCall[1]);
    expect(screen.queryByText('Sign out?')).toBeNull();
  });
});

describe('UnsentChangesScreen', () => {
  it("restores the server's value after Discard", async () => {
    const { users } = await renderAccount();
    users.writeSetting = createFailingRequest('denied');
    await pressControl('App updates', 'switch');
    for (const name of ['Review', 'Discard', 'Discard', 'Go back']) await pressControl(name);
    expect(screen.getByLabelText('App updates')).toBeChecked();
  });
});

describe('EditProfileScreen', () => {
  it('refuses a name of 41 characters', async () => {
    await renderAccount();
    await pressControl('Profile');
    await typeText('Display name', 'x'.repeat(41));
    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 40 characters.');
  });
});

describe('BlockedCoachesScreen', () => {
  it('does not show a failed read as an empty list', async () => {
    await renderAccount({ configure: (services) => services.setConnected(false) });
    await pressControl('Blocked coaches');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs a connection/);
  });
});

describe('PrivacyScreen', () => {
  it("names the element table's season", async () => {
    await renderAccount();
    await pressControl('Privacy');
    expect(screen.getByText(/ISU values 2026-27$/)).toBeVisible();
  });
});

describe('ExportDataScreen', () => {
  it('shares the marks as CSV', async () => {
    const { sharedItems } = await renderAccount({ log: { runThroughs: [createTestRunThrough()] } });
    await pressControl('Export my data');
    await pressControl('Marks');
    expect(sharedItems).toMatchObject([
      { name: 'edgemark-marks-2027-01-08.csv', content: expect.stringContaining('1,2A,false,clean') },
    ]);
  });
});

describe('DeleteAccountScreen', () => {
  async function submitDeletion(reauthenticate) {
    await renderAccount({ configure: ({ auth }) => Object.assign(auth, { reauthenticate }) });
    await pressControl('Delete account');
    await typeText('Password', 'password');
    await pressControl('Delete my account');
  }

  it('reports a wrong password', async () => {
    await submitDeletion(createFailingRequest('rejected', 'auth/invalid-credential'));
    expect(screen.getByRole('alert')).toHaveTextContent('That email and password do not match.');
  });

  it('shows progress while the server deletes', async () => {
    await submitDeletion(jest.fn());
    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Deleting your data');
  });
});
