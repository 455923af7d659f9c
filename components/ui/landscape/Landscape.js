import { Fragment, memo, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { LANDSCAPE_PALETTES, OVERLAY_COLORS } from '../theme';
import { Headland, Reflection, Stars, Sun } from './details';
import { buildDuneShadowPath, LAYER_PATH_BUILDERS } from './silhouettes';

const LAYER_DEPTH_RATIOS = [0, 0.17, 0.36, 0.58];
const MAX_HORIZON_BAND_HEIGHT = 150;

function LandscapeDrawing({ background, width, height, horizonRatio, hasSun, isDimmed }) {
  const gradientId = useId();
  const { sky, layers, sun: sunColor } = LANDSCAPE_PALETTES[background];
  const isNight = background === 'night';
  const horizonY = height * horizonRatio;
  const landHeight = height - horizonY;
  const scale = Math.min(Math.max(landHeight / 130, 0.55), width / 260);
  const bandStartRatio = Math.max(0.68, 1 - MAX_HORIZON_BAND_HEIGHT / horizonY);
  const sunRadius = Math.min(width * (isNight ? 0.07 : 0.1), horizonY * 0.14);
  const sun = { x: width * 0.78, radius: sunRadius, color: sunColor };

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={horizonY}
        >
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={bandStartRatio} stopColor={sky[1]} />
          <Stop offset={1} stopColor={sky[2]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {isNight && <Stars width={width} height={horizonY * 0.9} color={sunColor} />}
      {hasSun && (
        <Sun {...sun} y={horizonY - sunRadius * (isNight ? 1.9 : 0.35)} isCrescent={isNight} />
      )}
      {layers.map((color, layerIndex) => {
        const frame = {
          width,
          height,
          scale,
          top: horizonY + landHeight * LAYER_DEPTH_RATIOS[layerIndex],
        };
        return (
          <Fragment key={color}>
            <Path d={LAYER_PATH_BUILDERS[background](frame, layerIndex)} fill={color} />
            {background === 'dunes' && (
              <Path d={buildDuneShadowPath(frame, layerIndex)} fill={layers[3]} opacity={0.2} />
            )}
          </Fragment>
        );
      })}
      {background === 'shore' && (
        <Headland width={width} baseY={horizonY} scale={scale} color={layers[1]} />
      )}
      {background === 'shore' && hasSun && (
        <Reflection {...sun} top={horizonY} depth={Math.min(landHeight * 0.34, 64)} />
      )}
      {isDimmed && (
        <Rect width={width} height={height} fill={OVERLAY_COLORS.background} opacity={0.74} />
      )}
    </Svg>
  );
}

/**
 * A layered landscape that fills its parent. `background` defaults to the user's choice, and
 * `horizonRatio` is the share of the height that is sky. Text must not cross the bright band above
 * the horizon unless `isDimmed` is set.
 */
export const Landscape = memo(function Landscape({
  background,
  horizonRatio = 0.7,
  hasSun = true,
  isDimmed = false,
}) {
  const appearance = useAppearance();
  const [size, setSize] = useState(null);
  const name = background ?? appearance.background;
  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.container, { backgroundColor: LANDSCAPE_PALETTES[name].sky[0] }]}
    >
      {size?.height > 0 && (
        <LandscapeDrawing
          background={name}
          width={Math.ceil(size.width)}
          height={Math.ceil(size.height)}
          horizonRatio={horizonRatio}
          hasSun={hasSun}
          isDimmed={isDimmed}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
