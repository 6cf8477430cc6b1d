import { useTranslation } from 'react-i18next';

import { ApplicationForm } from '../../components/communities/application-form';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useCommunityPreview } from '../../hooks/communities/use-community-preview';
import type { ScreenProps } from '../../navigation/types';

export function ApplyScreen({ route }: ScreenProps<'Apply'>) {
  const { t } = useTranslation('communities');
  const { inviteCode } = route.params;
  const preview = useCommunityPreview(inviteCode);

  if (preview.data) return <ApplicationForm inviteCode={inviteCode} community={preview.data} />;
  return (
    <FormScreen title={t('apply.title')}>
      <QueryState query={preview} skeleton={<CardSkeletons count={3} />} />
    </FormScreen>
  );
}
