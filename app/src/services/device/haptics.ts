import * as Haptics from 'expo-haptics';

// A phone with no motor rejects, and that is no reason to fail the tap.
const ignore = (): void => undefined;

export const haptics = {
  tap: (): void => void Haptics.selectionAsync().catch(ignore),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
