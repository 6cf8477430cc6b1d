import { SIGN_IN_CODE_LENGTH } from '@liftgate/domain/sign-in';
import { useTranslation } from 'react-i18next';

import { PasskeySignInButton } from '../../components/account/passkey-sign-in-button';
import { Button } from '../../components/shared/button';
import { FormTextField } from '../../components/shared/form-text-field';
import { ErrorNotice } from '../../components/shared/notice';
import { Stack } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { SignInFrame } from '../../components/sign-in/sign-in-frame';
import { useServices } from '../../contexts/services-context';
import { useEmailForm } from '../../hooks/sign-in/use-email-form';
import type { ScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['signIn', 'account']);
  const { passkeys } = useServices();
  const form = useEmailForm();

  return (
    <SignInFrame>
      <Stack gap="none">
        <Text role="heading" variant="heading">
          {t('title')}
        </Text>
        <Text color="textSecondary">{t('intro', { length: SIGN_IN_CODE_LENGTH })}</Text>
      </Stack>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={form.error} />
      <Button
        label={t('submit')}
        onPress={form.submitForm}
        isLoading={form.isSending}
        requiresNetwork
      />
      {passkeys && <PasskeySignInButton passkeys={passkeys} />}
      <Button
        label={t('account:privacy.link')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Privacy')}
      />
    </SignInFrame>
  );
}
