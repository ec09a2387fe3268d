import { adminAccountRoutes, staffRoutes } from '#modules/admins';
import { campaignRoutes } from '#modules/campaigns';
import { catalogueRoutes } from '#modules/catalogue';
import { changeLogRoutes } from '#modules/change-log';
import { clubSettingsRoutes } from '#modules/club-settings';
import { favouriteRoutes } from '#modules/favourites';
import { imageRoutes } from '#modules/images';
import { ledgerRoutes, voucherRoutes } from '#modules/loyalty';
import { partnerRoutes } from '#modules/partners';
import { privacyRoutes } from '#modules/privacy';
import { programmeRoutes } from '#modules/programme';
import { reportRoutes } from '#modules/reports';
import { missedReceiptRoutes, purchaseRoutes, tillRoutes } from '#modules/sales';
import { searchRoutes } from '#modules/search';
import { stockRoutes } from '#modules/stock';
import { stockWatchRoutes } from '#modules/stock-watches';
import { termsRoutes } from '#modules/terms';
import { tillKeyRoutes } from '#modules/till-keys';
import { unitRoutes } from '#modules/units';
import { accountRoutes, adminMemberRoutes } from '#workflows/account';
import { adminOverviewRoutes } from '#workflows/admin-overview';
import { unitChangeRoutes } from '#workflows/close-unit';
import { clubRoutes } from '#workflows/club-details';
import { inboxRoutes } from '#workflows/inbox';
import { helpdeskRoutes } from '#workflows/helpdesk';
import { liveRoutes } from '#workflows/live-updates';
import { memberExportRoutes } from '#workflows/member-export';
import { walletOverviewRoutes } from '#workflows/wallet-overview';
import { importRoutes } from './import-routes.js';

/** Each is `addRoutes(api, club)`. */
export const ROUTE_GROUPS = [
  accountRoutes,
  adminAccountRoutes,
  adminMemberRoutes,
  adminOverviewRoutes,
  campaignRoutes,
  catalogueRoutes,
  changeLogRoutes,
  clubRoutes,
  clubSettingsRoutes,
  favouriteRoutes,
  helpdeskRoutes,
  imageRoutes,
  importRoutes,
  inboxRoutes,
  ledgerRoutes,
  liveRoutes,
  memberExportRoutes,
  missedReceiptRoutes,
  partnerRoutes,
  privacyRoutes,
  programmeRoutes,
  purchaseRoutes,
  reportRoutes,
  searchRoutes,
  staffRoutes,
  stockRoutes,
  stockWatchRoutes,
  termsRoutes,
  tillKeyRoutes,
  tillRoutes,
  unitChangeRoutes,
  unitRoutes,
  voucherRoutes,
  walletOverviewRoutes,
];
