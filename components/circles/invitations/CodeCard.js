import { formatInviteCode } from '@leeward/domain/inviteCode';
import { StyleSheet } from 'react-native';
import { SkyCard } from '../../common/SkyCard';
import { Text } from '../../ui';

export function CodeCard({ inviteCode, overline, caption }) {
  // The spaces make a screen reader spell the code.
  const spelledCode = [...inviteCode].join(' ');
  return (
    <SkyCard
      overline={overline}
      accessible
      role="group"
      aria-label={`${overline}, ${spelledCode}, ${caption}`}
    >
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
        {formatInviteCode(inviteCode)}
      </Text>
      <Text variant="caption">{caption}</Text>
    </SkyCard>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, letterSpacing: 1.5 } });
