import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { newId } from '../storage/newId';
import { tokenStore } from '../storage/tokenStore';
import { serverAddress } from './api/serverAddress';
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

/** Calls back on return to the foreground, and when our server can be reached again. */
export function onChanceToSync(wake: () => void): Cancel {
  // Left to its defaults, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityShouldRun: () => AppState.currentState !== 'background',
    useNativeReachability: false,
  });
  let wasCutOff = false;
  const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === null) return;
    if (isInternetReachable && wasCutOff) wake();
    wasCutOff = !isInternetReachable;
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    wake();
    // The probe paused in the background.
    void NetInfo.refresh();
  });
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}
