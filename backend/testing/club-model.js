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

/** Each of `lines` has the `times` and the `percent` at which it was sold. */
function earnings({ lines, pointsPerUnit }, paid) {
  const total = (rate) => add(lines.map((line, index) => paid[index] * line[rate]));
  return {
    points: floor(floor(total('times') / 100) * pointsPerUnit),
    cashback: floor(total('percent') / 100),
  };
}

const SPECIFIED = {
  pointsPerUnit: 1,
  cashbackPercent: 3,
  prescriptionsEarn: true,
  cashbackPaysPrescriptions: true,
  excludedCategories: [],
};

export class MemberModel {
  points = [];
  pointsDebt = 0;
  cashback = 0;
  earned = 0;
  vouchers = [];
  sales = [];
  changes = [];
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

  /** The programme, and each campaign by its name, as they were last changed by `instant`. */
  rulesAt(instant) {
    const rules = { programme: SPECIFIED };
    for (const { at, name, state } of this.changes) if (at <= instant) rules[name] = state;
    const { programme, ...campaigns } = rules;
    const running = Object.values(campaigns).filter(
      ({ active, ends }) => active && instant <= ends,
    );
    return { programme, running };
  }

  change(name, state) {
    this.changes.push({ at: this.now, name, state });
  }

  withTerms(line, { programme, running }) {
    const { sku, prescription } = line;
    const outside = line.noRewards || programme.excludedCategories.includes(line.category);
    const earns = !outside && (programme.prescriptionsEarn || !prescription);
    const boosts = running.filter(({ skus }) => !prescription && (!skus[0] || skus.includes(sku)));
    const times = max(1, ...boosts.map((boost) => boost.times));
    const percent = max(programme.cashbackPercent, ...boosts.map((boost) => boost.percent));
    if (outside) this.seen.add('outside rewards');
    if (earns && times > 1) this.seen.add('boosted');
    return {
      ...line,
      kept: line.qty,
      discountable: !outside && !prescription,
      payable: !outside && (programme.cashbackPaysPrescriptions || !prescription),
      times: earns ? times : 0,
      percent: earns ? percent : 0,
    };
  }

  /** A line is `{sku, qty, price, off, prescription, noRewards, category}`. */
  sell(scanned, vouchers, soldAt) {
    const [offer, second] = vouchers.filter(({ points }) => points);
    if (second || vouchers.some(({ status }) => status !== 'active')) return null;
    const rules = this.rulesAt(vouchers.length > 0 ? this.now : soldAt);
    if (rules.programme !== this.rulesAt(this.now).programme) this.seen.add('earlier programme');
    const lines = scanned.map((line) => this.withTerms(line, rules));
    const amounts = lines.map(({ qty, price, off }) => qty * price - off);
    const eligible = amounts.map((amount, index) => (lines[index].discountable ? amount : 0));
    let discount = 0;
    if (offer) {
      const base = add(eligible);
      discount = offer.percent ? floor((base * offer.percent) / 100) : min(base, offer.value);
      if (discount === 0 || base < offer.minimum) return null;
    }
    const discounts = shares(discount, eligible);
    const nets = amounts.map((amount, index) => amount - discounts[index]);
    const payable = nets.map((net, index) => (lines[index].payable ? net : 0));
    const used = new Map(offer && [[offer, 0]]);
    for (const voucher of this.vouchers.filter((each) => vouchers.includes(each) && !each.points)) {
      const left = add(payable) - add([...used.values()]);
      if (left === 0) return null;
      used.set(voucher, min(voucher.value, left));
    }

    const covered = shares(add([...used.values()]), payable);
    const toPay = nets.map((net, index) => net - covered[index]);
    const { pointsPerUnit } = rules.programme;
    const sale = { offer, used, pointsPerUnit, paid: add(toPay), net: add(nets), expired: 0 };
    sale.lines = lines.map((line, index) => ({
      ...line,
      discount: discounts[index],
      covered: covered[index],
    }));
    Object.assign(sale, { arrived: this.now, earned: earnings(sale, toPay) });
    const { points, cashback } = sale.earned;
    for (const [voucher, amount] of used) {
      voucher.status = 'used';
      if (!voucher.points) this.cashback += voucher.value - amount;
    }
    this.cashback += cashback;
    this.earned += cashback;
    this.credit(Array(points).fill({ sale, until: aYearAfter(soldAt), lot: (this.lotCount += 1) }));
    this.sales.push(sale);
    return sale;
  }

