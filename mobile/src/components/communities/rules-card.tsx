import { useTranslation } from 'react-i18next';

import { Card } from '../shared/card';
import { Text } from '../shared/text';

export function RulesCard({ rulesText }: { rulesText: string }) {
  const { t } = useTranslation('communities');
  return (
    <Card>
      <Text color={rulesText ? 'text' : 'textSecondary'}>{rulesText || t('apply.noRules')}</Text>
    </Card>
  );
}
