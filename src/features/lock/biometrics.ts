import { biometricsAvailable, keepBiometricKey } from '@/device/biometrics';
import { workspace } from '@/device/connection';
import { i18n } from '@/i18n';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';

export function useBiometricsAvailable(): boolean {
  return useWorkspaceQuery(['biometrics'], biometricsAvailable).data ?? false;
}

export async function disableBiometrics(): Promise<void> {
  await workspace.lock.disableBiometrics();
  await keepBiometricKey(null, i18n.t('lock.biometrics'));
}

export async function enableBiometrics(password: string): Promise<void> {
  const key = await workspace.lock.enableBiometrics(password);
  try {
    await keepBiometricKey(key, i18n.t('lock.biometrics'));
  } catch (error) {
    await disableBiometrics();
    throw error;
  }
}
