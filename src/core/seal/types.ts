export interface SealApi {}
