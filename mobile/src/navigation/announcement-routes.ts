import type { ScreenDefinition } from './types';

export type AnnouncementParams = {
  Announcements: undefined;
  NewAnnouncement: undefined;
  CommunityRules: undefined;
};

export const announcementScreens: ScreenDefinition[] = [
  {
    name: 'Announcements',
    getComponent: () =>
      require('../screens/announcements/announcements-screen').AnnouncementsScreen,
    path: 'announcements',
  },
  {
    name: 'NewAnnouncement',
    getComponent: () =>
      require('../screens/announcements/new-announcement-screen').NewAnnouncementScreen,
  },
  {
    name: 'CommunityRules',
    getComponent: () =>
      require('../screens/announcements/community-rules-screen').CommunityRulesScreen,
    path: 'rules',
  },
];
