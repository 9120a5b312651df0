import { MAX_IMPORT_BYTES, TOO_LARGE } from '@driver-health/core/import/outcome';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The bytes of a file that the driver picks, or null if they back out. */
export async function chooseFile(): Promise<Uint8Array | null> {
  // Any type, because Android's providers each give CSV another and grey out the rest.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  try {
    if ((assets[0].size ?? file.size) > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE);
    return await file.bytes();
  } finally {
    // iOS always hands over a copy, which may hold private appointments. Android hands over the original.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}
