import { create } from 'zustand';

/**
 * Sheets and dialogs lie above whatever else the window shows: the lock's cover and, on iOS, the system's
 * pickers and the app switcher's blur. They have to step aside for those.
 */
const useSystemScreens = create(() => ({ presented: 0, blurred: false, covered: false }));

export function useIsAppHidden(): boolean {
  return useSystemScreens(({ presented, blurred, covered }) => presented > 0 || blurred || covered);
}

export function setBlurred(blurred: boolean): void {
  useSystemScreens.setState({ blurred });
}

export function setCovered(covered: boolean): void {
  useSystemScreens.setState({ covered });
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
