import type * as Phone from './biometrics';

// The desktop window has no store that biometrics guard, so it always asks for the password.
export const biometricsAvailable: typeof Phone.biometricsAvailable = async () => false;
export const keepBiometricKey: typeof Phone.keepBiometricKey = async () => undefined;
export const releaseBiometricKey: typeof Phone.releaseBiometricKey = async () => null;
