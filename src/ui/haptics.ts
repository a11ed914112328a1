// Tactile feedback.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playSaveHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
