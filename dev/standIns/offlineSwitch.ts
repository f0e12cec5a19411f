import type { RealtimeClient } from '../../src/lib/firebase/realtime';
import type { NetworkMonitor, Unsubscribe } from '../../src/lib/services';
import { EMULATOR_PORTS } from '../emulators/config';
import { devSettings } from './devSettings';

function isOffline(): boolean {
  return devSettings.getState().isOffline;
}

/** Makes requests to the emulators fail while the offline switch is on. */
export function installOfflineFetch(host: string): void {
  const originalFetch = globalThis.fetch;
  const origins = Object.values(EMULATOR_PORTS).map((port) => `http://${host}:${port}/`);
  globalThis.fetch = (input, init) => {
    const isBlocked = isOffline() && origins.some((origin) => String(input).startsWith(origin));
    return isBlocked ? Promise.reject(new TypeError('Network request failed')) : originalFetch(input, init);
  };
}

export function createSwitchableNetwork(network: NetworkMonitor): NetworkMonitor {
  return {
    onChange(listener) {
      let isConnected = true;
      const notifyListener = (): void => listener(isConnected && !isOffline());
      const subscriptions = [
        devSettings.subscribe(notifyListener),
        network.onChange((nextIsConnected) => {
          isConnected = nextIsConnected;
          notifyListener();
        }),
      ];
      notifyListener();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Stops each listener while the offline switch is on. */
export function createSwitchableRealtime(realtime: RealtimeClient): RealtimeClient {
  return {
    watchQuery(createQuery, listener) {
      let stopListener: Unsubscribe | undefined;
      function applySwitch(): void {
        if (isOffline()) {
          stopListener?.();
          stopListener = undefined;
        } else {
          stopListener ??= realtime.watchQuery(createQuery, listener);
        }
      }

      const unsubscribe = devSettings.subscribe(applySwitch);
      applySwitch();
      return () => {
        unsubscribe();
        stopListener?.();
      };
    },
  };
}
