import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow, ListSection, SPACING } from '../ui';

/**
 * A card with a row for each `[name, icon]` entry of `icons`, followed by `children`. A row's text is
 * `<keyPrefix>.<name>` in the onboarding namespace, interpolated with `textValues`.
 */
export function FactCard({ keyPrefix, icons, textValues, children }) {
  const { t } = useTranslation('onboarding', { keyPrefix });
  return (
    <Card style={styles.card}>
      <ListSection>
        {Object.entries(icons).map(([name, icon]) => (
          <ListRow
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

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
