import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { CountdownRing } from '../common/CountdownRing';
import { Sphere, useAppearance } from '../ui';

const MARKER_SIZE = 46;
const SAMPLE_COUNT = 60;
const MARKER_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: '1s',
  transitionTimingFunction: 'linear',
};
const DRIFT_KEYFRAMES = {
  from: { transform: [{ translateX: '0%' }] },
  to: { transform: [{ translateX: '-50%' }] },
};

function getCrestYRatio(xRatio) {
  const spread = xRatio < 0.42 ? 0.22 : 0.32;
  return 0.6 - 0.46 * Math.exp(-(((xRatio - 0.42) / spread) ** 2));
}

function buildCurvePath({ width, height, endXRatio = 1, getYRatio }) {
  const points = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const xRatio = (index / SAMPLE_COUNT) * endXRatio;
    return `${(xRatio * width).toFixed(1)} ${(getYRatio(xRatio) * height).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

function buildAreaPath(curve) {
  return `${buildCurvePath(curve)}V${curve.height}H0z`;
}

// The layer is two periods wide and moves by one, so that its loop has no seam.
function DriftingLayer({ width, height, yRatio, phase, periodSec, color, isPlaying }) {
  const isMotionReduced = useReducedMotion();
  const getYRatio = (xRatio) => yRatio + 0.04 * Math.sin(xRatio * 4 * Math.PI + phase);
  const animation = {
    animationName: DRIFT_KEYFRAMES,
    animationDuration: `${periodSec}s`,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
    animationPlayState: isPlaying ? 'running' : 'paused',
  };
  return (
    <Animated.View style={[styles.layer, { width: 2 * width }, !isMotionReduced && animation]}>
      <Svg width={2 * width} height={height}>
        <Path d={buildAreaPath({ width: 2 * width, height, getYRatio })} fill={color} />
      </Svg>
    </Animated.View>
  );
}

function WaveDrawing({ width, height, countdown, layerColors }) {
  const { colors } = useAppearance();
  const isMotionReduced = useReducedMotion();
  const { elapsedSec, durationSec, isPlaying } = countdown;
  const markerXRatio = 0.08 + (0.84 * elapsedSec) / durationSec;
  const crest = { width, height, getYRatio: getCrestYRatio };
  const innerCrest = {
    width,
    height,
    getYRatio: (xRatio) => 0.3 + 0.68 * getCrestYRatio(xRatio - 0.05),
  };
  const markerTransform = [
    { translateX: markerXRatio * width - MARKER_SIZE / 2 },
    { translateY: getCrestYRatio(markerXRatio) * height - MARKER_SIZE / 2 },
  ];
  const layerProps = { width, height, isPlaying };

  return (
    <>
      <Svg width={width} height={height} style={styles.layer}>
        <Path d={buildAreaPath(crest)} fill={layerColors[0]} />
        <Path d={buildAreaPath(crest)} fill={colors.surface} />
        <Path d={buildAreaPath(innerCrest)} fill={layerColors[0]} />
        <Path
          d={buildCurvePath({ ...crest, endXRatio: markerXRatio })}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
        />
      </Svg>
      <View style={styles.driftingLayers}>
        <DriftingLayer
          {...layerProps}
          yRatio={0.72}
          phase={2}
          periodSec={19}
          color={layerColors[1]}
        />
        <DriftingLayer
          {...layerProps}
          yRatio={0.82}
          phase={4.5}
          periodSec={14}
          color={layerColors[2]}
        />
        <DriftingLayer
          {...layerProps}
          yRatio={0.92}
          phase={0.5}
          periodSec={10}
          color={layerColors[3]}
        />
      </View>
      <Animated.View
        style={[
          styles.layer,
          { transform: markerTransform },
          !isMotionReduced && MARKER_TRANSITION,
        ]}
      >
        <CountdownRing countdown={countdown} size={MARKER_SIZE}>
          <Sphere size={24} />
        </CountdownRing>
      </Animated.View>
    </>
  );
}

/** A wave that a marker rides from left to right over the length of `countdown`. */
export function WaveAnimation(props) {
  const [size, setSize] = useState(null);
  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.container}
    >
      {size && (
        <WaveDrawing width={Math.ceil(size.width)} height={Math.ceil(size.height)} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 110 },
  driftingLayers: { position: 'absolute', inset: 0, overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, left: 0 },
});
