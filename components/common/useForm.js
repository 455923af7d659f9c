import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

function describeIssue(t, issue) {
  if (issue.params?.code) return t(`validation.${issue.params.code}`);
  if (issue.code === 'invalid_type') return t('validation.required');
  if (issue.code === 'too_small')
    return t(issue.origin === 'array' ? 'validation.chooseOne' : 'validation.required');
  if (issue.code === 'too_big' && issue.origin === 'string')
    return t('validation.tooLong', { count: issue.maximum });
  return t('validation.invalid');
}

/**
 * A Formik form that validates with a zod `schema` from domain/. `toInput(values)` maps the field
 * values to the schema's input, and `onSubmit` receives the parsed result.
 * `getTextFieldProps(name)` returns the props that bind a TextField to a field.
 */
export function useForm({ schema, initialValues, toInput = (values) => values, onSubmit }) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(toInput(values)).error?.issues ?? [];
      const errors = {};
      for (const issue of issues) errors[issue.path[0]] ??= describeIssue(t, issue);
      return errors;
    },
    onSubmit: async (values, helpers) => onSubmit(schema.parse(toInput(values)), helpers),
  });

  function getTextFieldProps(name) {
    return {
      value: form.values[name],
      onChangeText: (text) => form.setFieldValue(name, text),
      error: form.submitCount > 0 ? form.errors[name] : undefined,
    };
  }

  return { ...form, getTextFieldProps };
}
