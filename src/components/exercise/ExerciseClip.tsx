import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useClipUrl } from '@/hooks/session/useClipUrl';
import { getExerciseName } from '@/utils/exerciseText';

const styles = StyleSheet.create({ video: { width: '100%', aspectRatio: 16 / 9 } });

interface ClipPlayerProps {
  url: string;
  label: string;
  onRetry: () => void;
}

function ClipPlayer({ url, label, onRetry }: ClipPlayerProps): ReactElement {
  const { t } = useTranslation('exerciseDetail', { keyPrefix: 'clip' });
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer({ uri: url, useCaching: true }, (createdPlayer) => {
    createdPlayer.loop = true;
    createdPlayer.muted = true;
    // Music from another app must keep playing.
    createdPlayer.audioMixingMode = 'mixWithOthers';
    if (!isMotionReduced) createdPlayer.play();
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  if (status === 'error') {
    return (
      <Notice
        icon="videocam-off"
        message={t('failed')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <Card padding="none" aria-label={label} className="overflow-hidden">
      <VideoView
        player={player}
        style={styles.video}
        contentFit="contain"
        // A surface view ignores the card's rounded corners on Android.
        surfaceType="textureView"
        playsInline
      />
    </Card>
  );
}

/** Shows nothing where the server has no clip or cannot be reached: the written cues follow it. */
export function ExerciseClip({ exerciseId }: { exerciseId: string }): ReactElement | null {
  const { t } = useTranslation('exerciseDetail');
  const url = useClipUrl(exerciseId);
  const [attempt, setAttempt] = useState(0);
  if (url === null) return null;
  return (
    <ClipPlayer
      key={attempt}
      url={url}
      label={t('clip.label', { name: getExerciseName(exerciseId) })}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}
