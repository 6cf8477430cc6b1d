import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_COUNTS, type OverviewMonth, useOverview } from '../../hooks/overview/use-overview';
import { TabScrollView } from '../admin/tab-scroll-view';
import { DetailLine } from '../shared/detail-line';
import { EmptyState } from '../shared/empty-state';
import { QueryState } from '../shared/query-state';
import { CardSkeletons } from '../shared/skeleton';
import { FigureTiles } from './figure-tiles';
import { RidesCard } from './rides-card';

function Overview({ months }: { months: OverviewMonth[] }) {
  const { t } = useTranslation('overview');
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  return (
    <>
      <RidesCard months={months} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <FigureTiles counts={months[selectedIndex] ?? NO_COUNTS} />
      <DetailLine icon="lock-closed-outline" text={t('privacy')} />
    </>
  );
}

export function OverviewTab() {
  const { t } = useTranslation('overview');
  return (
    <TabScrollView>
      <QueryState
        query={useOverview()}
        skeleton={<CardSkeletons count={2} />}
        empty={
          <EmptyState
            icon="bar-chart-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      >
        {(months) => <Overview months={months} />}
      </QueryState>
    </TabScrollView>
  );
}
