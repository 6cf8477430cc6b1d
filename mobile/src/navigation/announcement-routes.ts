import { AnnouncementsScreen } from '../screens/announcements/announcements-screen';
import { CommunityRulesScreen } from '../screens/announcements/community-rules-screen';
import { NewAnnouncementScreen } from '../screens/announcements/new-announcement-screen';
import type { ScreenDefinition } from './types';

export type AnnouncementParams = {
  Announcements: undefined;
  NewAnnouncement: undefined;
  CommunityRules: undefined;
};

export const announcementScreens: ScreenDefinition[] = [
  { name: 'Announcements', getComponent: () => AnnouncementsScreen, path: 'announcements' },
  { name: 'NewAnnouncement', getComponent: () => NewAnnouncementScreen },
  { name: 'CommunityRules', getComponent: () => CommunityRulesScreen, path: 'rules' },
];
