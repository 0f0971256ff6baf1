const STORAGE_FULL_CODES = new Set(['ENOSPC', 'EDQUOT', 'EFBIG']);

export function isSystemError(error: unknown): error is Error & { code: string; syscall: string } {
  return error instanceof Error && 'code' in error && 'syscall' in error;
}

export function isStorageFullError(error: unknown): boolean {
  return isSystemError(error) && STORAGE_FULL_CODES.has(error.code);
}
