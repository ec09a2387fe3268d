// One member's account, written from the programme's rules and sharing no code with the server.
// It is slow and literal on purpose: every point is an object of its own.

const DAY = 86_400_000;
const add = (numbers) => numbers.reduce((total, each) => total + each, 0);
const { floor, min, max } = Math;

function aYearAfter(instant) {
  const [date, time] = new Date(instant).toISOString().split('T');
  return Date.parse(
    `${Number(date.slice(0, 4)) + 1}${date.slice(4).replace('02-29', '02-28')}T${time}`,
  );
}

function shares(amount, weights) {
  const upTo = (end) => amount && floor((amount * add(weights.slice(0, end))) / add(weights));
  return weights.map((_, index) => upTo(index + 1) - upTo(index));
}

const earnings = (paid) => ({ points: floor(paid / 100), cashback: floor((paid * 3) / 100) });

export class MemberModel {
  points = [];
  pointsDebt = 0;
  cashback = 0;
  earned = 0;
  vouchers = [];
  sales = [];
  lotCount = 0;
  /** The rare paths that a run has taken, so that a test can insist on them. */
  seen = new Set();

  get pointsBalance() {
    return this.points.length - this.pointsDebt;
  }

  get active() {
    return this.vouchers.filter(({ status }) => status === 'active');
  }

  moveTo(now) {
    this.now = now;
    for (const point of this.points) if (point.until <= now) point.sale.expired += 1;
    this.points = this.points.filter(({ until }) => until > now);
    for (const voucher of this.active.filter(({ until }) => until <= now)) {
      voucher.status = 'expired';
      if (!voucher.points) this.cashback += voucher.value;
    }
  }

  credit(points) {
    const repaid = min(this.pointsDebt, points.length);
    if (repaid > 0) this.seen.add('debt repaid');
    this.pointsDebt -= repaid;
    this.points.push(...points.slice(repaid));
    this.points.sort((a, b) => a.until - b.until || a.lot - b.lot);
    this.moveTo(this.now);
  }

  /** `terms` has a `cost` in points, or else is cashback. Returns nothing when refused. */
  createVoucher(terms) {
    const affordable = terms.cost ? this.pointsBalance >= terms.cost : this.cashback >= terms.value;
    if (!affordable || this.active.length === 5) return null;
    const voucher = { ...terms, status: 'active', until: this.now + (terms.days ?? 30) * DAY };
    if (terms.cost) voucher.points = this.points.splice(0, terms.cost);
    else this.cashback -= terms.value;
    this.vouchers.push(voucher);
    return voucher;
  }

  cancel(voucher) {
    if (voucher.status !== 'active') return null;
    voucher.status = 'cancelled';
    if (voucher.points) this.credit(voucher.points);
    else this.cashback += voucher.value;
    return voucher;
  }

  sell(lines, vouchers, soldAt) {
    const [offer, second] = vouchers.filter(({ points }) => points);
    if (second || vouchers.some(({ status }) => status !== 'active')) return null;
    const amounts = lines.map(({ qty, price }) => qty * price);
    const eligible = amounts.map((amount, index) => (lines[index].prescription ? 0 : amount));
    let discount = 0;
    if (offer) {
      const base = add(eligible);
      discount = offer.percent ? floor((base * offer.percent) / 100) : min(base, offer.value);
      if (discount === 0 || base < offer.minimum) return null;
    }
    let paid = add(amounts) - discount;
    let change = 0;
    for (const voucher of this.vouchers.filter((each) => vouchers.includes(each) && !each.points)) {
      if (paid === 0) return null;
      change = max(0, voucher.value - paid);
      paid = max(0, paid - voucher.value);
    }

    const discounts = shares(discount, eligible);
    const nets = amounts.map((amount, index) => amount - discounts[index]);
    const covered = shares(add(nets) - paid, nets);
    const sale = { offer, paid, net: add(nets), expired: 0 };
    sale.lines = lines.map((line, index) => ({
      ...line,
      kept: line.qty,
      discount: discounts[index],
      covered: covered[index],
    }));
    const { points, cashback } = earnings(paid);
    for (const voucher of vouchers) voucher.status = 'used';
    this.cashback += change + cashback;
    this.earned += cashback;
    this.credit(Array(points).fill({ sale, until: aYearAfter(soldAt), lot: (this.lotCount += 1) }));
    this.sales.push(sale);
    return sale;
  }

  /** `item` is `{ sku, qty }`, or nothing for all that is left. */
  takeBack(sale, item) {
    const lines = sale.lines.filter(({ sku }) => !item || sku === item.sku);
    const left = add(lines.map(({ kept }) => kept));
    if (left < (item?.qty ?? 1)) return null;
    for (let n = item?.qty ?? left; n > 0; n -= 1) lines.findLast(({ kept }) => kept > 0).kept -= 1;

    const held = (field) =>
      add(sale.lines.map((line) => floor((line[field] * line.kept) / line.qty)));
    const net = add(sale.lines.map(({ kept, price }) => kept * price)) - held('discount');
    const paid = min(sale.paid, net - held('covered'));
    const refund = sale.paid - paid;
    const restored = sale.net - net - refund;
    const pointsOwed = earnings(sale.paid).points - earnings(paid).points;
    const cashbackOwed = earnings(sale.paid).cashback - earnings(paid).cashback;
    Object.assign(sale, { paid, net });

    this.cashback += restored;
    if (sale.offer && sale.lines.every(({ kept }) => kept === 0)) this.credit(sale.offer.points);
    for (const voucher of this.active.toReversed()) {
      const short = voucher.points
        ? pointsOwed - sale.expired > max(0, this.pointsBalance)
        : cashbackOwed > max(0, this.cashback);
      if (short && this.cancel(voucher)) this.seen.add('voucher cancelled by a return');
    }

    const pointsTaken = max(0, pointsOwed - sale.expired);
    if (pointsTaken < pointsOwed) this.seen.add('expired points counted');
    sale.expired -= pointsOwed - pointsTaken;
    for (let n = pointsTaken; n > 0; n -= 1) {
      const own = this.points.findIndex((point) => point.sale === sale);
      if (this.points.splice(max(0, own), 1).length === 0) this.pointsDebt += 1;
    }
    this.cashback -= cashbackOwed;
    this.earned -= cashbackOwed;
    return { refund, restored, pointsTaken, cashbackOwed };
  }
}
