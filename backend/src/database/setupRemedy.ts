import os from 'node:os';

import pg from 'pg';

import type { ConnectionConfig } from './connectionConfig';
import { hasSqlState, isDatabaseUnavailable, SQLSTATE } from './databaseErrors';

function quoteShellArgument(argument: string): string {
  return /^[\w.-]+$/.test(argument) ? argument : `'${argument.replaceAll("'", `'\\''`)}'`;
}

function formatSuperuserCommand(...words: string[]): string {
  return `  sudo -u postgres ${words.map(quoteShellArgument).join(' ')}`;
}

export function formatCreateDatabaseCommand({ user, database }: ConnectionConfig): string {
  return formatSuperuserCommand('createdb', '-O', user, '-E', 'UTF8', '-T', 'template0', database);
}

function listRemedyLines(error: Error, config: ConnectionConfig): string[] | null {
  const { host, port, user, database } = config;
  const { message } = error;
  const isSocket = host.startsWith('/');
  const role = pg.escapeIdentifier(user);
  const passwordLines = [
    `  DATABASE_URL=postgresql://${encodeURIComponent(user)}:PASSWORD@${isSocket ? 'localhost' : host}:${port}/${database}`,
    'Percent-encode special characters in the password. To set a new one:',
    formatSuperuserCommand('psql', '-c', `\\password ${role}`),
  ];

  if (/^SASL: .*password must be/.test(message)) {
    return [`PostgreSQL needs a password for the role "${user}". Set:`, ...passwordLines];
  }
  if (!(error instanceof pg.DatabaseError)) {
    if (!isDatabaseUnavailable(error)) return null;
    return [
      `No PostgreSQL server answers at ${isSocket ? `${host}/.s.PGSQL.` : `${host}:`}${port}. Install and start one:`,
      '  Debian, Ubuntu: sudo apt install postgresql && sudo service postgresql start',
      '  macOS: brew install postgresql@17 && brew services start postgresql@17',
      'Or set DATABASE_URL to the address of a running server.',
    ];
  }
  if (error.code === SQLSTATE.invalidPassword) {
    return [
      `PostgreSQL refused the password of the role "${user}". Correct it in:`,
      ...passwordLines,
      'If the role does not exist yet, create it:',
      formatSuperuserCommand('createuser', '--createdb', '--pwprompt', user),
    ];
  }
  if (error.code === SQLSTATE.invalidAuthorization) {
    // The server translates `message`, but not `routine`.
    if (error.routine === 'InitializeSessionUserId') {
      return [
        `PostgreSQL has no role "${user}" that can log in. Create it:`,
        formatSuperuserCommand('createuser', '--createdb', user),
      ];
    }
    if (error.routine === 'auth_failed' && isSocket) {
      return [
        `Over its Unix socket, PostgreSQL does not accept the system user "${os.userInfo().username}" as the role "${user}". Connect with a password:`,
        ...passwordLines,
      ];
    }
    return [
      `PostgreSQL refused the connection: ${message}.`,
      `Allow the role "${user}" in the server's pg_hba.conf, or add ?sslmode=verify-full to DATABASE_URL if the server requires TLS.`,
    ];
  }
  if (error.code === SQLSTATE.undefinedDatabase) {
    return [
      `The database "${database}" does not exist. Correct DATABASE_URL, or create it:`,
      formatCreateDatabaseCommand(config),
    ];
  }
  if (error.code === SQLSTATE.insufficientPrivilege && error.routine === 'createdb') {
    return [
      `The role "${user}" needs the CREATEDB privilege to create the database "${database}". Grant it:`,
      formatSuperuserCommand('psql', '-c', `ALTER ROLE ${role} CREATEDB`),
    ];
  }
  if (hasSqlState(error, SQLSTATE.insufficientPrivilege)) {
    const statement = `ALTER DATABASE ${pg.escapeIdentifier(database)} OWNER TO ${role}`;
    return [
      `The role "${user}" lacks a privilege in the database "${database}": ${message}.`,
      'If another role created its tables, name that role or another database in DATABASE_URL. Otherwise make this role the owner:',
      formatSuperuserCommand('psql', '-c', statement),
    ];
  }
  return isDatabaseUnavailable(error)
    ? [`PostgreSQL is not ready: ${message}. Try again in a moment.`]
    : null;
}

/** Returns the cause and exact remedy if `error` comes from the database's setup, else null. */
export function findSetupRemedy(error: unknown, config: ConnectionConfig): string | null {
  return error instanceof Error ? (listRemedyLines(error, config)?.join('\n') ?? null) : null;
}
