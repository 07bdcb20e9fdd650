import { useController } from 'react-hook-form';

import Input from './Input';

/** An `Input` for the field `name` of the enclosing form. */
export default function FormInput({ name, ...inputProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <Input
      selectTextOnFocus
      returnKeyType="done"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...inputProps}
    />
  );
}
