import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';

export type Cue = 'stepChange' | 'timerEnd' | 'accepted' | 'rejected';

const SOUND_SOURCES: Record<Cue, number> = {
  stepChange: require('../../assets/sounds/stepChange.wav'),
  timerEnd: require('../../assets/sounds/timerEnd.wav'),
  accepted: require('../../assets/sounds/accepted.wav'),
  rejected: require('../../assets/sounds/rejected.wav'),
};

const VIBRATIONS: Record<Cue, () => Promise<void>> = {
  stepChange: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  timerEnd: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  accepted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  rejected: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// The players live as long as the app, so that a cue is not cut off when its timer unmounts.
const players: Partial<Record<Cue, AudioPlayer>> = {};

async function playSound(cue: Cue): Promise<void> {
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
  const player = (players[cue] ??= createAudioPlayer(SOUND_SOURCES[cue]));
  await player.seekTo(0);
  player.play();
}

/** Vibrates, and sounds over any music. It never rejects: a failure of one leaves the other working. */
export async function playCue(cue: Cue, { isSoundOn }: { isSoundOn: boolean }): Promise<void> {
  await Promise.allSettled([VIBRATIONS[cue](), isSoundOn && playSound(cue)]);
}
