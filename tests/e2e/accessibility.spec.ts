import { THEME_IDS, THEMES } from '@/theme/themes';
import { axeViolations, smallTargets } from '../gallery/audit';
import { dress } from '../gallery/dress';
import { faintText } from '../gallery/text';
import { allTours } from '../gallery/tour';
import { expect, test } from './harness';

for (const [topic, tour] of allTours()) {
  test(`every scene of ${topic} is accessible and readable in every theme @phone`, async ({
    launch,
    size,
  }) => {
    test.setTimeout(600_000);
    const app = await launch(tour.options);
    const { page } = app;
    const themesByFault = new Map<string, string[]>();
    let scenes = 0;

    await tour.play(app, async (scene) => {
      // The wide layout is made of the same parts, so each of its scenes takes one theme in turn.
      const themes = size === 'phone' ? THEME_IDS : [THEME_IDS[(topic.length + scenes) % THEME_IDS.length]!];
      scenes++;
      for (const [index, theme] of themes.entries()) {
        await dress(app, { theme });
        const faults = [
          ...(await axeViolations(page, index === 0 ? 'all' : 'visual')),
          ...(await faintText(page, THEMES[theme], theme === 'newsprint' ? 7 : 4.5)),
          ...(await page.evaluate(smallTargets)),
        ];
        for (const fault of faults.map((each) => `${scene}: ${each}`)) {
          themesByFault.set(fault, [...(themesByFault.get(fault) ?? []), theme]);
        }
      }
      await dress(app);
    });

    expect(scenes).toBeGreaterThan(0);
    expect([...themesByFault].map(([fault, themes]) => `${fault} [${themes.join(' ')}]`)).toEqual([]);
  });
}
