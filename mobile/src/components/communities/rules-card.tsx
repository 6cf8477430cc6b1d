import { useTranslation } from 'react-i18next';

import { Card } from '../shared/card';
import { Text } from '../shared/text';

export function RulesCard({ rulesText }: { rulesText: string }) {
  const { t } = useTranslation('communities');
  const paragraphs = rulesText.split('\n').filter((line) => line.trim() !== '');
  return (
    <Card>
      {paragraphs.length === 0 && <Text color="textSecondary">{t('apply.noRules')}</Text>}
      {paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </Card>
  );
}
