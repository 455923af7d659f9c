import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { OverlayAppearance } from './AppearanceProvider';
import { Landscape } from './landscape/Landscape';
import { RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

/** With `onPress` and `label`, the whole card is one button. `color` is a colour token. */
export function Card({ color = 'surface', style, ...props }) {
  const { colors } = useAppearance();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors[color] }, style]} {...props} />;
}

/** A card over a landscape. `landscape` holds the props of Landscape. */
export function LandscapeCard({ landscape, style, children, ...props }) {
  return (
    <Card style={[styles.landscapeCard, style]} {...props}>
      <Landscape {...landscape} />
      <OverlayAppearance>{children}</OverlayAppearance>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 18, borderRadius: RADIUS.card },
  landscapeCard: { padding: 20, borderRadius: RADIUS.illustratedCard, overflow: 'hidden' },
});
