import { Answer, Timeline } from './answers';
import { EntryList } from './EntryList';

function UrgePlanContent({ entry }) {
  const answerProps = { collection: 'urgePlans', entry };
  return (
    <Timeline>
      <Answer name="situation" {...answerProps} />
      <Answer name="action" variant="heading" {...answerProps} />
      {entry.fallbackAction && <Answer name="fallbackAction" {...answerProps} />}
    </Timeline>
  );
}

export function UrgePlansScreen() {
  return (
    <EntryList
      collection="urgePlans"
      editorRouteName="UrgePlanEditor"
      EntryContent={UrgePlanContent}
      getTitle={(entry) => entry.situation}
    />
  );
}
