import { create } from 'zustand';

/**
 * iOS keeps the app's sheets and dialogs above whatever else the window shows, its own pickers and the app
 * switcher's blur included. They have to step aside for those.
 */
const useSystemScreens = create(() => ({ presented: 0, blurred: false }));

export function useIsSystemInFront(): boolean {
  return useSystemScreens(({ presented, blurred }) => presented > 0 || blurred);
}

export function setBlurred(blurred: boolean): void {
  useSystemScreens.setState({ blurred });
}

/** Waits for a picker or share sheet of the system's, which is in front until `closed` settles. */
export async function inFront<Result>(closed: Promise<Result>): Promise<Result> {
  const count = (change: number): void =>
    useSystemScreens.setState(({ presented }) => ({ presented: presented + change }));
  count(1);
  try {
    return await closed;
  } finally {
    count(-1);
  }
}
