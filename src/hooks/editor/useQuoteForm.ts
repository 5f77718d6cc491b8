import { useEffect } from 'react';
import {
  useForm,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';
import {
  findFormErrors,
  type FormValues,
} from '../../services/editor/formValues';

export type QuoteForm = UseFormReturn<FormValues>;

export function useQuoteForm(initialValues: FormValues): QuoteForm {
  const form = useForm<FormValues>({
    defaultValues: initialValues,
    mode: 'onChange',
    resolver: resolveValues,
  });

  useEffect(() => {
    // Shared and imported text can be over a limit from the start.
    if (initialValues.text !== '') {
      form.trigger();
    }
  }, [form, initialValues]);

  return form;
}

/** Sets each field that differs from `changes` as if the user had typed it. */
export function updateFormValues(
  form: QuoteForm,
  changes: Partial<FormValues>,
): void {
  const values = { ...form.getValues(), ...changes };
  for (const name of Object.keys(values) as (keyof FormValues)[]) {
    if (values[name] !== form.getValues(name)) {
      form.setValue(name, values[name], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }
}

function resolveValues(values: FormValues): ResolverResult<FormValues> {
  const errorEntries = Object.entries(findFormErrors(values)).map(
    ([name, message]) => [name, { type: 'validate', message }],
  );
  return errorEntries.length === 0
    ? { values, errors: {} }
    : { values: {}, errors: Object.fromEntries(errorEntries) };
}
