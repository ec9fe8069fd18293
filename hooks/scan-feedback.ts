import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Tells the user by touch whether a scan found anything, since they are looking at the label. */
export function playScanFeedback(matchCount: number): void {
  const { Success, Warning } = NotificationFeedbackType;
  void notificationAsync(matchCount > 0 ? Success : Warning);
}
