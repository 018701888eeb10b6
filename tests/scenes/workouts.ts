import { button } from '../e2e/support/library';
import type { Tour } from '../gallery/tour';

const sets = (...pairs: [number, number][]) => pairs.map(([reps, weightKg]) => ({ reps, weightKg }));

export const tour: Tour = {
  options: { locale: 'en-GB', path: null },
  async play(app, show) {
    const { page, workspace } = app;
    const exercises = [
      { name: 'Back squat', sets: sets([10, 50], [8, 60], [6, 67.5]) },
      { name: 'Walking lunge', sets: sets([12, 16], [12, 16]) },
    ];
    await workspace.items.create({
      kind: 'workout',
      folderId: null,
      title: 'Leg day',
      payload: { date: '2026-03-02', exercises },
    });
    for (const [week, weightKg] of [72.4, 72, 72.2, 71.1, 70.6].entries()) {
      const payload = { date: `2026-03-${String(2 + 7 * week).padStart(2, '0')}`, weightKg };
      await workspace.items.create({ kind: 'weighIn', folderId: null, title: 'Weigh-in', payload });
    }

    await app.open('/library/workouts');
    await button(page, 'Leg day').waitFor();
    await show('workouts');
    await button(page, 'Leg day').click();
    await button(page, 'Add exercise').waitFor();
    await show('workout-session');
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Weigh-ins' }).click();
    await page.getByRole('img', { name: 'Trend' }).waitFor();
    await show('weigh-ins');
    await button(page, 'New weigh-in').click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('70.2');
    await show('weigh-in');
  },
};
