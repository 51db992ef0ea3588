import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';

import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { signIn } from '@/lib/account/accountActions';
import { currentPasswordField, emailField } from '@/lib/account/accountFields';

import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { SubmitButton } from '../common/SubmitButton';
import { AuthLayout } from './AuthLayout';
import { createNextKeyProps, CURRENT_PASSWORD_PROPS, EMAIL_PROPS } from './fieldProps';
import { TrackArtwork } from './TrackArtwork';

const schema = z.object({ email: emailField, password: currentPasswordField });

export function SignInScreen() {
  const router = useRouter();
  const services = useServices();
  const { user, isGuest, isTokenRejected } = useAppSelector((state) => state.services.account);

  const form = useSubmitForm(schema, { email: user?.email ?? '', password: '' }, async (values) => {
    await signIn(services, values);
    router.dismissTo('/');
  });

  const continueAsGuest = () => {
    services.runDetached(services.account.continueAsGuest());
    router.dismissTo('/');
  };

  // After a rejected token only the same account may sign in: it may own a running session.
  return (
    <AuthLayout
      title="Gustline"
      subtitle={
        isTokenRejected
          ? 'Sign in again to go live and upload.'
          : 'Record your session. Ride it live with friends.'
      }
      artwork={<TrackArtwork />}
      hasBackButton={isGuest || isTokenRejected}
    >
      <FormField
        control={form.control}
        name="email"
        readOnly={isTokenRejected}
        {...EMAIL_PROPS}
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <FormField
        control={form.control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...CURRENT_PASSWORD_PROPS}
      />
      <Button
        label="Forgot password?"
        variant="link"
        style={styles.forgotPassword}
        onPress={() =>
          router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })
        }
      />
      <SubmitButton label="Sign in" form={form} />
      {isTokenRejected ? (
        <Button
          label="I deleted this account"
          variant="plain"
          onPress={() => router.dismissTo('/settings/delete-account')}
        />
      ) : (
        <>
          <Button
            label="Create account"
            variant="secondary"
            onPress={() => router.push('/sign-up')}
          />
          <Button label="Continue as guest" variant="plain" onPress={continueAsGuest} />
        </>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md, paddingHorizontal: 0 },
});
