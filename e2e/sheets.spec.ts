import { seedSkater } from '../test/support/accounts';
import { expect, test } from './support/fixtures';

/** Longer than a sheet's opening animation. */
const OPEN_DELAY_MS = 1_000;

test.describe('an animated sheet', () => {
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    phone = await openPhone(await seedSkater(), { reducedMotion: 'no-preference' });
    await phone.tapControl('Create');
    await phone.tapControl('Discipline: Singles');
    await phone.page.waitForTimeout(OPEN_DELAY_MS);
  });

  test('closes on a tap outside it', async () => {
    await phone.page.mouse.click(195, 150);
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  });

  test('closes when it is dragged down', async () => {
    await phone.getByRole('heading', 'Discipline').hover();
    await phone.page.mouse.down();
    await phone.page.mouse.move(195, 860, { steps: 20 });
    await phone.page.mouse.up();
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  });
});
