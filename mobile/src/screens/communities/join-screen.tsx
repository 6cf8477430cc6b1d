import { INVITE_CODE_LENGTH } from '@liftgate/domain/invite-code';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/shared/empty-state';
import { FormFooter } from '../../components/shared/form-footer';
import { FormScreen } from '../../components/shared/form-screen';
import { FormTextField } from '../../components/shared/form-text-field';
import { Notice } from '../../components/shared/notice';
import { typography } from '../../constants/theme';
import { useSession } from '../../contexts/session-context';
import { useJoinForm } from '../../hooks/communities/use-join-form';
import type { ScreenProps } from '../../navigation/types';

export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation(['communities', 'common', 'errors']);
  const status = useSession().membership?.status;
  // An invite link opens this screen for these users too.
  const hasMembership = status === 'pending' || status === 'suspended';
  const linkedCode = route.params?.code ?? '';
  const { control, submitForm, isSubmitting, error } = useJoinForm(linkedCode);

  return (
    <FormScreen
      title={t('choice.join')}
      footer={
        <FormFooter
          label={t('common:actions.continue')}
          isDisabled={hasMembership}
          isLoading={isSubmitting}
          onPress={submitForm}
          error={error}
        >
          {hasMembership && <Notice message={t('errors:alreadyInCommunity')} />}
        </FormFooter>
      }
    >
      <EmptyState
        icon="key-outline"
        title={t('join.title')}
        message={t('join.message')}
        isCompact
      />
      <FormTextField
        control={control}
        name="code"
        label={t('join.code')}
        hint={t('join.hint', { length: INVITE_CODE_LENGTH })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={linkedCode === ''}
        returnKeyType="go"
        onSubmitEditing={hasMembership ? undefined : submitForm}
        style={[typography.heading, { letterSpacing: 4, textAlign: 'center' }]}
      />
    </FormScreen>
  );
}
