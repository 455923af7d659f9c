import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { Column, Row, Text, useAppearance } from '../../ui';
import { ChartFrame } from './chartParts';

const BAR_HEIGHT = 8;

function Bar({ ratio, color }) {
  const { colors } = useAppearance();
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  const renderContent = (width) => (
    <>
      <Rect {...shape} width={width} fill={colors.surfaceSecondary} />
      {ratio > 0 && (
        <Rect {...shape} width={Math.max(width * ratio, BAR_HEIGHT)} fill={colors[color]} />
      )}
    </>
  );
  return <ChartFrame height={BAR_HEIGHT} renderContent={renderContent} />;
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
