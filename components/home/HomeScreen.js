import { getLocalDate } from '@leeward/domain/localDate';
import { useNow } from '../../stores/deviceHooks';
import { useProfile } from '../../stores/recordHooks';
import { StorageBanner } from '../common/StorageBanner';
import { ScreenWithoutKeyboard } from '../ui';
import { HomeHeader } from './HomeHeader';
import { MemberHome } from './MemberHome';
import { SupporterHome } from './SupporterHome';

export function HomeScreen() {
  const now = useNow();
  const { role } = useProfile();
  return (
    <ScreenWithoutKeyboard header={<HomeHeader now={now} />}>
      <StorageBanner />
      {role === 'supporter' ? <SupporterHome /> : <MemberHome localDate={getLocalDate(now)} />}
    </ScreenWithoutKeyboard>
  );
}
