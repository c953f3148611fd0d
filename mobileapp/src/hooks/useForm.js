import { messagesByPath } from '@coachplan/domain/schemas';
import { useFormik } from 'formik';
import { useState } from 'react';

// A field blurs as a press begins. Its error waits, or it would push the control from under the finger.
const PRESS_MS = 300;

/** Runs each parser ({ value } or { error }) over its typed text, then the schema over the result. */
function read(values, parsers, schema) {
  const typed = { ...values };
  const errors = {};
  for (const [name, parse] of Object.entries(parsers)) {
    const { value, error } = parse(values[name], values);
    typed[name] = value;
    if (error) errors[name] = error;
  }
  const { data, error } = schema.safeParse(typed);
  return { data, errors: { ...messagesByPath(error?.issues ?? []), ...errors } };
}

/**
 * A form that keeps its input, validates on blur and on submit, and goes to its first error.
 * `onSubmit` gets the schema's output. What it throws is shown: by field, or else as `failure`.
 */
export function useForm({ initialValues, schema, parsers = {}, onSubmit }) {
  const [inputs] = useState(() => new Map());
  // Apart from Formik's errors, which each validation replaces. One stands while its field is unchanged.
  const [refused, setRefused] = useState(null);
  const focusFirst = (errors) => {
    const name = Object.keys(initialValues).find((field) => errors[field]);
    inputs.get(name)?.focus();
    return name !== undefined;
  };

  const formik = useFormik({
    initialValues,
    validate: (values) => read(values, parsers, schema).errors,
    onSubmit: (values, { setStatus }) =>
      onSubmit(read(values, parsers, schema).data).catch((error) =>
        focusFirst(error.fields ?? {})
          ? setRefused({ values, fields: error.fields })
          : setStatus(error.message),
      ),
  });

  const refusalOf = (name) =>
    refused?.values[name] === formik.values[name] ? refused?.fields[name] : undefined;
  const errorOf = (name) => (formik.touched[name] ? formik.errors[name] : undefined) ?? refusalOf(name);
  return {
    values: formik.values,
    dirty: formik.dirty,
    submitting: formik.isSubmitting,
    failure: formik.status,
    errorOf,
    setValue: formik.setFieldValue,
    focus: (name) => inputs.get(name)?.focus(),
    submit: async () => {
      if (formik.isSubmitting) return;
      formik.setStatus(undefined);
      setRefused(null);
      focusFirst(read(formik.values, parsers, schema).errors);
      await formik.submitForm();
    },
    /** The props of a `LabelledInput`. */
    field: (name) => ({
      ref: (input) => void inputs.set(name, input),
      value: formik.values[name],
      error: errorOf(name),
      onChangeText: (text) => formik.setFieldValue(name, text),
      onBlur: () => formik.values[name] !== '' && setTimeout(() => formik.setFieldTouched(name), PRESS_MS),
    }),
  };
}
