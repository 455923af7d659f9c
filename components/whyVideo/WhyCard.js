import { SkyCard } from '../common/SkyCard';
import { Text } from '../ui';

export function WhyCard({ overline, title }) {
  return (
    <SkyCard overline={overline}>
      <Text variant="title" role="heading">
        {title}
      </Text>
    </SkyCard>
  );
}
