import { PROFILES } from './profiles';

/** The seeded people whom `npm run dev` prints and the dev panel offers. */
export const TEST_LOGINS = {
  maya: { ...PROFILES.maya, email: 'maya@example.com', role: 'rider' },
  jonas: { ...PROFILES.jonas, email: 'jonas@example.com', role: 'driver' },
  priya: { ...PROFILES.priya, email: 'priya@example.com', role: 'driver' },
  lena: { ...PROFILES.lena, email: 'lena@example.com', role: 'rider' },
  helga: { ...PROFILES.helga, email: 'helga@example.com', role: 'admin' },
  samir: { ...PROFILES.samir, email: 'samir@example.com', role: 'applicant' },
};
