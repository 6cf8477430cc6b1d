import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@liftgate/domain/sign-in';
import { MINUTE_MS } from '@liftgate/domain/time';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/shared/button';
import { CodeInput } from '../../components/shared/code-input';
import { FieldError } from '../../components/shared/field-error';
import { FormScreen } from '../../components/shared/form-screen';
import { IconTile } from '../../components/shared/icon';
import { Stack } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { ResendCodeButton } from '../../components/sign-in/resend-code-button';
import { useCodeForm } from '../../hooks/sign-in/use-code-form';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/error-message';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const form = useCodeForm(email);

  return (
    <FormScreen
      offlineMessage={t('offline')}
      footer={
        <Button
          label={t('code.submit')}
          onPress={form.submitForm}
          isDisabled={!form.isComplete}
          isLoading={form.isSigningIn}
          requiresNetwork
        />
      }
    >
      <Stack align="center">
        <IconTile name="mail-open-outline" size={72} isRound />
      </Stack>
      <Stack gap="xs">
        <Text role="heading" variant="headline" align="center">
          {t('code.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('code.intro', { length: SIGN_IN_CODE_LENGTH })}
        </Text>
        <Text variant="bodyStrong" align="center">
          {email}
        </Text>
      </Stack>
      <CodeInput
        length={SIGN_IN_CODE_LENGTH}
        label={t('code.label')}
        code={form.code}
        onChangeText={form.changeCode}
        isInvalid={form.error !== null}
      />
      <FieldError message={form.error && getErrorMessage(form.error)} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS })}
      </Text>
      <ResendCodeButton email={email} onResent={form.reset} />
    </FormScreen>
  );
}
