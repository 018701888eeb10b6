import { pickTheme } from './themes';

/** For the page's `<head>`, so that the window has the user's ground before any script runs. */
export function launchHead(themeId: string | null): string {
  const systemSchemes = ['light', 'dark'] as const;
  return systemSchemes
    .map((systemScheme) => {
      const { scheme, colors } = pickTheme(themeId, systemScheme);
      const media = `media="(prefers-color-scheme: ${systemScheme})"`;
      return (
        `<meta name="theme-color" ${media} content="${colors.ground}">` +
        `<style ${media}>html{background:${colors.ground};color-scheme:${scheme}}</style>`
      );
    })
    .join('');
}
