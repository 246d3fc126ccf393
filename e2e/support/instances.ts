import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { getDatabaseUrl } from './environment';

/** A dev server process that one test owns. */
export interface Instance {
  url: string;
  /** The address of the in-memory Redis, which the process runs unless it has a REDIS_URL. */
  ownRedisUrl: string;
  /** Starts the process again, on the same ports and data. */
  start: () => Promise<void>;
  stop: (signal: NodeJS.Signals) => Promise<void>;
}

type Environment = Record<string, string | undefined>;

const SERVER_PATH = path.join(__dirname, '../../.cache/flows/server');

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address();
  await once(listener.close(), 'close');
  if (address === null || typeof address === 'string')
    throw new Error(`expected a TCP address, got ${address}`);
  return address.port;
}

async function launchInstance(environment: Environment, shouldReset: boolean): Promise<Instance> {
  const [port, redisPort] = await Promise.all([findFreePort(), findFreePort()]);
  const url = `http://127.0.0.1:${port}`;
  let server: ChildProcess;

  async function stop(signal: NodeJS.Signals) {
    if (server.kill(signal)) await once(server, 'exit');
  }

  async function start(...flags: string[]) {
    server = spawn(SERVER_PATH, ['-seed=false', `-redis-address=127.0.0.1:${redisPort}`, ...flags], {
      env: { ...process.env, HOST: '127.0.0.1', PORT: String(port), DATABASE_POOL_SIZE: '4', ...environment },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    try {
      await expect(() => fetch(`${url}/healthz`)).toPass({ intervals: [100], timeout: 30_000 });
    } catch (error) {
      await stop('SIGKILL');
      throw error;
    }
  }

  await start(`-reset=${shouldReset}`);
  return { url, ownRedisUrl: `redis://127.0.0.1:${redisPort}`, start, stop };
}

interface Fixtures {
  /** Starts a server. All instances of a test share a database that starts empty. */
  startInstance: (environment?: Environment) => Promise<Instance>;
}

/** Playwright's `test` with the `startInstance` fixture, which ends its processes after the test. */
export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  startInstance: async ({}, provideFixture, testInfo) => {
    const databaseUrl = new URL(getDatabaseUrl());
    databaseUrl.pathname += `_worker_${testInfo.parallelIndex}`;
    const sharedEnvironment = {
      DATABASE_URL: databaseUrl.toString(),
      REDIS_PREFIX: `sepal_${randomUUID()}`,
      MEDIA_DIRECTORY: testInfo.outputPath('media'),
    };
    const instances: Instance[] = [];

    await provideFixture(async (environment) => {
      const instance = await launchInstance({ ...sharedEnvironment, ...environment }, instances.length === 0);
      instances.push(instance);
      return instance;
    });

    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  },
});
