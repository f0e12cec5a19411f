import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Medium impact, because the lighter selection feedback is not felt through gloves. */
export function playTapHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
