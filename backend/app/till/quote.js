import { findHolder } from '#backend/ledger/repository';
import { assessBasket, checkSaleSize, findBuyer, refuseStranger } from './basket.js';
import { unlessGuessing } from './find-vouchers.js';

async function price(club, till, basket) {
  const session = club.db.read;
  checkSaleSize(club.settings, basket.items);
  const buyer =
    (await findBuyer(session, basket, findHolder)) ?? (await refuseStranger(session, basket));
  const sale = { till, basket, memberId: buyer.id, now: club.clock.now() };
  const { figures } = await assessBasket(session, club, sale);
  return { figures, firstName: buyer.name.split(/\s/)[0] };
}

export const quote = (club, till, basket) =>
  basket.voucherCodes.length > 0
    ? unlessGuessing(club, till, () => price(club, till, basket))
    : price(club, till, basket);
