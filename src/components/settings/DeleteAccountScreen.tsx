import { useRouter } from 'expo-router';
import * as z from 'zod/mini';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToast } from '@/hooks/useToast';
import { deleteAccount } from '@/lib/account/accountActions';
import { currentPasswordField } from '@/lib/account/accountFields';

import { CURRENT_PASSWORD_PROPS } from '../auth/fieldProps';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { FormField } from '../common/FormField';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SubmitButton } from '../common/SubmitButton';
import { RemoveAccountView } from './RemoveAccountView';

const schema = z.object({ password: currentPasswordField });

export function DeleteAccountScreen() {
  const isTokenRejected = useAppSelector((state) => state.services.account.isTokenRejected);
  return (
    <Screen title="Delete account">
      {isTokenRejected ? <RemoveAccountView /> : <DeleteAccountForm />}
    </Screen>
  );
}

function DeleteAccountForm() {
  const router = useRouter();
  const services = useServices();
  const showToast = useToast();
  const form = useSubmitForm(schema, { password: '' }, async ({ password }) => {
    await deleteAccount(services, password);
    showToast('Your account is deleted');
    router.dismissTo('/');
  });

  return (
    <ScrollContent>
      <Banner tone="danger" title="This cannot be undone" />
      <AppText color="secondaryText">
        Your profile, sessions, photos, high scores and follows are removed from our server, and
        your account’s sessions from this phone. Photos in your photo library stay.
      </AppText>
      <FormField control={form.control} name="password" {...CURRENT_PASSWORD_PROPS} />
      <SubmitButton label="Delete my account" variant="danger" form={form} />
    </ScrollContent>
  );
}
