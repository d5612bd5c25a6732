import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { FeedbackAdapter } from '../adapters';

const haptics = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** A failure is only logged: it must not interrupt the action that the feedback accompanies. */
export const feedback: FeedbackAdapter = {
  playHaptic(kind) {
    haptics[kind]().catch(console.warn);
  },
  keepScreenAwake() {
    // The screen stays on until every tag is deactivated.
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
