import { Answer, Conclusion, Timeline } from './answers';
import { EntryList } from './EntryList';

function UrgeProjectionContent({ entry }) {
  const answerProps = { collection: 'urgeProjections', entry };
  return (
    <>
      <Timeline>
        <Answer name="urge" variant="bodyStrong" {...answerProps} />
        <Answer name="shortTermOutcome" {...answerProps} />
        <Answer name="nextDayOutcome" {...answerProps} />
      </Timeline>
      <Conclusion>
        <Answer name="resistedOutcome" variant="heading" {...answerProps} />
      </Conclusion>
    </>
  );
}

export function UrgeProjectionsScreen() {
  return (
    <EntryList
      collection="urgeProjections"
      editorRouteName="UrgeProjectionEditor"
      EntryContent={UrgeProjectionContent}
      getTitle={(entry) => entry.urge}
    />
  );
}
