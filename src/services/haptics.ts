import * as Haptics from 'expo-haptics';

// A phone with no motor rejects these calls, which changes nothing for the trader.
const ignore = (): void => {};

export function feelChoice(): void {
  Haptics.selectionAsync().catch(ignore);
}

export function feelSaved(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