  /** `item` is `{ sku, qty, line? }`, or nothing for all that is left. */
  takeBack(sale, item, withhold) {
    const isMeant = ({ sku }, index) => sku === item.sku && (item.line ?? index + 1) === index + 1;
    const lines = item ? sale.lines.filter(isMeant) : sale.lines;
    const left = add(lines.map(({ kept }) => kept));
    if (sale.activeAgain || left < (item?.qty ?? 1)) return null;
    for (let n = item?.qty ?? left; n > 0; n -= 1) lines.findLast(({ kept }) => kept > 0).kept -= 1;

    const held = (line, field) => floor((line[field] * line.kept) / line.qty);
    const nets = sale.lines.map(
      (line) => line.kept * line.price - held(line, 'off') - held(line, 'discount'),
    );
    const covered = sale.lines.map((line) => held(line, 'covered'));
    const net = min(sale.net, add(nets));
    const paid = min(sale.paid, max(0, net - add(covered)));
    const toPay = nets.map((each, index) => each - covered[index]);
    const { points, cashback } = earnings(sale, shares(paid, toPay));
    const refund = sale.paid - paid;
    const undoing = {
      restored: sale.net - net - refund,
      offer: sale.lines.every(({ kept }) => kept === 0) ? sale.offer : null,
      pointsOwed: max(0, sale.earned.points - points),
      cashbackOwed: max(0, sale.earned.cashback - cashback),
    };
    Object.assign(sale, { paid, net, returned: true });
    const undone = this.undo(sale, undoing, withhold ? refund : 0);
    return { ...undone, refund: refund - undone.withheld };
  }

  /** Returns the vouchers that are active again, or nothing when it is too late. */
  void(sale) {
    if (sale.activeAgain) return sale.activeAgain;
    if (sale.returned || this.now > sale.arrived + DAY / 24) return null;
    const again = [];
    let restored = 0;
    for (const [voucher, amount] of sale.used) {
      const change = voucher.points ? 0 : voucher.value - amount;
      const fits = !this.deleted && this.active.length + again.length < 5;
      if (fits && voucher.until > this.now && change <= max(0, this.cashback)) {
        this.cashback -= change;
        again.push(voucher);
        this.seen.add('voucher active again');
      } else restored += amount;
    }
    const offer = again.includes(sale.offer) ? null : sale.offer;
    const { points: pointsOwed, cashback: cashbackOwed } = sale.earned;
    this.undo(sale, { restored, offer, pointsOwed, cashbackOwed }, 0);
    for (const voucher of again) voucher.status = 'active';
    return (sale.activeAgain = again);
  }

  undo(sale, undoing, mayWithhold) {
    const { restored, offer, pointsOwed, cashbackOwed } = undoing;
    sale.earned = {
      points: sale.earned.points - pointsOwed,
      cashback: sale.earned.cashback - cashbackOwed,
    };
    if (this.deleted) return this.writeOff(sale, undoing, mayWithhold);

    const debtBefore = max(0, -this.cashback);
    this.cashback += restored;
    if (offer) this.credit(offer.points);
    for (const voucher of this.active.toReversed()) {
      const short = voucher.points
        ? pointsOwed - sale.expired > max(0, this.pointsBalance)
        : cashbackOwed > max(0, this.cashback);
      if (short && this.cancel(voucher)) this.seen.add('voucher cancelled by a return');
    }

    const pointsTaken = this.lessExpired(sale, pointsOwed);
    for (let n = pointsTaken; n > 0; n -= 1) {
      const own = this.points.findIndex((point) => point.sale === sale);
      if (this.points.splice(max(0, own), 1).length === 0) this.pointsDebt += 1;
    }
    this.cashback -= cashbackOwed;
    this.earned -= cashbackOwed;
    const shortfall = max(0, -this.cashback - debtBefore);
    const withheld = min(shortfall, mayWithhold);
    if (withheld > 0) this.seen.add('withheld');
    this.cashback += withheld;
    return { restored, pointsTaken, cashbackTaken: cashbackOwed, shortfall, withheld };
  }

  lessExpired(sale, pointsOwed) {
    const counted = min(pointsOwed, sale.expired);
    if (counted > 0) this.seen.add('expired points counted');
    sale.expired -= counted;
    return pointsOwed - counted;
  }

  deleteAccount() {
    for (const voucher of this.active.toReversed()) this.cancel(voucher);
    this.writtenOff = { points: this.pointsDebt, cashback: max(0, -this.cashback) };
    Object.assign(this, { deleted: true, points: [], pointsDebt: 0, cashback: 0 });
  }

  writeOff(sale, { restored, offer, pointsOwed, cashbackOwed }, mayWithhold) {
    const shortfall = max(0, cashbackOwed - restored);
    const withheld = min(shortfall, mayWithhold);
    this.writtenOff.points += max(0, this.lessExpired(sale, pointsOwed) - (offer?.cost ?? 0));
    this.writtenOff.cashback += shortfall - withheld;
    if (shortfall > withheld) this.seen.add('written off');
    return { restored: 0, pointsTaken: 0, cashbackTaken: 0, shortfall, withheld };
  }
}
