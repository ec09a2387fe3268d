import {
  faBoxesStacked,
  faBullhorn,
  faCalendarCheck,
  faCashRegister,
  faClockRotateLeft,
  faFileImport,
  faFileLines,
  faGaugeHigh,
  faGear,
  faHandshake,
  faKey,
  faLock,
  faMagnifyingGlass,
  faPercent,
  faPills,
  faStore,
  faTicket,
  faUserShield,
  faUsers,
} from '@fortawesome/free-solid-svg-icons';

/** An entry names the `roles` that see it, and that may open any page under its address. */
export const MENU = [
  [
    { to: '/', label: 'Overview', icon: faGaugeHigh, roles: ['owner', 'finance'] },
    { to: '/month-end', label: 'Month end', icon: faCalendarCheck, roles: ['owner', 'finance'] },
    { to: '/members', label: 'Members', icon: faUsers, roles: ['owner', 'helpdesk'] },
    { to: '/till', label: 'Demo till', icon: faCashRegister, roles: ['owner'], demoOnly: true },
  ],
  [
    { to: '/programme', label: 'Programme', icon: faPercent, roles: ['owner'] },
    { to: '/campaigns', label: 'Campaigns', icon: faBullhorn, roles: ['owner', 'marketing'] },
    { to: '/voucher-types', label: 'Voucher types', icon: faTicket, roles: ['owner', 'marketing'] },
    { to: '/partners', label: 'Partners', icon: faHandshake, roles: ['owner', 'marketing'] },
  ],
  [
    { to: '/units', label: 'Units', icon: faStore, roles: ['owner', 'marketing'] },
    { to: '/products', label: 'Products', icon: faPills, roles: ['owner', 'marketing'] },
    { to: '/stock', label: 'Stock', icon: faBoxesStacked, roles: ['owner', 'marketing'] },
    {
      to: '/search-words',
      label: 'Search words',
      icon: faMagnifyingGlass,
      roles: ['owner', 'marketing'],
    },
    { to: '/import', label: 'Import', icon: faFileImport, roles: ['owner', 'marketing'] },
  ],
  [
    { to: '/settings', label: 'Settings', icon: faGear, roles: ['owner'] },
    { to: '/staff', label: 'Staff', icon: faUserShield, roles: ['owner'] },
    { to: '/till-keys', label: 'Till keys', icon: faKey, roles: ['owner'] },
    { to: '/terms', label: 'Terms', icon: faFileLines, roles: ['owner'] },
    { to: '/privacy', label: 'Privacy notice', icon: faLock, roles: ['owner'] },
    { to: '/changes', label: 'Changes', icon: faClockRotateLeft, roles: ['owner'] },
  ],
];

export const firstPageFor = (role) => MENU.flat().find(({ roles }) => roles.includes(role)).to;

export function mayOpen(role, pathname) {
  const entry = MENU.flat().find(({ to }) => to === `/${pathname.split('/')[1]}`);
  return !entry || entry.roles.includes(role);
}
