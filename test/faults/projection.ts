// Converts the app's state to the shape of the reference model.

function getSellerName(overview, sellerId) {
  return overview.sellers.find(seller => seller.id === sellerId)?.name;
}

export function projectCart({ id, currency, discountedTotalMinor, lines }, overview) {
  return {
    id,
    currency,
    discountedTotalMinor,
    lines: lines.map(line => ({
      sellerName: getSellerName(overview, line.sellerId),
      lineTotalMinor: line.unitPriceMinor * line.quantity,
    })),
  };
}

function projectSale({ id, number, editedAt, totalMinor, changeMinor, lines }, overview) {
  const earningsBySellerName = {};
  for (const { sellerId, lineTotalMinor } of lines) {
    const name = getSellerName(overview, sellerId);
    earningsBySellerName[name] = (earningsBySellerName[name] ?? 0) + lineTotalMinor;
  }
  return { id, number, isEdited: editedAt !== null, totalMinor, changeMinor, earningsBySellerName };
}

/** Returns the fields that the store holds for every event. */
export function projectOverview({ event, sellers, summary }) {
  return {
    currency: event.currency,
    commissionBasisPoints: event.commissionBasisPoints,
    archived: event.archived,
    lastSaleNumber: summary.lastSaleNumber,
    sellers: sellers.map(({ name, hidden, commissionBasisPoints }) => ({
      name,
      hidden,
      commissionBasisPoints,
    })),
  };
}

export function projectOpenEvent({ events, openEvent, sales }) {
  const overview = events[openEvent.eventId];
  return {
    ...projectOverview(overview),
    quickItems: openEvent.quickItems.map(({ label, priceMinor }) => ({ label, priceMinor })),
    sales: sales.list.map(sale => projectSale(sale, overview)),
    payouts: openEvent.payouts.map(({ id, sellerId, amountMinor }) => ({
      id,
      sellerName: getSellerName(overview, sellerId),
      amountMinor,
    })),
    openingFloatsByDate: Object.fromEntries(
      openEvent.cashCounts.map(({ date, openingFloatMinor }) => [date, openingFloatMinor]),
    ),
  };
}
