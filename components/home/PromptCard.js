import { StyleSheet } from 'react-native';
import { Card, Column, Icon, LineIllustration, Overline, Row, SPACING, Text } from '../ui';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export function PromptCard({ overline, title, actionLabel, drawing, onPress }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card label={`${overline}, ${title}, ${actionLabel}`} onPress={onPress}>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <Overline>{overline}</Overline>
          <Text variant="heading">{title}</Text>
          <Row style={styles.action}>
            <Text variant="captionStrong">{actionLabel}</Text>
            <Icon name="arrow-right" size={15} />
          </Row>
        </Column>
        <LineIllustration drawing={drawing} size={isNarrow ? 56 : 78} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACING.xs } });
