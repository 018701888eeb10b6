import { t } from 'i18next';
import { biometricsAvailable, keepBiometricKey } from '@/device/biometrics';
import { workspace } from '@/device/connection';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';

export function useBiometricsAvailable(): boolean {
  return useWorkspaceQuery(['biometrics'], biometricsAvailable).data ?? false;
}

export async function disableBiometrics(): Promise<void> {
  await workspace.lock.disableBiometrics();
  await keepBiometricKey(null, t('lock.biometrics'));
}

export async function enableBiometrics(password: string): Promise<void> {
  const key = await workspace.lock.enableBiometrics(password);
  try {
    await keepBiometricKey(key, t('lock.biometrics'));
  } catch (error) {
    await disableBiometrics();
    throw error;
  }
}
