import initSqlJs from 'sql.js';
import { createDeviceSimulator, type DeviceState } from '../../../dev/fakes/deviceSimulator';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createMemoryStorage, createSqlJsConnection } from '../../../dev/fakes/fakeStorage';
import type { Services } from '../../presentation/services';

const sqlJs = initSqlJs();

/** The state that outlives a launch: the simulated device and its storage. */
export async function createTestPhone(deviceState: Partial<DeviceState> = {}) {
  const { Database } = await sqlJs;
  const database = new Database();
  const simulator = createDeviceSimulator({ bundledContent: 'test', ...deviceState });
  const host = {
    apiUrl: 'https://publisher.invalid',
    keyValueStorage: createMemoryStorage(),
    openDatabase: async () => createSqlJsConnection(database),
    reloadApp: jest.fn(),
  };
  return {
    ...simulator,
    reloadApp: host.reloadApp,
    createServices: (): Services => ({ ...createFakeServices(simulator, host), MapView: () => null }),
  };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
