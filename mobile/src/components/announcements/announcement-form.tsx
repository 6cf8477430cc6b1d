import {
  MAX_ANNOUNCEMENT_BODY_LENGTH,
  MAX_ANNOUNCEMENT_TITLE_LENGTH,
  MAX_ANNOUNCEMENTS_PER_DAY,
} from '@liftgate/domain/announcements';
import { useTranslation } from 'react-i18next';

import { useAnnouncementForm } from '../../hooks/announcements/use-announcement-form';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { FormTextField } from '../shared/form-text-field';
import { Notice } from '../shared/notice';

export function AnnouncementForm() {
  const { t } = useTranslation('announcements');
  const { control, setFocus, submitForm, isSubmitting, error } = useAnnouncementForm();

  return (
    <FormScreen
      title={t('form.open')}
      footer={
        <FormFooter
          label={t('form.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
          error={error}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        characterLimit={MAX_ANNOUNCEMENT_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('form.body')}
        multiline
        characterLimit={MAX_ANNOUNCEMENT_BODY_LENGTH}
      />
      <Notice
        icon="people-outline"
        message={t('form.audience', { limit: MAX_ANNOUNCEMENTS_PER_DAY })}
      />
    </FormScreen>
  );
}
