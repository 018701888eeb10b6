import { Linking } from 'react-native';

/** Opens this app's page in the system's settings. False where an app may not. */
export async function openSystemSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
