import { buildLapseTiming, validateLapseInstant } from '@leeward/domain/lapses';
import { lapseSchema } from '@leeward/domain/records/journeySchemas';
import { toStorableText } from '@leeward/domain/storableText';
import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useDraftForm } from '../../common/useDraftForm';

/** The form for `lapse`, or for a new one if it is undefined. `onSubmit` receives the record. */
export function useLapseForm({ quitPlan, lapse, onSubmit }) {
  const { clock, random } = useServices();
  // A new lapse gets its id when the form opens, so a double tap on Save writes one record.
  const [fields, setFields] = useState(
    () =>
      lapse ?? {
        id: random.createUuid(),
        quitPlanId: quitPlan.id,
        ...buildLapseTiming(clock.getNow()),
      },
  );

  // A stored lapse can precede a quit date that was moved later, and its note stays editable.
  const { occurredAt } = fields;
  const timingError =
    occurredAt === lapse?.occurredAt
      ? null
      : validateLapseInstant({ occurredAt, quitAt: quitPlan.quitAt, now: clock.getNow() });

  const form = useDraftForm({
    draftName: `drafts/lapse/${lapse?.id ?? quitPlan.id}`,
    schema: lapseSchema,
    initialValues: { note: lapse?.note ?? '' },
    toInput: ({ note }) => ({ ...fields, note: toStorableText(note) }),
    onSubmit,
  });

  return {
    timing: fields,
    timingError,
    setTiming: (timing) => setFields({ ...fields, ...timing }),
    noteFieldProps: form.getTextFieldProps('note'),
    submitForm: form.submitForm,
  };
}
