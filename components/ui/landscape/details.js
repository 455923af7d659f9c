import { Circle, G, Path } from 'react-native-svg';

const STAR_COUNT = 36;
const REFLECTION_WIDTH_RATIOS = [1.05, 0.7, 0.85, 0.45, 0.55, 0.22];

export function Sun({ x, y, radius, color, isCrescent }) {
  const crescentPath = `M${x} ${y - radius}a${radius} ${radius} 0 1 0 ${radius} ${radius}a${radius * 0.74} ${radius * 0.74} 0 0 1 ${-radius} ${-radius}z`;
  return (
    <G fill={color}>
      <Circle cx={x} cy={y} r={radius * 2.3} opacity={isCrescent ? 0.04 : 0.1} />
      <Circle cx={x} cy={y} r={radius * 1.6} opacity={isCrescent ? 0.06 : 0.16} />
      {isCrescent ? <Path d={crescentPath} /> : <Circle cx={x} cy={y} r={radius} />}
    </G>
  );
}

export function Stars({ width, height, color }) {
  // Multiples of irrational numbers scatter evenly, and identically on every render.
  return Array.from({ length: STAR_COUNT }, (_, index) => (
    <Circle
      key={index}
      cx={((index * index * Math.SQRT2 + 0.07) % 1) * width}
      cy={((index * Math.E + 0.05) % 1) * height}
      r={0.6 + (index % 3) * 0.25}
      fill={color}
      opacity={0.2 + (index % 4) * 0.1}
    />
  ));
}

export function Reflection({ x, top, radius, depth, color }) {
  const rowHeight = depth / REFLECTION_WIDTH_RATIOS.length;
  return REFLECTION_WIDTH_RATIOS.map((widthRatio, index) => (
    <Path
      key={index}
      d={`M${x - radius * widthRatio} ${top + rowHeight * (index + 0.6)}h${2 * radius * widthRatio}`}
      stroke={color}
      strokeWidth={Math.min(2.5, rowHeight / 2.5)}
      strokeLinecap="round"
      opacity={0.6 - index * 0.09}
    />
  ));
}

export function Headland({ width, baseY, scale, color }) {
  const peakY = baseY - 17 * scale;
  return (
    <Path
      d={`M0 ${peakY}C${width * 0.1} ${peakY - 5 * scale} ${width * 0.15} ${baseY - 7 * scale} ${width * 0.22} ${baseY - 6 * scale}S${width * 0.32} ${baseY} ${width * 0.38} ${baseY + 1}H0z`}
      fill={color}
    />
  );
}
