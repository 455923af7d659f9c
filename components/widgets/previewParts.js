import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { LANDSCAPE_PALETTES, Text } from '../ui';

/** Text inside a drawing of fixed size, which therefore ignores the system font scale. */
export function PreviewText({ textKey, ...props }) {
  const { t } = useTranslation('widgets');
  return (
    <Text allowFontScaling={false} {...props}>
      {t(textKey)}
    </Text>
  );
}

/** Fills its parent with the background of the native widgets and watch screens. */
export function SkyGradient() {
  const gradientId = useId();
  const [topColor, bottomColor] = LANDSCAPE_PALETTES.shore.sky;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
