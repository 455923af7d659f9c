import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { Column, IconButton, Row } from '../ui';
import { useIsScreenVisible } from './useIsScreenVisible';
import { VideoFrame, VideoProgress } from './videoLayout';

/** Starts playing once `uri` is set. After the screen is covered, it waits for the Play button. */
export function VideoPlayer({ uri, durationSec, onError }) {
  const { t } = useTranslation('whyVideo');
  const { PlayerView } = useServices().video;
  const isVisible = useIsScreenVisible();
  const [isPlaying, setIsPlaying] = useState(true);
  const [positionSec, setPositionSec] = useState(0);
  if (!isVisible && isPlaying && positionSec > 0) setIsPlaying(false);

  function handleEnd() {
    setIsPlaying(false);
    setPositionSec(0);
  }

  return (
    <>
      <VideoFrame>
        {uri && (
          <PlayerView
            uri={uri}
            isPlaying={isPlaying && isVisible}
            onProgress={setPositionSec}
            onPause={() => setIsPlaying(false)}
            onEnd={handleEnd}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </VideoFrame>
      <Row gap="md">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <Column isFlexible>
          <VideoProgress
            label={t('player.progress')}
            positionSec={positionSec}
            durationSec={durationSec}
          />
        </Column>
      </Row>
    </>
  );
}
