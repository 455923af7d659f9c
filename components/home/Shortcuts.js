import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { buildCirclePath, Column, DRAWINGS, LineIllustration, Text } from '../ui';
import { Grid, GridCard } from './GridCard';

const COMPASS_DRAWING = {
  inkPath: `${buildCirclePath(32, 32, 20)}M32 12v4M32 48v4M12 32h4M48 32h4`,
  accentPath: 'M41 23l-5 13l-13 5l5-13zM28 28l8 8',
};
const BOOK_DRAWING = {
  inkPath: 'M32 21c-5-4-13-5-21-4v28c8-1 16 0 21 4c5-4 13-5 21-4V17c-8-1-16 0-21 4v28',
  accentPath: 'M17 26q5 0 9 2M17 34q5 0 9 2M41 18v13l3-3l3 2V17',
};

function Shortcut({ textKey, routeName, drawing }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const title = t(`shortcuts.${textKey}.title`);
  const subtitle = t(`shortcuts.${textKey}.subtitle`);
  return (
    <GridCard label={`${title}, ${subtitle}`} onPress={() => navigation.navigate(routeName)}>
      <LineIllustration drawing={drawing} size={56} />
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
    </GridCard>
  );
}

export function Shortcuts() {
  const { t } = useTranslation('home');
  return (
    <>
      <Text variant="heading" role="heading">
        {t('shortcuts.title')}
      </Text>
      <Grid>
        <Shortcut textKey="stats" routeName="Stats" drawing={DRAWINGS.chart} />
        <Shortcut textKey="tools" routeName="Tools" drawing={COMPASS_DRAWING} />
        <Shortcut textKey="library" routeName="Library" drawing={BOOK_DRAWING} />
        <Shortcut textKey="safetyPlan" routeName="SafetyPlan" drawing={DRAWINGS.lighthouse} />
      </Grid>
    </>
  );
}
