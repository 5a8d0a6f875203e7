import { storage } from '../api/storage';
import { useMaterials } from './materials';
import { useRecords } from './records';
import { attempt } from './toasts';

/** By collection: the store that has its `unreadable` and `newDamage`. */
export const COLLECTION_STORES = { materials: useMaterials, records: useRecords };

/** Hides a collection's notice until there is new damage. The damaged data stays. */
export function dismissDamage(name) {
  const store = COLLECTION_STORES[name];
  const { newDamage } = store.getState();
  return attempt('dismissDamage', async () => {
    await storage.transaction((transaction) => transaction.dismissDamage(name, newDamage));
    store.setState({ newDamage: [] });
  });
}
