import { createFormHook, createFormHookContexts, useStore } from '@tanstack/react-form';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from './button';
import { ChoiceGrid, type ChoiceGridProps } from './choice-grid';
import { SelectField, type SelectFieldProps } from './select-field';
import { TextField, type TextFieldProps } from './text-field';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

type BoundProps = 'value' | 'onChange' | 'onChangeText' | 'error';

/** A translated message, or a schema issue that holds one. */
type FieldError = string | { message: string } | undefined;

/** Returns the message of a field's first error. */
export function getErrorText({ errors }: { errors: readonly FieldError[] }): string | undefined {
  const [error] = errors;
  return typeof error === 'string' ? error : error?.message;
}

function useBoundField() {
  const field = useFieldContext<string>();
  const { value, meta } = useStore(field.store, (state) => state);

  return { field, value, error: getErrorText(meta) };
}

// `field.handleBlur` is not bound: it would clear a server error that the user has not corrected.
export function BoundTextField(props: Omit<TextFieldProps, BoundProps>) {
  const { field, ...state } = useBoundField();

  return <TextField onChangeText={field.handleChange} {...state} {...props} />;
}

function BoundSelectField(props: Omit<SelectFieldProps<string>, BoundProps>) {
  const { field, ...state } = useBoundField();

  return <SelectField onChange={field.handleChange} {...state} {...props} />;
}

function BoundChoiceGrid(props: Omit<ChoiceGridProps<string>, BoundProps>) {
  const { field, ...state } = useBoundField();

  return <ChoiceGrid onChange={field.handleChange} {...state} {...props} />;
}

function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>) {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit();
  }

  return <Button isLoading={isSubmitting} onPress={submitForm} {...props} />;
}

export const { useAppForm, withFieldGroup, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: BoundTextField,
    SelectField: BoundSelectField,
    ChoiceGrid: BoundChoiceGrid,
  },
  formComponents: { SubmitButton },
});
