import { expect } from '@playwright/test';

import { getTestEmail, TEST_PASSWORD } from '../../dev/testLogins';

/** One browser context, driven by roles and labels as a screen reader would. */
export class Phone {
  tapCount = 0;

  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.getByLabel(name).and(this.page.locator('input, textarea'));
  }

  getByLabel(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getByText(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async tapControl(name, role = 'button') {
    await this.getByRole(role, name).first().click();
    this.tapCount += 1;
  }

  async tapInSheet(name, role = 'button') {
    await this.page.getByRole('dialog').getByRole(role, { name, exact: true }).click();
    this.tapCount += 1;
  }

  openTab(name) {
    return this.tapControl(new RegExp(`^${name}`), 'tab');
  }

  async submitText(fieldName, text) {
    await this.getField(fieldName).fill(text);
    await this.getField(fieldName).press('Enter');
  }

  async submitCredentials(username, password = TEST_PASSWORD) {
    await this.tapControl('Sign in');
    await this.getField('Email').fill(getTestEmail(username));
    await this.submitText('Password', password);
  }

  /** Resolves when the first sync has stored the device token and the links. */
  async signIn({ username }) {
    await this.submitCredentials(username);
    await expect.poll(() => this.readStorage()).toMatch(/"renewedAt\\":[1-9]/);
    await expect.poll(() => this.readStorage()).toContain('cache/links');
    await expect(this.getByRole('progressbar', 'Loading')).toBeHidden();
    this.tapCount = 0;
  }

  async signOut() {
    await this.openTab('Account');
    await this.tapControl('Sign out');
    await this.tapInSheet('Sign out');
    await expect(this.getButton('Sign in')).toBeVisible();
  }

  /** Starts on the Programs tab. */
  async logCleanRunThrough() {
    for (const name of [/^Log run-through/, 'Mark the rest clean', 'Save']) await this.tapControl(name);
    await expect(this.getByRole('heading', 'Log')).toBeVisible();
  }

  openSkater({ username }) {
    return this.tapControl(new RegExp(`@${username}\\b`));
  }

  /** A reload drops everything in memory, as killing the app does. */
  restartApp() {
    return this.page.reload();
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }
}
