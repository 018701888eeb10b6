import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as opening from '@/core/workspace/open';

// The router's helper swaps in a partial mock of Reanimated. The real one runs under Jest.
jest.dontMock('react-native-reanimated');

// The app never closes its core or its query cache, whose timers would outlive the tests.
const openCore = jest.spyOn(opening, 'openCore');
afterAll(async () => (await openCore.mock.results[0]?.value)?.close());
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

const PHONE_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } }, persist() {} };
const laidOut = new WeakSet<object>();

export function show(initialUrl: string) {
  renderRouter('./app', { initialUrl });
  // The helper fakes them, but the core and its queries wait on real ones.
  jest.useRealTimers();
}

/** Waits for a query to match. Nothing measures views here, so each new one is told its size meanwhile. */
export function eventually<Found>(query: () => Found): Promise<Found> {
  return waitFor(
    () => {
      const views = screen.UNSAFE_root.findAll(
        (node) => typeof node.type === 'string' && node.props.onLayout && !laidOut.has(node),
      );
      for (const view of views) {
        laidOut.add(view);
        act(() => void view.props.onLayout(PHONE_LAYOUT));
      }
      return query();
    },
    { timeout: 60_000 },
  );
}

export const find = (role: string, name: string) => eventually(() => screen.getAllByRole(role, { name })[0]!);

/** Finds and presses in one step, since a list may replace its cards between the two. */
export const press = (name: string) =>
  eventually(() => fireEvent.press(screen.getAllByRole('button', { name })[0]!, { nativeEvent: {} }));
