import { readValues, saveValue } from '#platform/club-values-repository';
import { advisoryLock } from '#platform/database/statement';
import { toDecimal } from '#shared/money';

const DEFAULTS = {
  logoUrl: null,
  contactPhone: '',
  contactEmail: '',
  contactWebsite: '',
  taxIdLabel: 'Tax ID',
  taxIdRequired: true,
  minAppVersion: '',
  helpdeskPointsLimit: 2000,
  helpdeskCashbackLimit: 5000,
};

/** Read from the database each time, so every server agrees. The name is apart: `CLUB_NAME` sets it too. */
export async function readClubSettings(connection) {
  const { name, settings = '{}' } = await readValues(connection);
  return { name, ...DEFAULTS, ...JSON.parse(settings) };
}

const present = (settings) => ({
  ...settings,
  helpdeskCashbackLimit: toDecimal(settings.helpdeskCashbackLimit),
});

export const getSettings = async ({ db }) => present(await readClubSettings(db.read));

export async function getPublicSettings({ db }) {
  const { helpdeskPointsLimit, helpdeskCashbackLimit, ...open } = await readClubSettings(db.read);
  return open;
}

export const editSettings = ({ db }, changes) =>
  db.write(async (tx) => {
    await advisoryLock(tx, 'club values');
    const { name, ...settings } = { ...(await readClubSettings(tx)), ...changes };
    await saveValue(tx, 'name', name);
    await saveValue(tx, 'settings', JSON.stringify(settings));
    return present({ name, ...settings });
  });
