import { BackgroundAnswer } from './BackgroundAnswer';
import { CoachingStyleAnswer } from './CoachingStyleAnswer';
import { FocusAnswer } from './FocusAnswer';
import { LabelListAnswer } from './LabelListAnswer';
import { VoiceAnswer } from './VoiceAnswer';

const EDITORS = {
  focus: FocusAnswer,
  triggers: LabelListAnswer,
  warningSigns: LabelListAnswer,
  goals: LabelListAnswer,
  coachingStyle: CoachingStyleAnswer,
  voice: VoiceAnswer,
  background: BackgroundAnswer,
};

/** The choices for `question`. Each choice is stored as soon as it is made. */
export function AnswerEditor({ question }) {
  const Editor = EDITORS[question];
  return <Editor question={question} />;
}
