import { MAX_INTENSITY } from '@leeward/domain/limits';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { MIN_TARGET_SIZE } from './theme';

const MIDPOINT = MAX_INTENSITY / 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A 0–10 rating. A `value` of null means that the user has not rated, and looks unset. */
export function IntensitySlider({ label, hint, minLabel, maxLabel, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const isSet = value !== null;
  const position = value ?? MIDPOINT;
  const valueText = isSet ? t('slider.value', { value }) : t('slider.unset');
  const decrementValue = () => onChange(Math.max(position - 1, 0));
  const incrementValue = () => onChange(Math.min(position + 1, MAX_INTENSITY));

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'increment') incrementValue();
    else decrementValue();
  }

  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.header}>
        <Column isFlexible>
          <Text variant="bodyStrong">{label}</Text>
          {hint && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </Column>
        {isSet ? (
          <Text variant="display">{value}</Text>
        ) : (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {valueText}
          </Text>
        )}
      </Row>
      <Row gap="md">
        <IconButton icon="minus" label={t('slider.decrease', { label })} onPress={decrementValue} />
        {/* The native slider gives screen readers no label and sends no accessibility actions. */}
        <View
          accessible
          // role="slider" has no VoiceOver trait.
          accessibilityRole="adjustable"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={MAX_INTENSITY}
          aria-valuenow={position}
          aria-valuetext={valueText}
          style={styles.track}
        >
          <View aria-hidden>
            <Slider
              value={position}
              maximumValue={MAX_INTENSITY}
              step={1}
              tapToSeek
              onValueChange={onChange}
              // Touching an unset thumb without moving it rates the midpoint.
              onSlidingComplete={onChange}
              minimumTrackTintColor={isSet ? colors.accent : colors.border}
              maximumTrackTintColor={colors.border}
              thumbTintColor={isSet ? colors.primary : colors.border}
              thumbSize={28}
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton icon="plus" label={t('slider.increase', { label })} onPress={incrementValue} />
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {minLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {maxLabel}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 42 },
  track: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
});
