import Constants from 'expo-constants';

const DEV_SERVER_PORT = 3000;

/** A release build has the address built in. In development the API runs beside Expo's dev server. */
export function serverAddress(): string {
  const devMachine = Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '') ?? 'localhost';
  return (process.env.EXPO_PUBLIC_API_URL || `http://${devMachine}:${DEV_SERVER_PORT}`).replace(/\/+$/, '');
}
