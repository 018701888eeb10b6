import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Browser, BrowserContext, Page, WebSocket } from '@playwright/test';
import type { Settings } from '@/core/settings/types';
import { rpcOptions } from '@/platform/shared/rpc';
import { SIZES } from './browser';
import { type Conditions, type Desktop, startDesktop } from './desktop';

export interface AppOptions {
  size?: keyof typeof SIZES;
  /** Starts at the first-launch steps instead of Home. */
  firstLaunch?: boolean;
  settings?: Partial<Settings>;
  locale?: string;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce';
  microphone?: 'granted' | 'denied';
  clockOffsetMs?: number;
  /** The route to show, or null to seed through `workspace` before `open`. */
  path?: string | null;
}

const LOCAL_URL = /^(blob:|data:|about:|(http|ws):\/\/127\.0\.0\.1[:/])/;

/** A real desktop process on a fresh data folder, and a browser window on it. */
export class App {
  readonly dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'creative-notes-'));
  /** The same page for the app's whole life, restarts included. */
  page!: Page;
  private context!: BrowserContext;
  private socket!: WebSocket;
  private desktop!: Desktop;
  private conditions: Conditions = { clockOffsetMs: 0, freeBytes: null };
  private problems: string[] = [];
  private running = false;

  static async launch(browser: Browser, options: AppOptions = {}) {
    const {
      size = 'desktop',
      locale = 'en-US',
      colorScheme,
      reducedMotion,
      microphone,
      path: route = '/',
    } = options;
    const app = new App();
    app.conditions.clockOffsetMs = options.clockOffsetMs ?? 0;
    app.context = await browser.newContext({ ...SIZES[size], locale, colorScheme, reducedMotion });
    // Whatever is not granted is denied.
    await app.context.grantPermissions([
      'clipboard-read',
      'clipboard-write',
      ...(microphone === 'denied' ? [] : ['microphone']),
    ]);
    app.watch();
    [app.page] = await Promise.all([app.context.newPage(), app.start()]);
    app.page.on('websocket', (socket) => (app.socket = socket));
    if (options.clockOffsetMs) await app.advanceClock(0);
    await app.workspace.settings.update({ firstLaunchDone: !options.firstLaunch, ...options.settings });
    if (route !== null) await app.open(route);
    return app;
  }

  /** For seeding and checking. It is a window of its own: it shares no grant with `page`. */
  get workspace() {
    return this.desktop.workspace;
  }

  /** With the run's token. */
  get url() {
    return this.desktop.url;
  }

  get pid() {
    return this.desktop.pid;
  }

  /** Loads a route afresh. */
  async open(route: string, page = this.page) {
    await page.goto(new URL(route, this.url).href);
  }

  async openSecondWindow(route = '/') {
    const page = await this.context.newPage();
    await this.open(route, page);
    return page;
  }

  /** SIGKILL: neither the process nor the page gets to save anything. */
  async kill() {
    this.running = false;
    await this.desktop.kill();
  }

  /** Kills the app if it is running, and starts it again on the same data. */
  async restart(route: string | null = '/') {
    await this.kill();
    await this.start();
    if (route !== null) await this.open(route);
  }

  /** Moves the date on, in the process and in the page. Timers are not fired. */
  async advanceClock(ms: number) {
    this.conditions.clockOffsetMs += ms;
    if (this.running) await this.desktop.apply(this.conditions);
    await this.context.clock.setSystemTime(Date.now() + this.conditions.clockOffsetMs);
  }

  /** 0 is a full disk, on which every write fails; null is the real disk again. */
  async setFreeBytes(freeBytes: number | null) {
    this.conditions.freeBytes = freeBytes;
    await this.desktop.apply(this.conditions);
  }

  /** Sends the window to the background, or brings it back, and waits until the core has heard. */
  async setHidden(hidden: boolean) {
    const heard = this.answered(hidden ? 'away' : 'back');
    await this.page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: '${hidden ? 'hidden' : 'visible'}', configurable: true });
      Object.defineProperty(document, 'hidden', { value: ${hidden}, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    `);
    await heard;
  }

  /** Uncaught errors, refusals by the content policy and requests beyond loopback. Any left untaken fails the test. */
  takeProblems() {
    return this.problems.splice(0);
  }

  async close() {
    await this.context.close();
    await this.kill();
    fs.rmSync(this.dataDir, { recursive: true, force: true });
  }

  /** Resolves once the core has answered the page's next call of `method`. */
  private async answered(method: string) {
    const read = ({ payload }) => rpcOptions.deserialize(payload) as { i?: string; a?: unknown[] };
    const calls = new Set<string>();
    const note = (frame) => read(frame).a?.[1] === method && calls.add(read(frame).i);
    this.socket.on('framesent', note);
    await this.socket.waitForEvent('framereceived', (frame) => calls.has(read(frame).i));
    this.socket.off('framesent', note);
  }

  private async start() {
    this.desktop = await startDesktop(this.dataDir, this.conditions, (problem) =>
      this.problems.push(problem),
    );
    await this.context.request.get(this.url, { maxRedirects: 0 });
    this.running = true;
  }

  private watch() {
    const checkUrl = (url: string) => LOCAL_URL.test(url) || this.problems.push(`The page asked for ${url}`);
    this.context.on('request', (request) => checkUrl(request.url()));
    this.context.on('page', (page) => page.on('websocket', (socket) => checkUrl(socket.url())));
    this.context.on(
      'weberror',
      (event) => this.running && this.problems.push(event.error().stack || event.error().message),
    );
    this.context.on('console', (message) => {
      if (message.type() === 'error' && /Content Security Policy/.test(message.text()))
        this.problems.push(message.text());
    });
  }
}
