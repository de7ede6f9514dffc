import { createServices } from '../core/services';
import type { Ports } from '../ports';
import { createAppStore } from '../redux/store';

const running = new WeakMap<Ports, ReturnType<typeof start>>();

/**
 * Starts the core once. Android may mount the app again while its JavaScript,
 * and an import under way, live on.
 */
export function startApp(ports: Ports) {
  const app = running.get(ports) ?? start(ports);

  running.set(ports, app);
  app.catch(() => running.delete(ports));
  return app;
}

async function start(ports: Ports) {
  const services = await createServices(ports);
  return { services, ...createAppStore(services) };
}
