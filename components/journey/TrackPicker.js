import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Row, SPACING } from '../ui';

/** Chooses among quit tracks. `onChange` receives the id of the QuitPlan. */
export function TrackPicker({ tracks, selectedTrack, onChange }) {
  const { t } = useTranslation('journey');
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label={t('trackPicker')} style={styles.chips}>
        {tracks.map(({ quitPlan }) => (
          <Chip
            key={quitPlan.id}
            role="radio"
            label={quitPlan.customName ?? t(`options:behaviours.${quitPlan.behaviour}`)}
            isSelected={quitPlan === selectedTrack.quitPlan}
            onPress={() => onChange(quitPlan.id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  chips: { paddingHorizontal: SPACING.screen },
});
