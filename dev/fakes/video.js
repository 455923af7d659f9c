import { SECOND_MS } from '@leeward/domain/localDate';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Portrait } from './Portrait.js';

const PROGRESS_INTERVAL_SEC = 0.5;

/** Plays a file of the fake camera. Any other `uri` fails as a corrupt file does. */
function PlayerView({ uri, isPlaying, style, onProgress, onEnd, onError }) {
  const positionSecRef = useRef(0);
  const [isMouthOpen, setIsMouthOpen] = useState(false);

  const advancePosition = useEffectEvent(() => {
    const durationSec = Number(uri.match(/-(\d+)s\.mp4$/)?.[1]);
    if (!durationSec) return onError();

    const positionSec = (positionSecRef.current + PROGRESS_INTERVAL_SEC) % durationSec;
    positionSecRef.current = positionSec;
    setIsMouthOpen(!Number.isInteger(positionSec));
    return positionSec === 0 ? onEnd() : onProgress(positionSec);
  });

  useEffect(() => {
    if (!isPlaying) return undefined;
    const intervalId = setInterval(() => advancePosition(), PROGRESS_INTERVAL_SEC * SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isPlaying]);

  return <Portrait isMouthOpen={isMouthOpen} style={style} />;
}

export function createFakeVideoService() {
  return { PlayerView };
}
