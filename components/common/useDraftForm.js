import { useLocalValue } from '../../stores/valueHooks';
import { useForm } from './useForm';

/**
 * Like useForm, but keeps unsaved values in the local value `draftName` until they are submitted.
 * The optional `restoreDraft(draft)` returns the values with which a stored draft reopens.
 */
export function useDraftForm({
  draftName,
  initialValues,
  restoreDraft = (draft) => draft,
  onSubmit,
  ...formOptions
}) {
  const [draft, setDraft] = useLocalValue(draftName);
  const form = useForm({
    ...formOptions,
    initialValues: draft ? restoreDraft(draft) : initialValues,
    onSubmit(result) {
      onSubmit(result);
      setDraft(null);
    },
  });

  function updateValues(changes) {
    const values = { ...form.values, ...changes };
    form.setValues(values);
    setDraft(values);
  }

  function getTextFieldProps(name) {
    return {
      ...form.getTextFieldProps(name),
      onChangeText: (text) => updateValues({ [name]: text }),
    };
  }

  return { ...form, updateValues, getTextFieldProps };
}
