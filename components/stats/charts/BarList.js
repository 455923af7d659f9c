import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row, Text, useAppearance } from '../../ui';

const BAR_HEIGHT = 8;
const MIN_VISIBLE_RATIO = 0.03;

function Bar({ ratio, color }) {
  const { colors } = useAppearance();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
      <Rect {...shape} width="100%" fill={colors.surfaceSecondary} />
      {ratio > 0 && (
        <Rect
          {...shape}
          width={`${100 * Math.max(ratio, MIN_VISIBLE_RATIO)}%`}
          fill={colors[color]}
        />
      )}
    </Svg>
  );
}

/** `rows` is a list of `{ label, valueText, ratio, color }`, where `ratio` runs from 0 to 1. */
export function BarList({ rows }) {
  const summary = rows.map(({ label, valueText }) => `${label}: ${valueText}`).join('; ');
  return (
    <Column gap="md" accessible role="img" aria-label={summary}>
      {rows.map(({ label, valueText, ratio, color }, index) => (
        <Column key={index} gap="xs">
          <Row justify="space-between" isWrapping style={styles.labels}>
            <Text>{label}</Text>
            <Text variant="caption" color="textSecondary">
              {valueText}
            </Text>
          </Row>
          <Bar ratio={ratio} color={color} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ labels: { rowGap: 0 } });
