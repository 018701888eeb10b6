import fs from 'node:fs';
import { Launcher } from 'chrome-launcher';

/** Those that chrome-launcher does not look for. */
const OTHER_BROWSERS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Microsoft Edge.app/Contents/MacOS/Microsoft Edge',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
  '/usr/bin/microsoft-edge',
];

/** The path of Chrome, Chromium or Edge. `CHROME_PATH` comes first. */
export function findBrowser(): string | undefined {
  return process.env.CHROME_PATH || findChrome() || OTHER_BROWSERS.find((file) => fs.existsSync(file));
}

function findChrome(): string | undefined {
  try {
    return Launcher.getFirstInstallation();
  } catch {
    // On Linux, finding none throws.
    return undefined;
  }
}
