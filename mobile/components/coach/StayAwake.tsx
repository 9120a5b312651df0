import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted, since the hands are busy with the exercise. */
export function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
