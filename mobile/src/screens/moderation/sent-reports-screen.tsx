import { useTranslation } from 'react-i18next';

import { ReportSummary } from '../../components/moderation/report-summary';
import { BodyList } from '../../components/shared/body-list';
import { Card } from '../../components/shared/card';
import { EmptyState } from '../../components/shared/empty-state';
import { Notice } from '../../components/shared/notice';
import { PlainScreen } from '../../components/shared/plain-screen';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useSentReports } from '../../hooks/moderation/use-reports';

export function SentReportsScreen() {
  const { t } = useTranslation('moderation');
  return (
    <PlainScreen title={t('sent.title')}>
      <BodyList
        query={useSentReports()}
        hasTopMargin
        keyExtractor={({ id }) => id}
        skeleton={<CardSkeletons />}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('sent.emptyTitle')}
            message={t('sent.emptyMessage')}
          />
        }
        renderItem={(report) => (
          <Card>
            <ReportSummary report={report} />
            {report.reply ? (
              <Notice icon="chatbubble-outline" title={t('sent.reply')} message={report.reply} />
            ) : null}
          </Card>
        )}
      />
    </PlainScreen>
  );
}
