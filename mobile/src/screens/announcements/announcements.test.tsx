import { DAY_MS, HOUR_MS } from '@liftgate/domain/time';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import {
  COMMUNITY_ID,
  createCommunity,
  createMembership,
  createUserDetails,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { fillField, pressButton } from '../../../tests/user-actions';
import { AnnouncementBanner } from '../../components/announcements/announcement-banner';
import { RulesChangedNotice } from '../../components/announcements/rules-changed-notice';
import { AdminScreen } from '../admin/admin-screen';
import { AnnouncementsScreen } from './announcements-screen';
import { CommunityRulesScreen } from './community-rules-screen';
import { NewAnnouncementScreen } from './new-announcement-screen';

const ADMIN = { memberships: [createMembership({ role: 'admin' })] };
const GATE = {
  id: 'gate-closure',
  communityId: COMMUNITY_ID,
  authorId: DRIVER_ID,
  title: 'Gate closed on Friday',
  body: 'Please use the north gate.',
  postedAt: NOW_MS - HOUR_MS,
};
const YESTERDAY = NOW_MS - DAY_MS;

const getDetails = ({ store }) => store.getDocument('userDetails', RIDER_ID);

describe('the banner on Home', () => {
  const renderBanner = (announcements, options = {}) =>
    renderScreen(AnnouncementBanner, { documents: { announcements }, ...options });

  test('shows the newest announcement and opens the list', async () => {
    const older = { ...GATE, id: 'older', title: 'Older', postedAt: YESTERDAY };
    const { navigate } = await renderBanner([older, GATE]);

    await pressButton(/^Announcement: Gate closed on Friday.*\+1 more$/);

    expect(navigate).toHaveBeenCalledWith('Announcements');
  });

  test('a dismissal hides it and is stored', async () => {
    const { services } = await renderBanner([GATE]);

    await pressButton('Dismiss announcement');

    await waitFor(() => expect(getDetails(services).announcementsReadUntil).toBe(GATE.postedAt));
    expect(screen.queryByText(GATE.title)).toBeNull();
  });

  test('can be dismissed offline', async () => {
    const { services, setOnline } = await renderBanner([GATE]);
    jest.spyOn(services.store, 'updateDocument').mockReturnValue(new Promise(() => {}));
    await setOnline(false);

    await pressButton('Dismiss announcement');

    await waitFor(() => expect(screen.queryByText(GATE.title)).toBeNull());
  });

  test('omits an announcement after two weeks', async () => {
    await renderBanner([{ ...GATE, postedAt: NOW_MS - 14 * DAY_MS }]);

    expect(screen.queryByText(GATE.title)).toBeNull();
  });
});

test('opening Announcements marks the newest as read', async () => {
  const { services } = await renderScreen(AnnouncementsScreen, {
    documents: { announcements: [GATE] },
  });

  expect(await screen.findByText(GATE.body)).toBeOnTheScreen();
  await waitFor(() => expect(getDetails(services).announcementsReadUntil).toBe(GATE.postedAt));
});

describe('changed rules', () => {
  const communities = [createCommunity({ rulesChangedAt: YESTERDAY })];

  test('the notice opens the rules', async () => {
    const { navigate } = await renderScreen(RulesChangedNotice, { documents: { communities } });

    await pressButton('Read rules');

    expect(navigate).toHaveBeenCalledWith('CommunityRules');
  });

  test.each([
    [
      'read them',
      { userDetails: { [RIDER_ID]: createUserDetails({ rulesReadUntil: YESTERDAY }) } },
    ],
    ['applied after the change', { memberships: [createMembership({ submittedAt: NOW_MS })] }],
  ])('there is no notice for a member who %s', async (_name, documents) => {
    await renderScreen(RulesChangedNotice, { documents: { communities, ...documents } });

    expect(screen.queryByText('The rules have changed')).toBeNull();
  });

  test('opening the rules shows their date and marks them as read', async () => {
    const { services } = await renderScreen(CommunityRulesScreen, { documents: { communities } });

    expect(screen.getByText('Last changed: Yesterday')).toBeOnTheScreen();
    await waitFor(() => expect(getDetails(services).rulesReadUntil).toBe(YESTERDAY));
  });
});

describe('the form', () => {
  const renderForm = (handler) =>
    renderScreen(NewAnnouncementScreen, {
      documents: ADMIN,
      api: { 'admin.postAnnouncement': handler },
    });

  async function postAnnouncement() {
    await pressButton('Post announcement');
    await pressButton('Yes, post');
  }

  test('posts after a confirmation, and closes', async () => {
    const handler = jest.fn();
    const { goBack } = await renderForm(handler);
    await fillField('Title', GATE.title);

    await postAnnouncement();

    await waitFor(() => expect(goBack).toHaveBeenCalled());
    expect(handler.mock.calls).toMatchObject([[{ title: GATE.title, body: '' }]]);
  });

  test('a post that ends under the discard prompt closes the prompt', async () => {
    let resolvePost;
    await renderForm(() => new Promise((resolve) => (resolvePost = resolve)));
    await fillField('Title', GATE.title);
    await postAnnouncement();
    await pressButton('Back');
    await screen.findByText('Discard your changes?');

    await act(async () => resolvePost());

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('a retry after a refusal sends the same id and text', async () => {
    const handler = jest.fn().mockRejectedValueOnce(createRefusal('rateLimited'));
    await renderForm(handler);
    await fillField('Title', GATE.title);
    await postAnnouncement();
    await screen.findByText(/Too many tries/);

    await postAnnouncement();

    await waitFor(() => expect(handler).toHaveBeenCalledTimes(2));
    expect(handler.mock.calls[1]).toEqual(handler.mock.calls[0]);
  });
});

describe('Admin', () => {
  const JANUARY = {
    id: 'january',
    communityId: COMMUNITY_ID,
    month: '2027-01',
    requestCount: 12,
    matchedCount: 11,
    completedCount: 10,
    distanceMetres: 84_300,
    savedMinor: 15_240,
    offerDelayCounts: { 2: 1, 5: 4, 60: 1 },
  };
  const renderTab = (tab, documents = {}, api = {}) =>
    renderScreen(AdminScreen, { params: { tab }, documents: { ...ADMIN, ...documents }, api });

  test('removes an announcement after a confirmation', async () => {
    const handler = jest.fn();
    const api = { 'admin.removeAnnouncement': handler };
    await renderTab('announcements', { announcements: [GATE] }, api);

    await pressButton(`Remove ${GATE.title}`);
    await pressButton('Yes, remove');

    await waitFor(() => expect(handler).toHaveBeenCalledWith({ announcementId: GATE.id }));
  });

  test('All sections opens a tab', async () => {
    await renderTab('applicants');

    await pressButton('All sections');
    await pressButton(/^Overview, /);

    expect(await screen.findByText('No rides to count yet')).toBeOnTheScreen();
  });

  test('Overview shows the figures of the current month', async () => {
    await renderTab('overview', { monthlyTotals: [JANUARY] });

    expect(await screen.findByTestId('monthly-rides')).toHaveTextContent('10');
    for (const text of ['91%', '11 of 12 requests', '5 min', '84.3 km', '€152.40']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('Overview shows no share or delay for a month without requests', async () => {
    await renderTab('overview', { monthlyTotals: [JANUARY] });

    await userEvent.press(await screen.findByRole('radio', { name: 'December: 0 rides' }));

    expect(screen.getByText('No requests')).toBeOnTheScreen();
    expect(screen.getAllByText('–')).toHaveLength(2);
  });
});
