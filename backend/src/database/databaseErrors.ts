import pg from 'pg';

export const SQLSTATE = {
  uniqueViolation: '23505',
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  undefinedDatabase: '3D000',
  insufficientPrivilege: '42501',
  duplicateDatabase: '42P04',
} as const;

/**
 * SQLSTATE classes that no request causes: connection, authorization, missing database, rollback,
 * resources, object state, operator intervention and system error; and a read-only standby.
 */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|55|57|58|25006)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH'];
/** node-postgres gives these failures no code. */
const DRIVER_FAILURE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client .* is not queryable)/;

export function hasSqlState(error: unknown, ...codes: string[]): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '' } = error as NodeJS.ErrnoException;
  return (
    ['connect', 'getaddrinfo'].includes(syscall) ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_FAILURE_MESSAGE.test(error.message)
  );
}
