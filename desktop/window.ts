import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import open from 'open';
import { findBrowser } from './browser';

const FLAGS = [
  // An ordinary profile writes typed text, titles and URLs to disk, whatever the page's headers say.
  '--incognito',
  '--no-first-run',
  '--no-default-browser-check',
  '--no-pings',
  '--disable-background-networking',
  '--disable-breakpad',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-extensions',
  '--disable-sync',
  '--disable-features=Translate,AutofillServerCommunication,OptimizationHints,MediaRouter',
  '--window-size=1280,800',
  // Chromium refuses to start as root with its sandbox.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

const PREFERENCES = {
  credentials_enable_service: false,
  translate: { enabled: false },
  spellcheck: { use_spelling_service: false },
  // Safe Browsing would send the names and hashes of exported files.
  safebrowsing: { enabled: false },
};

function prepareProfile(profile: string): void {
  const file = path.join(profile, 'Default', 'Preferences');
  if (fs.existsSync(file)) return;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, JSON.stringify(PREFERENCES));
}

/** An app window with a profile of its own, or else a tab in the default browser. Rejects when the browser fails. */
export async function openWindow(url: string, dataDir: string): Promise<void> {
  const browser = findBrowser();
  if (!browser) return void (await open(url));
  const profile = path.join(dataDir, 'window');
  prepareProfile(profile);
  const child = spawn(browser, [`--app=${url}`, `--user-data-dir=${profile}`, ...FLAGS], { stdio: 'ignore' });
  const [exitCode] = await once(child, 'exit');
  if (exitCode) throw new Error(`${browser} ended with code ${exitCode}`);
}
