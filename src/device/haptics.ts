import { selectionAsync } from 'expo-haptics';

/** A light tick under the finger. A device without a motor stays silent. */
export function tap(): void {
  selectionAsync().catch(() => undefined);
}
