import type { CsvFile } from '@driver-health/core/export/diaryCsv';

let exportedUrl: string | null = null;

export function removeExportedCsv(): void {
  if (exportedUrl !== null) URL.revokeObjectURL(exportedUrl);
  exportedUrl = null;
}

export async function handOverCsv({ name, text }: CsvFile): Promise<void> {
  removeExportedCsv();
  exportedUrl = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: exportedUrl, download: name }).click();
}
