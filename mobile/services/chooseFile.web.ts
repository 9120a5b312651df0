import { MAX_IMPORT_BYTES, TOO_LARGE } from '@driver-health/core/import/outcome';
import { getDocumentAsync } from 'expo-document-picker';

export async function chooseFile(): Promise<Uint8Array | null> {
  const [chosen] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!chosen?.file) return null;
  URL.revokeObjectURL(chosen.uri);
  if (chosen.file.size > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE);
  return new Uint8Array(await chosen.file.arrayBuffer());
}
