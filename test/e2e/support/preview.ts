import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { DEFAULT_TOWN_CENTER } from '../../../dev/town';
import { launchChromium } from './browser';
import { buildPreview } from './buildPreview';

const ACTION_TIMEOUT_MS = 30_000;

/** `window.simulator` of `page`, with every method made asynchronous. */
function createSimulatorProxy(page) {
  const callMethod = (name, args) =>
    page.evaluate((call) => window.simulator[call.name](...call.args), { name, args });
  return new Proxy(
    {},
    { get: (_, name) => (name === 'then' ? undefined : (...args) => callMethod(name, args)) },
  );
}

/** Serves the static export of dev/web and starts Chromium. It needs no backend. */
export async function startPreview() {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: await buildPreview() });
  const browser = await launchChromium();
  const previewUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const pageErrors = [];

  /** Launches the app on a new phone: a page with storage of its own. */
  async function openPage({
    apiUrl,
    session = undefined,
    settings = {},
    townCenter = DEFAULT_TOWN_CENTER,
    hasScenery = false,
    width = 390,
    height = 844,
    beforeLoad = undefined,
    ...contextOptions
  }) {
    const context = await browser.newContext({ viewport: { width, height }, ...contextOptions });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((previewConfig) => Object.assign(window, { previewConfig }), {
      apiUrl,
      townCenter,
      hasScenery,
      initialSettings: settings,
      initialSession: session,
    });
    await beforeLoad?.(page);

    /** Starts the app again, as after a kill. Its storage and the simulator's settings stay. */
    async function relaunchApp() {
      await page.goto(previewUrl);
      await page.getByTestId('phone-screen').waitFor();
    }

    await relaunchApp();
    return { page, simulator: createSimulatorProxy(page), relaunchApp };
  }

  return {
    browser,
    previewUrl,
    openPage,
    /** Closes every page, and throws if one of them had an uncaught error. */
    closePages: async () => {
      await Promise.all(browser.contexts().map((context) => context.close()));
      const stacks = pageErrors.splice(0).map((error) => error.stack || error.message);
      if (stacks.length > 0) throw new Error(`Uncaught error in a page:\n${stacks.join('\n')}`);
    },
    stop: async () => {
      await browser.close();
      await server.close();
    },
  };
}
