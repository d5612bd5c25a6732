import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SAVE_DELAY_MS = 1200;

/** Holds usage amounts while the user is still tapping, so that a run of taps is one mutation. */
export interface UsageBuffer {
  /** The concentrate amounts that are not saved yet, by product id. */
  store: StoreApi<Record<string, string | undefined>>;
  setAmount(productId: string, concentrateUsed: string): void;
  /** Saves every held amount now. */
  flush(): Promise<void>;
}

export function createUsageBuffer(
  saveAmount: (productId: string, concentrateUsed: string) => Promise<unknown>,
): UsageBuffer {
  const store: UsageBuffer['store'] = createStore(() => ({}));
  const mutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveAmounts(): Promise<void> {
    for (const [productId, amount] of Object.entries(store.getState())) {
      if (amount === undefined) continue;
      await saveAmount(productId, amount);
      // A tap during the save has replaced `amount`, and stays for the next flush.
      if (store.getState()[productId] === amount) store.setState({ [productId]: undefined });
    }
  }

  function flush(): Promise<void> {
    clearTimeout(timer);
    return mutex.runExclusive(saveAmounts);
  }

  function setAmount(productId: string, concentrateUsed: string): void {
    store.setState({ [productId]: concentrateUsed });
    clearTimeout(timer);
    timer = setTimeout(flush, SAVE_DELAY_MS);
  }

  return { store, setAmount, flush };
}
