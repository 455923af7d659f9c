import { formatInviteCode } from '@leeward/domain/inviteCode';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui';
import { HorizonCard } from '../HorizonCard';

export function CodeCard({ inviteCode, overline, caption }) {
  // The spaces make a screen reader spell the code.
  const spelledCode = [...inviteCode].join(' ');
  return (
    <HorizonCard
      overline={overline}
      caption={caption}
      label={`${overline}, ${spelledCode}, ${caption}`}
    >
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
        {formatInviteCode(inviteCode)}
      </Text>
    </HorizonCard>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, letterSpacing: 1.5 } });
