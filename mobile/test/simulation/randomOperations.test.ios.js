// The `.ios` suffix runs this file under one preset: the code under test has no platform branch.
import { pageSchema } from '../../src/document/projectSchema';
import { selectCurrentPage } from '../../src/store/editorSlice';
import { selectToast } from '../../src/store/toastSlice';
import { mockHttp } from '../support/httpMock';
import { createMemoryDevice } from '../support/memoryDevice';
import { createPhotoBytes } from '../support/rendering';
import { createTestApp } from '../support/testApp';
import { createFaultInjector } from './faultInjector';
import { createOperationContext } from './operationContext';
import { OPERATIONS, pickOperation } from './operations';
import { createRandomValues } from './randomValues';
import { createStorageModel } from './storageModel';

// The clock is fake, so that autosave runs at the same operations in every run.
jest.mock('../../src/utils/scheduling', () => ({ yieldToEventLoop: async () => {} }));
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'hrtime'] });

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OPERATION_COUNT = 5000;
const RESTART_PROBABILITY = 0.005;
const LIMIT_TITLES = ['This page is full', 'This book is full'];
const FAULT_NAMES = ['crash', 'failedWrite', 'fullDisk', 'restart'];

/** The new process gets a copy of the storage, which the previous one can no longer change. */
async function launchApp(model, previousDevice = createMemoryDevice()) {
  jest.clearAllTimers();
  const device = createMemoryDevice();
  for (const [uri, entry] of previousDevice.disk.entries) await device.disk.setEntry(uri, entry);
  for (const [key, value] of previousDevice.keyValueStore.values) {
    await device.keyValueStore.setItem(key, value);
  }

  const app = await createTestApp({ device });
  const edges = createPhotoBytes({ width: 8, height: 8, colors: [['#00000000', '#FFFFFF']] });
  mockHttp(app.services.apiClient, { 'POST /media/remove-background': { data: edges.buffer } });
  await model.verifyProjects(app);
  model.observeRepository(app.services.projects);
  return app;
}

async function runOperation(operation, context) {
  try {
    await operation.run(context);
  } catch (error) {
    if (!LIMIT_TITLES.includes(error.title)) throw error;
  }
}

test(`${OPERATION_COUNT} random operations with faults lose no completed save (seed ${SEED})`, async () => {
  const random = createRandomValues(SEED);
  const model = createStorageModel();
  const missingEvents = new Set([...FAULT_NAMES, ...OPERATIONS.map(({ name }) => name)]);
  const recordEvent = (name) => missingEvents.delete(name);
  let app = await launchApp(model);
  let injector = createFaultInjector(app.device.disk, random, recordEvent);

  for (let index = 0; index < OPERATION_COUNT; index++) {
    const context = createOperationContext(app, random);
    const operation = pickOperation(context);
    const outcome = await injector.runWithFaults(() => runOperation(operation, context));
    // A refused edit shows a toast instead of throwing.
    const hasNewToast = selectToast(app.store.getState()) !== selectToast(context.state);
    if (outcome === 'completed' && !hasNewToast) recordEvent(operation.name);

    const page = selectCurrentPage(app.store.getState());
    const error = page && pageSchema.safeParse(page).error;
    if (error)
      throw new Error(`${operation.name} at index=${index} left an invalid page: ${error}`);

    if (outcome === 'crashed' || random.pickBoolean(RESTART_PROBABILITY)) {
      recordEvent('restart');
      app = await launchApp(model, app.device);
      injector = createFaultInjector(app.device.disk, random, recordEvent);
    }
  }

  await launchApp(model, app.device);
  expect([...missingEvents]).toEqual([]);
});
