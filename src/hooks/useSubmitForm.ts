import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { describeError, getFailureField } from '@/utils/errorMessages';

/** A validated form. A refusal appears beside the field that it names, or else as `formError`. */
export function useSubmitForm<Values extends FieldValues>(
  schema: ZodMiniType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<void>,
) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  const submitValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = String(getFailureField(error, 'field'));
      const target = field in values ? (field as Path<Values>) : 'root';
      form.setError(target, { message: describeError(error) });
    }
  });

  return {
    control: form.control,
    getValues: form.getValues,
    setFocus: form.setFocus,
    formError: errors.root?.message,
    isSubmitting,
    submitForm: () => {
      if (!isSubmitting) void submitValues();
    },
  };
}
