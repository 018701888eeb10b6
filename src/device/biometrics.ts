import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const KEY = 'biometric-key';
/** Its own service: Android keeps one kind of key, with or without authentication, in each. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

export async function biometricsAvailable(): Promise<boolean> {
  return SecureStore.canUseBiometricAuthentication() && (await LocalAuthentication.isEnrolledAsync());
}

/** Keeps a key that only a face or fingerprint releases; null removes it. */
export async function keepBiometricKey(key: string | null, authenticationPrompt: string): Promise<void> {
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
  if (key !== null) await SecureStore.setItemAsync(KEY, key, { ...OPTIONS, authenticationPrompt });
}

/** Null when the user cancels, is not recognised, or has changed their biometrics: the password remains. */
export function releaseBiometricKey(authenticationPrompt: string): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, { ...OPTIONS, authenticationPrompt }).catch(() => null);
}
