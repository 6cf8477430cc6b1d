import { useQueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createApplication } from '../../../tests/sample-applications';
import { createCommunity, createMembership } from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { pressButton } from '../../../tests/user-actions';
import { useAdminCacheCleanup } from '../../hooks/admin/use-admin-cache-cleanup';
import { LeaveCommunityRow } from '../communities/leave-community-row';
import { AdminCard } from './admin-links';

const ADMIN = createMembership({ role: 'admin' });

describe('the card on Home', () => {
  test('leads an admin to a waiting applicant', async () => {
    const documents = { memberships: [ADMIN, createApplication()] };
    const { navigate } = await renderScreen(AdminCard, { documents });

    await pressButton(/^1 applicant waiting/);

    expect(navigate).toHaveBeenCalledWith('Admin', { tab: 'applicants' });
  });

  test('leads a sole member to the invite code', async () => {
    const documents = { memberships: [ADMIN], communities: [createCommunity({ memberCount: 1 })] };
    const { navigate } = await renderScreen(AdminCard, { documents });

    await pressButton(/^Invite your neighbours/);

    expect(navigate).toHaveBeenCalledWith('Admin', { tab: 'invite' });
  });

  test('shows a member nothing', async () => {
    await renderScreen(AdminCard, { documents: { memberships: [createApplication()] } });

    expect(screen.queryByRole('button')).toBeNull();
  });
});

test('demotion removes the applicants from the cache', async () => {
  const onRender = jest.fn();
  function AdminHome() {
    onRender(useQueryClient());
    useAdminCacheCleanup();
    return <AdminCard />;
  }
  const { putDocuments } = await renderScreen(AdminHome, {
    documents: { memberships: [ADMIN, createApplication()] },
  });
  const serializeCache = () => JSON.stringify(onRender.mock.lastCall[0].getQueriesData({}));
  expect(serializeCache()).toContain('Samir Aziz');

  await putDocuments({ memberships: [{ ...ADMIN, role: 'member' }] });

  expect(serializeCache()).not.toContain('Samir Aziz');
});

describe('Leave community', () => {
  async function confirmLeaving(reason) {
    const closeCommunity = jest.fn();
    await renderScreen(LeaveCommunityRow, {
      api: {
        'communities.leaveCommunity': jest.fn().mockRejectedValue(createRefusal(reason)),
        'communities.closeCommunity': closeCommunity,
      },
    });
    await pressButton(/^Leave community/);
    await pressButton('Leave');
    return closeCommunity;
  }

  test('shows the last admin the required step', async () => {
    await confirmLeaving('lastAdmin');

    expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  });

  test('prompts again before it closes the community', async () => {
    const closeCommunity = await confirmLeaving('soleMember');

    await pressButton('Close community');

    expect(closeCommunity).toHaveBeenCalledTimes(1);
  });
});
