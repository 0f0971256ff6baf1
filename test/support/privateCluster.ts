import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from './freePort';

const DEBIAN_VERSIONS_DIRECTORY = '/usr/lib/postgresql';

function findBinaryDirectory() {
  const debianDirectories = existsSync(DEBIAN_VERSIONS_DIRECTORY)
    ? readdirSync(DEBIAN_VERSIONS_DIRECTORY).map((version) =>
        path.join(DEBIAN_VERSIONS_DIRECTORY, version, 'bin'),
      )
    : [];
  return [...process.env.PATH.split(path.delimiter), ...debianDirectories].find((directory) =>
    ['initdb', 'pg_ctl', 'postgres'].every((name) => existsSync(path.join(directory, name))),
  );
}

/** PostgreSQL refuses to run as root. */
function getServerAccount() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const getId = (option) => Number(execFileSync('id', [option, 'nobody'], { encoding: 'utf8' }));
  return { uid: getId('-u'), gid: getId('-g') };
}

const binaryDirectory = findBinaryDirectory();

export const requiresServerBinaries = {
  skip: !binaryDirectory && 'the PostgreSQL server binaries are not installed',
};

/**
 * Starts a throw-away PostgreSQL server with Debian's stock authentication: peer on the socket and
 * SCRAM over TCP.
 */
export async function startPrivateCluster() {
  // Not TMPDIR: a socket's path is limited to about 100 bytes, and `nobody` must reach it.
  const directory = await mkdtemp('/tmp/thenabouts-cluster-');
  const account = getServerAccount();
  const port = await findFreePort();
  await writeFile(path.join(directory, 'password'), 'admin');
  for (const name of ['.', 'password']) {
    await chown(path.join(directory, name), account.uid, account.gid);
  }

  const runTool = (name, ...toolArguments) =>
    promisify(execFile)(path.join(binaryDirectory, name), ['--pgdata=data', ...toolArguments], {
      cwd: directory,
      env: { LC_ALL: 'C' },
      ...account,
    });
  const serverOptions = `-p ${port} -k ${directory} -h 127.0.0.1 -c shared_buffers=16MB -c fsync=off`;
  const cluster = {
    port,
    socketDirectory: directory,
    superuserUrl: `postgresql://cluster_admin:admin@127.0.0.1:${port}/postgres`,
    start: () => runTool('pg_ctl', '--log=log', `--options=${serverOptions}`, 'start'),
    /** `mode` is 'fast', or 'immediate' for a crash that needs recovery. */
    stop: (mode) => runTool('pg_ctl', `--mode=${mode}`, 'stop'),
    async destroy() {
      if (existsSync(path.join(directory, 'data/postmaster.pid'))) await cluster.stop('immediate');
      await rm(directory, { recursive: true, force: true });
    },
  };
  const initOptions =
    '--username=cluster_admin --pwfile=password --auth-local=peer --auth-host=scram-sha-256 --no-sync';
  await runTool('initdb', ...initOptions.split(' '));
  await cluster.start();
  return cluster;
}
