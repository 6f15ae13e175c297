import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  chose: (): void => void selectionAsync(),
  ticked: (): void => void impactAsync(ImpactFeedbackStyle.Light),
  finished: (): void => void notificationAsync(NotificationFeedbackType.Success),
};
