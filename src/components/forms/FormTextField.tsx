import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { parseCommission, validateCommission } from '../../domain/commission';
import type { ValidationIssue } from '../../domain/validation';
import { useIssueMessage } from '../../i18n/hooks';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form value, checked by the domain rule `validate`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...props
}: FormFieldProps<Values> & { validate(text: string): ValidationIssue | null }) {
  const getIssueMessage = useIssueMessage();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: text => getIssueMessage(validate(text)) },
  });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function CommissionField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  return (
    <FormTextField
      inputMode="decimal"
      unit="%"
      validate={text => validateCommission(parseCommission(text))}
      {...props}
    />
  );
}
