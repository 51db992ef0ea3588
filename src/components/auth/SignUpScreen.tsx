import { useRouter } from 'expo-router';
import * as z from 'zod/mini';

import { useServices } from '@/hooks/useServices';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { signUp } from '@/lib/account/accountActions';
import { displayNameField, emailField, newPasswordField } from '@/lib/account/accountFields';

import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { SubmitButton } from '../common/SubmitButton';
import { AuthLayout } from './AuthLayout';
import {
  createNextKeyProps,
  DISPLAY_NAME_PROPS,
  EMAIL_PROPS,
  NEW_PASSWORD_PROPS,
} from './fieldProps';

const schema = z.object({
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});

export function SignUpScreen() {
  const router = useRouter();
  const services = useServices();
  const form = useSubmitForm(
    schema,
    { displayName: '', email: '', password: '' },
    async (values) => {
      await signUp(services, values);
      router.dismissTo('/');
    },
  );

  return (
    <AuthLayout title="Join Gustline" subtitle="Go live, follow friends and enter the high scores.">
      <FormField
        control={form.control}
        name="displayName"
        {...DISPLAY_NAME_PROPS}
        {...createNextKeyProps(() => form.setFocus('email'))}
      />
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_PROPS}
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <FormField
        control={form.control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...NEW_PASSWORD_PROPS}
        label="Password"
      />
      <SubmitButton label="Sign up" form={form} />
      <Button
        label="How Gustline uses your data"
        variant="plain"
        onPress={() => router.push('/settings/privacy')}
      />
    </AuthLayout>
  );
}
