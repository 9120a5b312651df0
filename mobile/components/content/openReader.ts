import { router } from 'expo-router';

export function openReader(id: string): void {
  router.navigate({ pathname: '/read', params: { id } });
}
