import { Platform, Share } from 'react-native';

/** Every phone has a share sheet; many desktop browsers do not. */
export const canShareLink = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

export async function shareLink(title: string, url: string): Promise<void> {
  try {
    // Android shares only the message.
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
  } catch (error) {
    // A browser rejects when its sheet is closed with no choice made.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}
