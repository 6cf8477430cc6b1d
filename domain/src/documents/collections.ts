import type { Announcement } from './announcement';
import type { AuditEntry, Community, InviteCode, Membership } from './community';
import type { Message } from './message';
import type { Block, DriverLicence, HiddenMembers, Report } from './moderation';
import type { DeviceToken, Notification } from './notification';
import type { DriverPreferences } from './commute';
import type { MonthlyTotals } from './overview';
import type { PaymentAccount, RideTransaction, WalletTotals } from './payment';
import type { Rating } from './rating';
import type { BoardingCode, Offer, OpenRequest, Ping, Ride, TrustedDriver } from './ride';
import type { SavedAddress } from './saved-address';
import type { RideSeries, SeriesOffer } from './series';
import type { KarmaEvent, User, UserDetails, Vehicle } from './user';

/** The collections that the app can read. `firestore.rules` says who can read each. */
export interface DocumentsByCollection {
  users: User;
  userDetails: UserDetails;
  vehicles: Vehicle;
  savedAddresses: SavedAddress;
  karmaEvents: KarmaEvent;
  communities: Community;
  memberships: Membership;
  inviteCodes: InviteCode;
  auditEntries: AuditEntry;
  announcements: Announcement;
  monthlyTotals: MonthlyTotals;
  rides: Ride;
  openRequests: OpenRequest;
  offers: Offer;
  rideSeries: RideSeries;
  seriesOffers: SeriesOffer;
  driverPreferences: DriverPreferences;
  trustedDrivers: TrustedDriver;
  boardingCodes: BoardingCode;
  pings: Ping;
  paymentAccounts: PaymentAccount;
  transactions: RideTransaction;
  walletTotals: WalletTotals;
  ratings: Rating;
  messages: Message;
  notifications: Notification;
  deviceTokens: DeviceToken;
  reports: Report;
  blocks: Block;
  hiddenMembers: HiddenMembers;
  driverLicences: DriverLicence;
}
