import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { watchOtherTabs } from './other-tabs';
import { reportProblem } from './problems';
import { decodeRecord, encodeRecord, type RecordFormat } from './record-format';

const ERASABLE_ROOT = 'pet-camera/';
const KEPT_ROOT = 'pet-camera-kept/';

export interface CollectionState<Value> {
  loaded: boolean;
  records: Record<string, Value>;
  /** How many records are stored but not in `records`: damaged ones, and a newer version's. */
  unreadable: number;
}

/** A write resolves to false when it failed. The user is then told, and the state is as it was. */
export interface Collection<Value> {
  useStore: UseBoundStore<StoreApi<CollectionState<Value>>>;
  ready: Promise<void>;
  put(id: string, value: Value): Promise<boolean>;
  /** Changes the record as it is stored now, whoever wrote it. One that is gone stays gone. */
  update(id: string, change: (stored: Value) => Value): Promise<boolean>;
  remove(...ids: string[]): Promise<boolean>;
}

interface CollectionOptions<Value> extends RecordFormat<Value> {
  name: string;
  /** Spares the collection from `eraseCollections`. */
  keptOnErase?: boolean;
}

class NewerVersionError extends Error {}

const loaders: (() => Promise<void>)[] = [];
let lastJob: Promise<unknown> = Promise.resolve();

/** Jobs run one by one, so no write overtakes a load or another write. A job must not reject. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job);
  lastJob = result;
  return result;
}

function write(job: () => Promise<void>): Promise<boolean> {
  return inTurn(async () => {
    try {
      await job();
      return true;
    } catch (error) {
      reportProblem(error instanceof NewerVersionError ? 'newer-version' : 'write-failed');
      return false;
    }
  });
}

/**
 * A set of records that outlives the app. Each has a key to itself, so neither a damaged record,
 * nor a failed write, nor a second tab can harm the others.
 */
export function createCollection<Value>({
  name,
  keptOnErase,
  ...format
}: CollectionOptions<Value>): Collection<Value> {
  const root = (keptOnErase ? KEPT_ROOT : ERASABLE_ROOT) + name;
  const folder = `${root}/`;
  const asideFolder = `${root}.damaged/`;
  const useStore = create<CollectionState<Value>>(() => ({
    loaded: false,
    records: {},
    unreadable: 0,
  }));

  async function load(): Promise<void> {
    try {
      const keys = await AsyncStorage.getAllKeys();
      const stored = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(folder)));
      const sound = stored.flatMap(([key, text]) => {
        const record = decodeRecord(text, format);
        return record.state === 'sound' ? [[key.slice(folder.length), record.value] as const] : [];
      });
      const setAside = keys.filter((key) => key.startsWith(asideFolder)).length;
      const unreadable = stored.length - sound.length + setAside;
      useStore.setState({ loaded: true, records: Object.fromEntries(sound), unreadable });
    } catch {
      useStore.setState(({ unreadable }) => ({ loaded: true, unreadable: unreadable || 1 }));
      reportProblem('read-failed');
    }
  }

  /** Reads a record that is about to be replaced, and makes sure that nothing is lost with it. */
  async function claim(id: string): Promise<Value | undefined> {
    const text = await AsyncStorage.getItem(folder + id);
    const record = decodeRecord(text, format);
    if (record.state === 'newer') throw new NewerVersionError();
    if (record.state === 'damaged' && text !== null) {
      await AsyncStorage.setItem(`${asideFolder}${id}/${Date.now()}`, text);
      await AsyncStorage.removeItem(folder + id);
    }
    return record.state === 'sound' ? record.value : undefined;
  }

  async function save(id: string, value: Value): Promise<void> {
    await AsyncStorage.setItem(folder + id, encodeRecord(value, format));
    useStore.setState(({ records }) => ({ records: { ...records, [id]: value } }));
  }

  async function discard(id: string): Promise<void> {
    await claim(id);
    await AsyncStorage.removeItem(folder + id);
    const records = { ...useStore.getState().records };
    delete records[id];
    useStore.setState({ records });
  }

  let reloadWaits = false;
  watchOtherTabs((key) => {
    if (reloadWaits || (key !== null && !key.startsWith(folder))) return;
    reloadWaits = true;
    void inTurn(() => {
      reloadWaits = false;
      return load();
    });
  });
  loaders.push(load);

  return {
    useStore,
    ready: inTurn(load),
    put: (id, value) =>
      write(async () => {
        await claim(id);
        await save(id, value);
      }),
    update: (id, change) =>
      write(async () => {
        const stored = await claim(id);
        if (stored !== undefined) await save(id, change(stored));
      }),
    remove: (...ids) =>
      write(async () => {
        for (const id of ids) await discard(id);
      }),
  };
}

/** Erases every collection not marked `keptOnErase`, opened or not, unreadable records included. */
export function eraseCollections(): Promise<boolean> {
  return write(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ERASABLE_ROOT));
    await AsyncStorage.multiRemove(keys);
    await Promise.all(loaders.map((load) => load()));
  });
}
