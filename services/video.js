import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

const PROGRESS_INTERVAL_SEC = 0.5;

function configurePlayer(player) {
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
  // The user's music continues at a lower volume.
  player.audioMixingMode = 'duckOthers';
  // A private video must not start on an AirPlay screen.
  player.allowsExternalPlayback = false;
}

function rewindPlayer(player) {
  player.pause();
  player.currentTime = 0;
}

/**
 * Plays the file at `uri` while `isPlaying`, and reports `onProgress(positionSec)`. `onPause` also
 * reports a pause by the system, such as for a call. The player rewinds before `onEnd`.
 */
function PlayerView({ uri, isPlaying, style, onProgress, onPause, onEnd, onError }) {
  const player = useVideoPlayer(uri, configurePlayer);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime));
  useEventListener(player, 'playingChange', (event) => {
    // Playback also stops while the status is "loading", and then resumes by itself.
    if (!event.isPlaying && player.status === 'readyToPlay') onPause();
  });
  useEventListener(player, 'playToEnd', () => {
    rewindPlayer(player);
    onEnd();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  // Android cannot clip the default SurfaceView to rounded corners.
  return (
    <VideoView
      player={player}
      contentFit="cover"
      surfaceType="textureView"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      style={style}
    />
  );
}

export function createVideoService() {
  return { PlayerView };
}
