import type { CsvFile } from '@driver-health/core/export/diaryCsv';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportFolder = (): Directory => new Directory(Paths.cache, 'export');

export function removeExportedCsv(): void {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

/**
 * On Android the share resolves before the receiving app has read the file,
 * so it stays until the next export or until sign-out.
 */
export async function handOverCsv({ name, text }: CsvFile): Promise<void> {
  removeExportedCsv();
  const folder = exportFolder();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: 'Export your diary',
  });
}
