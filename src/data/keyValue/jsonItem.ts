import type { KeyValueStorage } from '../../domain/services/storageServices';
import { createTaskQueue } from '../../domain/taskQueue';

export interface JsonItem {
  readValue(): Promise<object>;
  /** Stores and returns the result of `transform`. No other operation on the item runs in between. */
  updateValue(transform: (stored: object) => object): Promise<object>;
  deleteValue(): Promise<void>;
}

/** A missing or corrupt value reads as an empty object. */
function parseObject(json: string | null): object {
  try {
    return { ...JSON.parse(json ?? '{}') };
  } catch {
    return {};
  }
}

export function createJsonItem(storage: KeyValueStorage, key: string): JsonItem {
  const enqueueTask = createTaskQueue();
  return {
    readValue: () => enqueueTask(async () => parseObject(await storage.getItem(key))),
    updateValue: (transform) =>
      enqueueTask(async () => {
        const value = transform(parseObject(await storage.getItem(key)));
        await storage.setItem(key, JSON.stringify(value));
        return value;
      }),
    deleteValue: () => enqueueTask(() => storage.removeItem(key)),
  };
}
