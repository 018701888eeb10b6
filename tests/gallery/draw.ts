import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { THEME_IDS } from '@/theme/themes';
import { App } from '../e2e/support/app';
import { browserOptions, SIZES } from '../e2e/support/browser';
import { dress } from './dress';
import { contactSheet } from './sheet';
import { allTours, type Tour } from './tour';

const USAGE = `npm run gallery -- [TOPIC[/SCENE]...] [--theme light,dark] [--size phone] [--language en,ar|all] [--grey] [--out DIR]`;

const LAYOUTS = {
  small: { viewport: { width: 320, height: 640 }, device: 'phone', columns: 5, width: 320 },
  phone: { ...SIZES.phone, device: 'phone', columns: 5, width: 390 },
  tablet: { viewport: { width: 820, height: 1180 }, device: 'phone', columns: 5, width: 410 },
  landscape: { viewport: { width: 1180, height: 820 }, device: 'phone', columns: 3, width: 760 },
  desktop: { ...SIZES.desktop, device: 'desktop', columns: 3, width: 760 },
} as const;
type Size = keyof typeof LAYOUTS;

const { values: flags, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: 'string', default: 'all' },
    size: { type: 'string', default: 'all' },
    language: { type: 'string', default: 'en' },
    grey: { type: 'boolean', default: false },
    out: { type: 'string', default: 'gallery' },
  },
});

function choose<Value extends string>(list: string, known: Value[]): Value[] {
  const chosen = list === 'all' ? known : (list.split(',') as Value[]);
  const unknown = chosen.find((value) => !known.includes(value));
  if (unknown === undefined) return chosen;
  console.error(`"${unknown}" is not one of ${known.join(', ')}\n${USAGE}`);
  process.exit(2);
}

const themes = choose(flags.theme, THEME_IDS);
const languages = choose(flags.language, LANGUAGE_CODES);
const sizes = choose(flags.size, Object.keys(LAYOUTS) as Size[]);
const tours = new Map(allTours());
const topics = choose(filters.map((filter) => filter.split('/')[0]).join() || 'all', [...tours.keys()]);

function isWanted(topic: string, scene: string) {
  return filters.length === 0 || filters.some((filter) => filter === topic || `${topic}/${scene}`.startsWith(filter));
}

async function drawTour(browser: Browser, topic: string, tour: Tour, size: Size) {
  const layout = { ...LAYOUTS[size], grey: flags.grey };
  const app = await App.launch(browser, { ...tour.options, size: layout.device });
  const drawn: string[][] = [];
  try {
    await app.page.setViewportSize(layout.viewport);
    await tour.play(app, async (scene) => {
      if (!isWanted(topic, scene)) return;
      // A sheet rises by script, which no page event announces.
      await app.page.waitForTimeout(600);
      const pictures: string[] = [];
      for (const language of languages) {
        for (const theme of themes) {
          await dress(app, { theme, language });
          const file = path.join(flags.out, topic, scene, `${size}-${language}-${theme}.png`);
          await app.page.screenshot({ path: file });
          pictures.push(file);
        }
      }
      await dress(app);
      drawn.push(pictures);
      if (pictures.length > 2) await sheet(pictures, `${topic}-${scene}-${size}.png`);
    });
    // With few looks, a whole tour fits on one sheet.
    if (drawn[0] && drawn[0].length <= 2) await sheet(drawn.flat(), `${topic}-${size}.png`);
  } finally {
    await app.close();
  }

  async function sheet(pictures: string[], name: string) {
    await contactSheet(browser, pictures, path.join(flags.out, name), layout);
    console.log(path.join(flags.out, name));
  }
}

async function drawAll() {
  const browser = await chromium.launch(browserOptions());
  for (const topic of new Set(topics)) {
    for (const size of sizes) {
      await drawTour(browser, topic, tours.get(topic)!, size).catch((error) => {
        console.error(`${topic} at ${size} size stopped:`, error);
        process.exitCode = 1;
      });
    }
  }
  await browser.close();
}

void drawAll();
