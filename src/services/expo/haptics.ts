import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

export const expoHaptics: Haptics = {
  notify(outcome) {
    // Feedback is optional: a device without a vibrator must not fail the action.
    notificationAsync(FEEDBACK_TYPES[outcome]).catch(() => undefined);
  },
};
