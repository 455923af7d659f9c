import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from './layout';
import { RADIUS } from './theme';
import { useStyles } from './useStyles';

/** A loading state. `heights` lists the height of each block of the content that it stands for. */
export function Skeleton({ heights }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const buildStyles = (colors) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceSecondary },
});
