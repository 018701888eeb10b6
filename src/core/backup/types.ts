export interface RestorePlan {
  /** Media that the backup must supply. */
  blobs: string[];
  /** Items that are live in the backup, and have been deleted here since. */
  deletedSince: number;
}

export interface RestoreResult {
  restored: number;
  conflicts: number;
}

export interface RestoreRequest {
  manifest: string;
  /** The staged attachment that holds the backup's records. */
  recordsId: string;
  reviveDeleted: boolean;
}

/** `restoreBackup` drives the last two over a picked file. */
export interface BackupApi {
  /** A URL that streams the whole library as one ZIP. */
  export(jobId?: string): Promise<string>;
  /** Checks every record, and changes nothing. */
  plan(request: RestoreRequest): Promise<RestorePlan>;
  restore(request: RestoreRequest): Promise<RestoreResult>;
}
