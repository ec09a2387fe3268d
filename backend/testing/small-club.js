import sharp from 'sharp';

const DAY = 86_400_000;

export async function uploadPicture(client) {
  const create = { width: 64, height: 64, channels: 3, background: '#48AAD9' };
  const picture = await sharp({ create }).png().toBuffer();
  return client.admin.post('/admin/images', picture, { 'content-type': 'image/png' });
}

/** Fills a club over HTTP with at least one of everything that it stores. */
export async function fillSmallClub(client) {
  const unit = await client.addUnit({ code: 'HARBOUR' });
  const till = await client.addTill(unit);
  const picture = await uploadPicture(client);
  const product = await client.addProduct({ sku: '0042', imageUrls: [picture.url] });
  await till.put('/till/stock', { items: [{ sku: product.sku, quantity: 20 }] });
  const voucherType = await client.addVoucherType();

  const member = await client.addMember({ unit, name: 'Zoë Test', email: 'zoe@example.com' });
  await member.patch('/me', { campaignPushOptIn: true });
  await member.put(`/me/favourites/${product.id}`);
  await member.put(`/me/stock-watches/${product.id}`);
  const purchase = await till.sell(member, null, {
    receiptId: 'FIRST',
    items: [{ sku: product.sku, qty: 10, unitPrice: '100.00' }],
  });
  await till.post('/till/returns', {
    returnId: 'BACK',
    receiptId: 'FIRST',
    items: [{ sku: product.sku, qty: 1 }],
  });
  const spent = await member.post('/me/vouchers', { cashbackAmount: '5.00' });
  await till.sell(member, '20.00', { voucherCodes: [spent.code] });
  const voucher = await member.post(
    '/me/vouchers',
    { typeId: voucherType.id },
    { 'idempotency-key': 'first-points-voucher' },
  );

  const campaign = await client.admin.post('/admin/campaigns', {
    title: 'Winter care',
    body: 'Offers for the cold months.',
    startsAt: new Date(Date.now() - DAY).toISOString(),
    endsAt: new Date(Date.now() + 30 * DAY).toISOString(),
    unitIds: [unit.id],
    productIds: [product.id],
  });
  await client.admin.post(`/admin/campaigns/${campaign.id}/send`);
  const partner = await client.admin.post('/admin/partners', {
    name: 'Quay Opticians',
    category: 'Eye care',
    benefit: 'A free eye test',
    instructions: 'Show your member card.',
  });
  return {
    unit,
    till,
    picture,
    product,
    voucherType,
    member,
    purchase,
    voucher,
    campaign,
    partner,
  };
}
