import AsyncStorage from '@react-native-async-storage/async-storage';
import { settingKey } from './keys';

/** Settings belong to the device, not to a user, so they outlast a sign-out. */
export function readSetting(name: string): Promise<string | null> {
  return AsyncStorage.getItem(settingKey(name));
}

export function writeSetting(name: string, value: string): Promise<void> {
  return AsyncStorage.setItem(settingKey(name), value);
}
