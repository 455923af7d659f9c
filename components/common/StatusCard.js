import { Card, Column, Icon, LineIllustration, Row, Text } from '../ui';

/** An illustrated summary of a setting. With `onPress` it is a button. */
export function StatusCard({ drawing, title, message, onPress }) {
  const buttonProps = onPress && { label: `${title}, ${message}`, onPress };
  return (
    <Card {...buttonProps}>
      <Row gap="md">
        <LineIllustration drawing={drawing} />
        <Column gap="xs" isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
    </Card>
  );
}
