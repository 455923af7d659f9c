import { StyleSheet, View } from 'react-native';
import { Icon, IconTile } from './Icon';
import { Column } from './layout';
import { Switch } from './Switch';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

/** `leading` replaces the icon tile, and `trailing` replaces the chevron of a pressable row. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron = true,
  color,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile name={icon} color={color} /> : leading}
      <Column isFlexible>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
      {trailing ?? (hasChevron && <Icon name="chevron-right" color="textSecondary" />)}
    </Touchable>
  );
}

export function SwitchRow({ title, subtitle, icon, ...switchProps }) {
  const control = <Switch label={title} {...switchProps} />;
  return <ListRow title={title} subtitle={subtitle} icon={icon} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.md,
  },
});
