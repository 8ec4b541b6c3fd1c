import { createCatalogIndex } from '../../core/catalog/catalogIndex';
import type { Clock, ServerDependencies } from '../../server/context';
import { loadCatalog } from '../../server/loadCatalog';
import { createSandboxStore, type SandboxStore } from '../billing/createSandboxStore';
import { type FakeCamera, startFakeCamera } from '../camera/startFakeCamera';
import { type MailInbox, startMailInbox } from '../mail/startMailInbox';
import { type FakeNoaa, startFakeNoaa } from '../noaa/startFakeNoaa';
import { createPushRecorder, type PushRecorder } from '../push/createPushRecorder';

/** A fake for each external service that the server uses. */
export interface Fakes {
  noaa: FakeNoaa;
  mail: MailInbox;
  camera: FakeCamera;
  store: SandboxStore;
  push: PushRecorder;
}

interface RunningFakes extends Fakes {
  /** Connects a server to `camera`, `store` and `push`. Settings connect it to the others. */
  dependencies: Omit<ServerDependencies, 'settings'>;
  close: () => Promise<void>;
}

export async function startFakes(clock: Clock, catalogPath?: string): Promise<RunningFakes> {
  const { catalog } = await loadCatalog(catalogPath);
  const [noaa, mail, camera] = await Promise.all([
    startFakeNoaa({ clock, catalog }),
    startMailInbox(),
    startFakeCamera(clock),
  ]);
  const store = createSandboxStore(clock);
  const push = createPushRecorder(clock);
  const dependencies = {
    clock,
    catalog: createCatalogIndex(camera.replaceCameras(catalog)),
    receiptVerifier: store,
    pushSender: push,
  };

  async function close(): Promise<void> {
    await Promise.all([noaa.close(), mail.close(), camera.close()]);
  }
  return { noaa, mail, camera, store, push, dependencies, close };
}
