export interface RestorePlan {
  /** Media that the backup must supply. */
  blobs: string[];
  /** Items that are live in the backup, and have been deleted here since. */
  deletedSince: number;
}

/** Media that could not be read when a backup was made. */
export interface BackupGaps {
  files: number;
  /** The items that they belong to. */
  itemIds: string[];
}

export interface RestoreResult {
  restored: number;
  conflicts: number;
  /** What this device lacks too. */
  gaps?: BackupGaps;
}

export interface RestoreRequest {
  manifest: string;
  /** The staged attachment that holds the backup's records. */
  recordsId: string;
  reviveDeleted: boolean;
}

/** `restoreBackup` drives the last two over a picked file. */
export interface BackupApi {
  /** A URL that streams the whole library as one ZIP. A `backedUp` event follows its last byte. */
  export(jobId?: string): Promise<string>;
  /** Checks every record, and changes nothing. */
  plan(request: RestoreRequest): Promise<RestorePlan>;
  restore(request: RestoreRequest): Promise<RestoreResult>;
}
