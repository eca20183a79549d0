import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Lets the user choose one photo. Of all that the file knows, only its size is kept. */
export async function pickPhoto(): Promise<Photo | 'cancelled' | 'denied' | 'unreadable'> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], exif: false });
  if (!assets?.[0]) return 'cancelled';
  const { uri, width, height } = assets[0];
  return width > 0 && height > 0 ? { uri, width, height } : 'unreadable';
}
