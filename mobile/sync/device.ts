import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { newId } from '../storage/newId';
import { tokenStore } from '../storage/tokenStore';
import { serverAddress } from './api/serverAddress';
import type { Observable } from './observable';
import type { Cancel, Platform } from './platform';

/** The real phone or browser. */
export const device: Platform = {
  store: AsyncStorage,
  tokens: tokenStore,
  loadNetwork: async () => (await import('./api/network')).network,
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
  newId,
};

/** Calls back on return to the foreground, and when the network or our server can be reached again. */
export function onChanceToSync(isCutOff: Observable<boolean>, wake: () => void): Cancel {
  // Left to its defaults, NetInfo would probe a Google address. While calls get through, there is nothing to probe for.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityShouldRun: () => isCutOff.get() && AppState.currentState !== 'background',
    useNativeReachability: false,
  });
  let last: NetInfoState | undefined;
  const stopNetInfo = NetInfo.addEventListener((is) => {
    const was = last ?? is;
    last = is;
    if ((is.isConnected && !was.isConnected) || (is.isInternetReachable && !was.isInternetReachable)) wake();
  });
  const probe = (): void => void (isCutOff.get() && NetInfo.refresh());
  const stopProbing = isCutOff.subscribe(probe);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    wake();
    probe();
  });
  return () => {
    stopNetInfo();
    stopProbing();
    foreground.remove();
  };
}
