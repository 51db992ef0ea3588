import { useRouter } from 'expo-router';
import * as z from 'zod/mini';

import { useServices } from '@/hooks/useServices';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToast } from '@/hooks/useToast';
import { changePassword } from '@/lib/account/accountActions';
import { currentPasswordField, newPasswordField } from '@/lib/account/accountFields';

import { createNextKeyProps, CURRENT_PASSWORD_PROPS, NEW_PASSWORD_PROPS } from '../auth/fieldProps';
import { AppText } from '../common/AppText';
import { FormField } from '../common/FormField';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SubmitButton } from '../common/SubmitButton';

const schema = z.object({ currentPassword: currentPasswordField, newPassword: newPasswordField });

export function ChangePasswordScreen() {
  const router = useRouter();
  const services = useServices();
  const showToast = useToast();
  const form = useSubmitForm(schema, { currentPassword: '', newPassword: '' }, async (values) => {
    await changePassword(services, values);
    showToast('Password changed');
    router.back();
  });

  return (
    <Screen title="Password">
      <ScrollContent>
        <AppText color="secondaryText">
          You stay signed in on this phone. Your other phones will ask for the new password.
        </AppText>
        <FormField
          control={form.control}
          name="currentPassword"
          {...CURRENT_PASSWORD_PROPS}
          {...createNextKeyProps(() => form.setFocus('newPassword'))}
          label="Current password"
        />
        <FormField
          control={form.control}
          name="newPassword"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
          {...NEW_PASSWORD_PROPS}
        />
        <SubmitButton label="Change password" form={form} />
      </ScrollContent>
    </Screen>
  );
}
