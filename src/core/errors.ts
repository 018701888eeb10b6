/**
 * A failure that the user can be told about. `code` is `<namespace>.<name>`: the interface shows the
 * string `errors.<name>` of that namespace's catalogue, filled in with `details`.
 */
export class AppError extends Error {
  constructor(
    readonly code: `${string}.${string}`,
    readonly details: Record<string, string | number> = {},
  ) {
    super(code);
    this.name = 'AppError';
  }
}

export function hasCode(error: unknown, code: AppError['code']): error is AppError {
  return error instanceof AppError && error.code === code;
}

const DISK_FULL = /ENOSPC|SQLITE_FULL|disk is full|no space left|enough space/i;

/** Names the cause of whatever a port threw. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const cause = error instanceof Error ? error.message : String(error);
  return DISK_FULL.test(cause) ? new AppError('core.diskFull') : new AppError('core.unexpected', { cause });
}
