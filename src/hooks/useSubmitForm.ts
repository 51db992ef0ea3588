import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { describeError, getFailureField } from '@/utils/errorMessages';

import { useServices } from './useServices';

/** A validated form. A refusal appears beside the field that it names, or else as `formError`. */
export function useSubmitForm<Values extends FieldValues>(
  schema: ZodMiniType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<void>,
) {
  const { reportFailure } = useServices();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      // Saved values no longer count as `isDirty`.
      form.reset(values);
    } catch (error) {
      reportFailure(error);
      const field = String(getFailureField(error, 'field'));
      const target = field in values ? (field as Path<Values>) : 'root';
      form.setError(target, { message: describeError(error) });
    }
  });

  return {
    control: form.control,
    getValues: form.getValues,
    reset: form.reset,
    setFocus: form.setFocus,
    formError: errors.root?.message,
    isDirty,
    isSubmitting,
    submitForm: () => {
      if (!isSubmitting) void submitValues();
    },
  };
}
