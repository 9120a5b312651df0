import { router, useFocusEffect } from 'expo-router';

const goHome = (): void => router.replace('/');

export default function UnknownAddress(): null {
  useFocusEffect(goHome);
  return null;
}
