import { create } from 'zustand';

export type PermissionKind = 'microphone' | 'speech' | 'photos' | 'camera' | 'localNetwork';

export const useRefusedPermission = create<PermissionKind | null>(() => null);

/** Says why a refused permission is needed, and offers "Open settings". */
export function explainPermission(kind: PermissionKind): void {
  useRefusedPermission.setState(kind);
}
