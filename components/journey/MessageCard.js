import { SkyCard } from '../common/SkyCard';
import { Text } from '../ui';

export function MessageCard({ overline, title, message }) {
  return (
    <SkyCard overline={overline}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text>{message}</Text>
    </SkyCard>
  );
}
