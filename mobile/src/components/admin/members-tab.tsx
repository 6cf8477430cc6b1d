import type { Membership } from '@liftgate/domain/documents/community';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useUserId } from '../../contexts/session-context';
import { type MemberFilter, useMembers } from '../../hooks/admin/use-members';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { formatUnit } from '../../utils/format-unit';
import { BodyList } from '../shared/body-list';
import { PressableCard } from '../shared/card';
import { EmptyState } from '../shared/empty-state';
import { Icon } from '../shared/icon';
import { SearchField } from '../shared/search-field';
import { SegmentedControl } from '../shared/segmented-control';
import { getMemberStanding, MemberBadge } from './member-badge';
import { PersonSummary } from './person-summary';

const FILTERS: MemberFilter[] = ['everyone', 'admins', 'suspended'];

function MembershipCard({ member }: { member: Membership }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { userId, name, unit } = member;
  const isSelf = useUserId() === userId;
  const standing = getMemberStanding(member);

  return (
    <PressableCard
      label={[name, formatUnit(unit), t(`members.standings.${standing}`)].join(', ')}
      onPress={() => navigation.navigate('ManageMember', { userId })}
      style={{ paddingVertical: spacing.md }}
    >
      <PersonSummary
        name={name}
        detail={joinDetails(formatUnit(unit), isSelf && t('members.you'))}
        trailing={
          standing === 'member' ? (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          ) : (
            <MemberBadge member={member} />
          )
        }
      />
    </PressableCard>
  );
}

export function MembersTab() {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('everyone');
  const members = useMembers(filter, searchText);
  const emptyKind = filter === 'suspended' && searchText === '' ? 'noneSuspended' : 'noMatch';

  return (
    <BodyList
      query={members}
      keyExtractor={({ userId }) => userId}
      renderItem={(member) => <MembershipCard member={member} />}
      header={
        <>
          <SearchField
            label={t('members.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`members.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={t(`members.${emptyKind}.title`)}
          message={t(`members.${emptyKind}.message`)}
        />
      }
    />
  );
}
