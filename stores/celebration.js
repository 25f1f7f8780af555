import * as Haptics from "expo-haptics";
import { create } from "zustand";

/** `isDue` from a capture until a screen has shown its confetti: the editor is closing by then. */
export const useCelebration = create(() => ({ isDue: false }));

export function celebrateCapture() {
  // A phone without a haptic engine rejects.
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
  useCelebration.setState({ isDue: true });
}

export const endCelebration = () => useCelebration.setState({ isDue: false });
