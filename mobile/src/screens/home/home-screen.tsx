import { AdminCard } from '../../components/admin/admin-links';
import { AnnouncementBanner } from '../../components/announcements/announcement-banner';
import { RulesChangedNotice } from '../../components/announcements/rules-changed-notice';
import { CommunityPill } from '../../components/home/community-pill';
import { DestinationBar } from '../../components/home/destination-bar';
import { DestinationChips } from '../../components/home/destination-chips';
import { HomeMap } from '../../components/home/home-map';
import { UpcomingRides } from '../../components/home/upcoming-rides';
import { NotificationBell } from '../../components/notifications/notification-bell';
import { RatingPrompt } from '../../components/ratings/rating-prompt';
import { MapScreen } from '../../components/shared/map-screen';
import { DirectPaymentNotices } from '../../components/wallet/direct-payment-notices';

export function HomeScreen() {
  return (
    <MapScreen
      isTabScreen
      maxSheetRatio={0.6}
      map={<HomeMap />}
      topLeft={<CommunityPill />}
      topRight={<NotificationBell variant="floating" />}
    >
      <DestinationBar />
      <DestinationChips />
      <UpcomingRides>
        <DirectPaymentNotices />
        <AnnouncementBanner />
        <AdminCard />
        <RulesChangedNotice />
        <RatingPrompt />
      </UpcomingRides>
    </MapScreen>
  );
}
