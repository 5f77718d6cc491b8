import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ServiceForm } from '../../services/remote/serviceForm';
import { TextField } from '../common/TextField';

interface ServiceFieldProps extends ComponentProps<typeof TextField> {
  control: Control<ServiceForm>;
  name: keyof ServiceForm;
}

/** A field of the service form. Its value is an identifier, so nothing corrects or completes it. */
export function ServiceField({
  control,
  name,
  ...fieldProps
}: ServiceFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="done"
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
