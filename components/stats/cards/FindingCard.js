import { Card, Column, LineIllustration, Overline, Row, Text } from '../../ui';

/** A chart under its `topic` and its `finding`. A card without a chart shows a `drawing`. */
export function FindingCard({ topic, finding, detail, drawing, children }) {
  return (
    <Card>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <Overline>{topic}</Overline>
          <Text variant="heading" role="heading">
            {finding}
          </Text>
          {detail && <CardNote>{detail}</CardNote>}
        </Column>
        {drawing && <LineIllustration drawing={drawing} />}
      </Row>
      {children}
    </Card>
  );
}

export function CardNote({ children }) {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}
