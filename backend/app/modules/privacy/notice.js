import { toInstant } from '#platform/http/responses';
import { findNotice, upsertNotice } from './repository.js';

// What the software itself does. A chain adds who it is, its legal basis and how long it keeps data.
const DEFAULT_TEXT = `The club keeps your name, e-mail address, date of birth, tax ID, card number and home unit in order to run your membership. It keeps your password only in a scrambled form.

When you show your card, the club records what you bought, where and when, with your points, cashback and vouchers. Purchases at a pharmacy can reveal something about your health. The club also keeps your favourite products, and the products that you ask to be told about when they are back in stock.

Your medication reminders and your recent searches are kept on your phone. Your position is used on your phone to list the nearest units, and is not sent to the club. The map comes from Apple or Google, who can see which area it shows. The camera only reads barcodes, and no picture is kept or sent.

Campaign messages are off until you switch them on in Profile. The app shows no advertising from other companies.

In Profile you can correct your details, download your data and delete your account. Deleting erases your personal data, and your purchases are kept without your name. Backups made earlier hold your data until the club replaces them.`;

export async function getNotice({ db }) {
  const { text, updatedAt } = (await findNotice(db.read)) ?? {
    text: DEFAULT_TEXT,
    updatedAt: null,
  };
  return { text, updatedAt: toInstant(updatedAt) };
}

export async function editNotice(club, text) {
  if (text !== (await getNotice(club)).text) {
    await club.db.write((tx) => upsertNotice(tx, { text, updatedAt: club.clock.now() }));
  }
  return getNotice(club);
}
