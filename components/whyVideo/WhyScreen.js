import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { SavedWhy } from './SavedWhy';
import { WhyIntroduction } from './WhyIntroduction';

export function WhyScreen({ navigation }) {
  const whyVideo = useWhyVideo();
  const openRecorder = () => navigation.navigate('WhyRecorder');

  if (!whyVideo) return <WhyIntroduction onRecord={openRecorder} />;
  return (
    <SavedWhy
      whyVideo={whyVideo}
      onPlay={() => navigation.navigate('WhyPlayer')}
      onRecord={openRecorder}
    />
  );
}
