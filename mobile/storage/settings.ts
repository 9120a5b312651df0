import AsyncStorage from '@react-native-async-storage/async-storage';
import { settingKey } from './keys';

/** Settings belong to the device and outlast a sign-out, unless their name holds the user's id. */
export function readSetting(name: string): Promise<string | null> {
  return AsyncStorage.getItem(settingKey(name));
}

export function writeSetting(name: string, value: string): Promise<void> {
  return AsyncStorage.setItem(settingKey(name), value);
}
