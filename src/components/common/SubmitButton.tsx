import type { ComponentProps } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';

interface SubmitButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  form: { formError: string | undefined; isSubmitting: boolean; submitForm(): void };
}

/** A form's main button, under the error that belongs to no single field. */
export function SubmitButton({ form, ...props }: SubmitButtonProps) {
  return (
    <>
      {form.formError !== undefined && <Banner tone="danger" title={form.formError} />}
      <Button {...props} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
