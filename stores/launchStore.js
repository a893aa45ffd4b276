import { createStore } from 'zustand/vanilla';
import { connectToDatabase, NewerSchemaError } from '../database/connection';
import { createStores } from './createStores';
import { startLifecycle } from './lifecycle';

/**
 * Opens the database and creates the other stores. After `launchApp`, either `stores` is set, or
 * `failure` is 'newerSchema', 'openFailed' or 'resetFailed'. Once `stores` is set, `launchApp` and
 * `resetDatabase` do nothing.
 */
export function createLaunchStore(services) {
  let database = null;
  let stopLifecycle = null;

  return createStore((set, get) => ({
    stores: null,
    failure: null,

    launchApp() {
      if (get().stores) {
        return;
      }
      try {
        database = connectToDatabase(services.openDatabase);
        const stores = createStores({ services, database });
        stopLifecycle = startLifecycle({ services, stores });
        set({ stores, failure: null });
      } catch (error) {
        get().closeApp();
        set({ failure: error instanceof NewerSchemaError ? 'newerSchema' : 'openFailed' });
      }
    },

    closeApp() {
      stopLifecycle?.();
      database?.closeSync();
      stopLifecycle = null;
      database = null;
      set({ stores: null });
    },

    /** Deletes a database that cannot be opened, and launches with an empty one. */
    resetDatabase() {
      if (get().stores) {
        return;
      }
      try {
        services.deleteDatabase();
      } catch {
        set({ failure: 'resetFailed' });
        return;
      }
      get().launchApp();
    },
  }));
}
