import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod/mini';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToast } from '@/hooks/useToast';
import { confirmPasswordReset, requestPasswordReset } from '@/lib/account/accountActions';
import { emailField, newPasswordField, resetCodeField } from '@/lib/account/accountFields';

import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { SubmitButton } from '../common/SubmitButton';
import { AuthLayout } from './AuthLayout';
import { createNextKeyProps, EMAIL_PROPS, NEW_PASSWORD_PROPS } from './fieldProps';

const requestSchema = z.object({ email: emailField });
const confirmSchema = z.object({ code: resetCodeField, newPassword: newPasswordField });

export function ResetPasswordScreen() {
  const parameters = useLocalSearchParams<{ email?: string }>();
  const [step, setStep] = useState({ email: parameters.email ?? '', isCodeSent: false });

  return step.isCodeSent ? (
    <ConfirmStep email={step.email} onRestart={() => setStep({ ...step, isCodeSent: false })} />
  ) : (
    <RequestStep email={step.email} onSent={(email) => setStep({ email, isCodeSent: true })} />
  );
}

function RequestStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const services = useServices();
  const isTokenRejected = useAppSelector((state) => state.services.account.isTokenRejected);
  const form = useSubmitForm(requestSchema, { email }, async (values) => {
    await requestPasswordReset(services, values.email);
    onSent(values.email);
  });

  return (
    <AuthLayout title="Reset password" subtitle="We’ll e-mail you a code to set a new password.">
      <FormField
        control={form.control}
        name="email"
        readOnly={isTokenRejected}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...EMAIL_PROPS}
      />
      <SubmitButton label="Send code" form={form} />
    </AuthLayout>
  );
}

function ConfirmStep({ email, onRestart }: { email: string; onRestart(): void }) {
  const router = useRouter();
  const services = useServices();
  const showToast = useToast();
  const form = useSubmitForm(confirmSchema, { code: '', newPassword: '' }, async (values) => {
    await confirmPasswordReset(services, { email, ...values });
    showToast('Password changed');
    router.dismissTo('/');
  });

  return (
    <AuthLayout
      title="Check your inbox"
      subtitle={`If ${email} has an account, a code is on its way.`}
    >
      <FormField
        control={form.control}
        name="code"
        label="Code"
        autoComplete="one-time-code"
        inputMode="numeric"
        {...createNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <FormField
        control={form.control}
        name="newPassword"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...NEW_PASSWORD_PROPS}
      />
      <SubmitButton label="Set new password" form={form} />
      <Button label="Get a new code" variant="plain" onPress={onRestart} />
    </AuthLayout>
  );
}
