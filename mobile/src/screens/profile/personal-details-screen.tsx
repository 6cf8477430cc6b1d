import { useTranslation } from 'react-i18next';

import { PhotoEditor } from '../../components/profile/photo-editor';
import { FormFooter } from '../../components/shared/form-footer';
import { FormScreen } from '../../components/shared/form-screen';
import { FormTextField } from '../../components/shared/form-text-field';
import { ListGroup, ValueRow } from '../../components/shared/list-row';
import { useMembership, useUserDetails } from '../../contexts/session-context';
import { useDetailsForm } from '../../hooks/profile/use-details-form';

export function PersonalDetailsScreen() {
  const { t } = useTranslation('profile');
  const { email } = useUserDetails();
  const { unit } = useMembership();
  const form = useDetailsForm();

  return (
    <FormScreen
      title={t('details.title')}
      footer={
        <FormFooter
          label={t('details.save')}
          onPress={form.saveDetails}
          isLoading={form.isSaving}
          error={form.error}
        />
      }
    >
      <PhotoEditor />
      <FormTextField
        control={form.control}
        name="name"
        label={t('details.name')}
        hint={t('details.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('details.phone')}
        hint={t('details.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />
      <ListGroup>
        <ValueRow label={t('details.email')} value={email} />
        <ValueRow label={t('details.unit')} value={unit} />
      </ListGroup>
    </FormScreen>
  );
}
