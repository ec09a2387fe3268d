import { findLoyaltyAccount } from '#modules/members';
import { assessBasket, checkSaleSize, findBuyer, throwUnknownBuyer } from './basket.js';
import { limitCodeGuesses } from './find-vouchers.js';

async function price(club, till, basket) {
  const connection = club.db.read;
  checkSaleSize(club.settings, basket.items);
  const buyer =
    (await findBuyer(connection, basket, findLoyaltyAccount)) ??
    (await throwUnknownBuyer(connection, basket));
  const sale = { till, basket, memberId: buyer.id, now: club.clock.now() };
  const { figures } = await assessBasket(connection, club, sale);
  return { figures, firstName: buyer.name.split(/\s/)[0] };
}

export const quote = (club, till, basket) =>
  basket.voucherCodes.length > 0
    ? limitCodeGuesses(club, till, () => price(club, till, basket))
    : price(club, till, basket);
