import { removeExportedCsv } from './csvFile';

/** A browser has no reminders, so only the last exported file is left to remove. */
export async function clearAccountTraces(): Promise<void> {
  removeExportedCsv();
}
