export type PurchaseResult = { ok: true } | { ok: false; reason: 'refused' | 'unreachable' };

/** Hides the stores' billing. Nothing that a user has made ever depends on its answer. */
export interface Entitlement {
  isUnlocked(): Promise<boolean>;
  purchase(): Promise<PurchaseResult>;
}

/** The app is paid for at download, so whoever runs it has bought it. */
export const PAID_AT_DOWNLOAD: Entitlement = {
  isUnlocked: async () => true,
  purchase: async () => ({ ok: true }),
};
