import { test as base, expect } from '@playwright/test';
import { App, type AppOptions } from './support/app';

export { expect };
export type { App };

export interface Fixtures {
  /** Set by the project; `test.use({ size })` overrides it. */
  size: NonNullable<AppOptions['size']>;
  appOptions: AppOptions;
  launch: (options?: AppOptions) => Promise<App>;
  app: App;
}

export const test = base.extend<Fixtures>({
  size: ['desktop', { option: true }],
  appOptions: [{}, { option: true }],
  launch: async ({ browser, size }, use, testInfo) => {
    const apps: App[] = [];
    await use(async (options) => {
      const app = await App.launch(browser, { size, ...options });
      apps.push(app);
      return app;
    });
    const problems = apps.flatMap((app) => app.takeProblems());
    for (const [index, app] of apps.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !app.page.isClosed()) {
        await app.page.screenshot({ path: testInfo.outputPath(`app-${index + 1}.png`) });
      }
      await app.close();
    }
    expect(problems, 'page errors and requests beyond loopback').toEqual([]);
  },
  app: async ({ launch, appOptions }, use) => use(await launch(appOptions)),
});
