import { setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';

import { playCue } from './cues';

const mockPlay = jest.fn();

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: mockPlay }),
}));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}));
jest.mock('../../assets/sounds/stepChange.wav', () => 1);
jest.mock('../../assets/sounds/timerEnd.wav', () => 2);
jest.mock('../../assets/sounds/accepted.wav', () => 3);
jest.mock('../../assets/sounds/rejected.wav', () => 4);

beforeEach(() => jest.clearAllMocks());

test('plays the sound in a mode that leaves music playing and obeys the silent switch', async () => {
  await playCue('timerEnd', { isSoundOn: true });

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: false,
  });
  expect(mockPlay).toHaveBeenCalledTimes(1);
});

test('only vibrates when sound is off', async () => {
  await playCue('timerEnd', { isSoundOn: false });

  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(mockPlay).not.toHaveBeenCalled();
});

test('still vibrates when the audio session fails', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('audio session unavailable'));

  await playCue('timerEnd', { isSoundOn: true });

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
