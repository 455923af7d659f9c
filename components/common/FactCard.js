import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  ListRow,
  ListSection,
  Row,
  SPACING,
  Text,
  useIsTallWindow,
} from '../ui';

// On a small phone, an icon tile would leave the description a very narrow column.
function CompactRow({ icon, title, subtitle }) {
  return (
    <Column gap="xs" style={styles.compactRow}>
      <Row>
        <Icon name={icon} size={18} />
        <Text variant="bodyStrong">{title}</Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Column>
  );
}

/**
 * A card with a row for each `[name, icon]` entry of `icons`, followed by `children`. A row's text is
 * `<keyPrefix>.<name>` in the onboarding namespace, interpolated with `textValues`.
 */
export function FactCard({ keyPrefix, icons, textValues, children }) {
  const { t } = useTranslation('onboarding', { keyPrefix });
  const FactRow = useIsTallWindow() ? ListRow : CompactRow;
  return (
    <Card style={styles.card}>
      <ListSection>
        {Object.entries(icons).map(([name, icon]) => (
          <FactRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.description`, textValues)}
          />
        ))}
        {children}
      </ListSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  compactRow: { paddingVertical: SPACING.md },
});
