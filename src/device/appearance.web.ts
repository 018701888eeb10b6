import { themeVariables } from '@/theme/variables';
import type * as Phone from './appearance';

const DEFAULT_FONT_SIZE = 16;

export const textScale: typeof Phone.textScale = () => {
  const probe = document.body.appendChild(document.createElement('span'));
  probe.style.fontSize = 'medium';
  const size = parseFloat(getComputedStyle(probe).fontSize);
  probe.remove();
  return size / DEFAULT_FONT_SIZE;
};

export const dressWindow: typeof Phone.dressWindow = (theme) => {
  // On the root element, since modals are drawn outside the app's own tree.
  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(themeVariables(theme, 'px')))
    style.setProperty(name, String(value));
  style.background = theme.colors.ground;
  style.colorScheme = theme.scheme;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
    meta.setAttribute('content', theme.colors.ground);
  }
};

export const setWindowLanguage: typeof Phone.setWindowLanguage = (language, isRtl) => {
  document.documentElement.lang = language;
  document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
};
