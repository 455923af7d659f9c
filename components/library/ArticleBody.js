import { StyleSheet, Text as NativeText } from 'react-native';
import Markdown, { hasParents, MarkdownIt } from 'react-native-markdown-display';
import { NumberBadge } from '../common/NumberBadge';
import { Card, Column, FONTS, Row, SPACING, Text } from '../ui';

const markdownParser = MarkdownIt({ typographer: true });

function renderTextGroup(node, children, parents) {
  const isHeading = hasParents(parents, 'heading2');
  if (isHeading || hasParents(parents, 'blockquote')) {
    return (
      <Text key={node.key} variant="heading" role={isHeading ? 'heading' : undefined}>
        {children}
      </Text>
    );
  }
  return (
    <Text key={node.key} style={styles.prose}>
      {children}
    </Text>
  );
}

function renderList(node, children) {
  return (
    <Column key={node.key} gap="md">
      {children}
    </Column>
  );
}

function renderListItem(node, children, parents) {
  return (
    <Row key={node.key} gap="md" style={styles.listItem}>
      {hasParents(parents, 'ordered_list') ? (
        <NumberBadge number={node.index + 1} />
      ) : (
        <Text aria-hidden color="accentText" isCentered style={[styles.prose, styles.bullet]}>
          •
        </Text>
      )}
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

// The library's own rules have fixed colours, no heading role and no limit on text scaling.
const RENDER_RULES = {
  body: (node, children) => (
    <Column key={node.key} gap="lg">
      {children}
    </Column>
  ),
  heading2: (node, children) => (
    <Column key={node.key} style={styles.heading}>
      {children}
    </Column>
  ),
  paragraph: (node, children) => <Column key={node.key}>{children}</Column>,
  blockquote: (node, children) => (
    <Card key={node.key} color="accentSurface">
      {children}
    </Card>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  textgroup: renderTextGroup,
  strong: (node, children) => (
    <NativeText key={node.key} style={styles.strong}>
      {children}
    </NativeText>
  ),
  text: (node) => node.content,
  softbreak: () => ' ',
};

export function ArticleBody({ markdown }) {
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  prose: { fontSize: 17, lineHeight: 27 },
  strong: { fontFamily: FONTS.semibold },
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.sm },
  listItem: { alignItems: 'flex-start' },
  bullet: { minWidth: SPACING.lg },
});
