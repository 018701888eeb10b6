import { expect, test } from './harness';
import { addFolder, button, card, choose } from './support/library';
import { enterPassword, PASSWORD } from './support/lock';

const path = '/library/workouts';

test('three sets of 10 at 50 kg make 30 reps and 1,500 kg, also after a restart @check-8', async ({
  launch,
}) => {
  const app = await launch({ locale: 'en-GB', path });
  const { page } = app;
  await button(page, 'New session').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Leg day');
  await page.getByLabel('Date').fill('2026-03-29');
  await page.getByRole('textbox', { name: 'Exercise' }).fill('Squat');
  await page.getByRole('textbox', { name: 'Reps' }).fill('10');
  await page.getByRole('textbox', { name: 'Weight (kg)' }).fill('50');
  await button(page, 'Add set').click();
  await button(page, 'Add set').click();
  await expect(page.getByRole('status', { name: 'Total reps' })).toContainText('30 reps');
  await expect(page.getByRole('status', { name: 'Total volume' })).toContainText('1,500 kg');
  await button(page, 'Back').click();
  await expect(card(page, 'Leg day')).toContainText('3 sets · 30 reps · 1,500 kg');

  await app.restart(path);
  await expect(card(page, 'Leg day')).toContainText('29 Mar 2026 · Squat');
  await button(page, 'Leg day').click();
  await expect(
    page.getByRole('group', { name: 'Set 3' }).getByRole('textbox', { name: 'Weight (kg)' }),
  ).toHaveValue('50');
});

test('pounds read back as typed, and a number out of range changes nothing', async ({ launch }) => {
  const app = await launch({ locale: 'en-US', path });
  const { page } = app;
  await button(page, 'New session').click();
  const weight = page.getByRole('textbox', { name: 'Weight (lb)' });
  await weight.fill('135');
  await page.getByRole('textbox', { name: 'Reps' }).clear();
  await page.keyboard.type('1000');
  await expect(page.getByRole('alert')).toHaveText('Enter 1 to 999');
  await button(page, 'Back').click();
  await expect(card(page, 'Untitled')).toContainText('10 reps · 1,350 lb');

  const [stored] = await app.workspace.items.ofKind('workout');
  expect(stored.payload.exercises[0].sets[0].weightKg).toBeCloseTo(61.235, 3);
  await button(page, 'Untitled').click();
  await expect(weight).toHaveValue('135');
});

test('weigh-ins are listed by date, charted, changed and kept', async ({ launch }) => {
  const app = await launch({ locale: 'en-GB', path });
  const { page } = app;
  const weight = page.getByRole('textbox', { name: 'Weight (kg)' });
  await page.getByRole('tab', { name: 'Weigh-ins' }).click();
  for (const [date, kilograms] of [
    ['2026-02-10', '70.5'],
    ['2026-01-05', '72'],
  ]) {
    await button(page, 'New weigh-in').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a weight');
    await weight.fill(kilograms);
    await page.getByLabel('Date').fill(date);
    await button(page, 'Save').click();
  }
  await expect(page.getByRole('img', { name: 'Trend from 72 kg to 70.5 kg' })).toBeVisible();

  await button(page, '10 Feb 2026, 70.5 kg').click();
  await weight.fill('69.8');
  await weight.press('Enter');
  await expect(card(page, '10 Feb 2026')).toContainText('-2.2 kg');

  await app.restart(path);
  await page.getByRole('tab', { name: 'Weigh-ins' }).click();
  await choose(page, '5 Jan 2026', 'Delete');
  await expect(page.getByRole('article')).toHaveText(['10 Feb 202669.8 kg']);
});

test('a weigh-in is counted, and is hidden once it is moved into a locked folder', async ({ launch }) => {
  const app = await launch({ locale: 'en-GB', path });
  const { page, workspace } = app;
  const payload = { date: '2026-01-05', weightKg: 72 };
  await workspace.items.create({ kind: 'weighIn', folderId: null, title: 'Weigh-in', payload });
  await workspace.lock.setPassword(PASSWORD);
  const folder = await addFolder(app, 'Private', null, 'workouts');
  await workspace.lock.lock([folder.id]);
  await expect(page.getByText('1 item', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Weigh-ins' }).click();
  await choose(page, '5 Jan 2026', 'Move');
  await page.getByRole('dialog').getByRole('button', { name: 'Private, Locked' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await app.open(`${path}?folder=${folder.id}`);
  await enterPassword(page);
  await page.getByRole('tab', { name: 'Weigh-ins' }).click();
  await expect(card(page, '5 Jan 2026')).toContainText('72 kg');
});
