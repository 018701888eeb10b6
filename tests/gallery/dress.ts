import type { Page } from '@playwright/test';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { THEMES, type ThemeId } from '@/theme/themes';
import type { TypefaceId } from '@/theme/typefaces/catalogue';
import { faceFor } from '@/theme/typefaces/lettering';
import type { App } from '../e2e/support/app';

export interface Outfit {
  theme?: ThemeId;
  language?: Language;
  typeface?: TypefaceId;
}

/** Waits for the fonts, images and frames of the page and of any editor in it. */
async function settle(page: Page) {
  for (const frame of page.frames()) {
    await frame
      .evaluate(
        `(async () => {
          const frame = () => new Promise((done) => { requestAnimationFrame(done); setTimeout(done, 100); });
          await frame();
          await document.fonts.ready;
          for (const motion of document.getAnimations()) if (motion.effect.getTiming().iterations === 1) motion.finish();
          await Promise.allSettled([...document.images].filter((image) => image.loading !== 'lazy').map((image) => image.decode()));
          await frame();
          await frame();
        })()`,
      )
      .catch((error) => {
        if (!frame.isDetached()) throw error;
      });
  }
}

/** Changes the look as a second window would, without touching the page, and waits until it shows. */
export async function dress(app: App, { theme = 'light', language = 'en', typeface }: Outfit = {}) {
  await app.workspace.settings.update({ theme, language, typeface: typeface ?? null });
  const face = faceFor(typeface ?? THEMES[theme].typeface, LANGUAGES[language].script);
  await app.page.waitForFunction(
    ({ language, accent, face }) =>
      document.documentElement.lang === language &&
      document.documentElement.style.getPropertyValue('--color-accent') === accent &&
      (!face || [...document.fonts].some((font) => font.family.includes(face) && font.status === 'loaded')),
    { language, accent: THEMES[theme].colors.accent, face },
  );
  await settle(app.page);
}
