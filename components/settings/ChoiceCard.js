import { Card, Column, SegmentedControl, Text } from '../ui';

/** A titled SegmentedControl, which takes the other props. */
export function ChoiceCard({ title, description, ...controlProps }) {
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
      <SegmentedControl label={title} {...controlProps} />
    </Card>
  );
}
