import { getDocumentAsync } from 'expo-document-picker';
import { base64Of } from './readPicked';

export interface PickedFile {
  name: string;
  base64: string;
}

/** Lets the user choose one file of any type: a phone knows no type for a `.lif`. */
export async function pickFile(maxBytes: number): Promise<PickedFile | 'cancelled' | 'too_large'> {
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  if (!asset) return 'cancelled';
  if ((asset.size ?? 0) > maxBytes) return 'too_large';
  return { name: asset.name, base64: await base64Of(asset) };
}
