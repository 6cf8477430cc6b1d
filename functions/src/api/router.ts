import { accountsRouter } from '../modules/accounts/router';
import { addressesRouter } from '../modules/addresses/router';
import { adminRouter } from '../modules/admin/router';
import { authRouter } from '../modules/auth/router';
import { blocksRouter } from '../modules/blocks/router';
import { chatRouter } from '../modules/chat/router';
import { communitiesRouter } from '../modules/communities/router';
import { commutesRouter } from '../modules/commutes/router';
import { identityDocumentsRouter } from '../modules/identity-documents/router';
import { licencesRouter } from '../modules/licences/router';
import { offersRouter } from '../modules/offers/router';
import { passkeysRouter } from '../modules/passkeys/router';
import { paymentsRouter } from '../modules/payments/router';
import { ratingsRouter } from '../modules/ratings/router';
import { reportsRouter } from '../modules/reports/router';
import { ridesRouter } from '../modules/rides/router';
import { seriesOffersRouter } from '../modules/series-offers/router';
import { seriesRouter } from '../modules/series/router';
import { statusRouter } from '../modules/status/router';
import { tripsRouter } from '../modules/trips/router';
import { createRouter } from './trpc';

export const apiRouter = createRouter({
  accounts: accountsRouter,
  addresses: addressesRouter,
  admin: adminRouter,
  auth: authRouter,
  blocks: blocksRouter,
  chat: chatRouter,
  communities: communitiesRouter,
  commutes: commutesRouter,
  identityDocuments: identityDocumentsRouter,
  licences: licencesRouter,
  offers: offersRouter,
  passkeys: passkeysRouter,
  payments: paymentsRouter,
  ratings: ratingsRouter,
  reports: reportsRouter,
  rides: ridesRouter,
  series: seriesRouter,
  status: statusRouter,
  seriesOffers: seriesOffersRouter,
  trips: tripsRouter,
});

export type ApiRouter = typeof apiRouter;
