import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Input, type InputProps } from './Input';
import { Stack } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, style, ...props }: TextFieldProps) {
  return (
    <Stack gap="xs" style={style}>
      <Text aria-hidden variant="captionStrong">
        {props.label}
      </Text>
      <Input invalid={!!error} {...props} />
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
