import { calculateSum } from '@leeward/domain/stats/samples';
import { Rect } from 'react-native-svg';
import { useAppearance } from '../../ui';
import { ChartFrame } from './chartParts';

const HEIGHT = 14;
const GAP = 3;

/** `segments` is a list of `{ value, color }`, each with a different colour token. */
export function StackedBar({ segments, summary }) {
  const { colors } = useAppearance();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const values = visibleSegments.map((segment) => segment.value);

  function renderContent(width) {
    const unitWidth = (width - GAP * (values.length - 1)) / calculateSum(values);
    return visibleSegments.map(({ value, color }, index) => (
      <Rect
        key={color}
        x={calculateSum(values.slice(0, index)) * unitWidth + index * GAP}
        width={value * unitWidth}
        height={HEIGHT}
        rx={5}
        fill={colors[color]}
      />
    ));
  }

  return <ChartFrame summary={summary} height={HEIGHT} renderContent={renderContent} />;
}
