# The app's `src/utils/billing/plans.ts` lists the same products.
SEATS_BY_PRODUCT_ID = {
    "app.clearwell.pro": 0,
    "app.clearwell.pro.seats5": 5,
    "app.clearwell.pro.seats25": 25,
}
