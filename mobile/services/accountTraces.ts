import { removeExportedCsv } from './csvFile';
import { removeNotifications } from './notifications';

/** Removes what an account leaves outside the app's storage: its notifications, and its last exported file. */
export async function clearAccountTraces(): Promise<void> {
  removeExportedCsv();
  await removeNotifications();
}
