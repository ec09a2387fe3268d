// Staff never learn a member's medicines, nor a code that would spend the member's money.

const UNNAMED = 'Prescription item';

const withMedicinesUnnamed = (sale) => ({
  ...sale,
  items: sale.items.map((item) =>
    item.requiresPrescription ? { ...item, productId: null, sku: null, name: UNNAMED } : item,
  ),
});

export function presentPurchaseToStaff(purchase) {
  const medicines = purchase.items.filter((item) => item.requiresPrescription);
  const unnamed = (item) =>
    medicines.some(({ name }) => name === item.name) ? { ...item, name: UNNAMED } : item;
  return {
    ...withMedicinesUnnamed(purchase),
    returns: purchase.returns.map((record) => ({ ...record, items: record.items.map(unnamed) })),
  };
}

export const presentVoucherToStaff = ({ code, ...voucher }) => voucher;

export function presentExportToStaff(data, prescriptionSkus) {
  const unnamed = (product) =>
    prescriptionSkus.has(product.sku) ? { ...product, sku: null, name: UNNAMED } : product;
  return {
    ...data,
    purchases: data.purchases.map(presentPurchaseToStaff),
    voidedSales: data.voidedSales.map(withMedicinesUnnamed),
    vouchers: data.vouchers.map(presentVoucherToStaff),
    favourites: data.favourites.map(unnamed),
    stockWatches: data.stockWatches.map(unnamed),
  };
}
