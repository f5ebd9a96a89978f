import { signInPhone } from "../support/accounts";
import { expect, pressButton, test } from "../support/test";
import {
  chooseTripOption,
  confirmDialog,
  createDayItem,
  createTrip,
  expectTripDetail,
  openTripDetail,
} from "../support/trips";

test("shortening a trip previews its effects and keeps the note", async ({ page, t }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await createDayItem(account, trip, { stopId: trip.stops[2]?.id, dayOffset: 3, note: "Gelato" });
  await openTripDetail(page, trip);

  await chooseTripOption(page, t, t("trips.settings.title"));
  await pressButton(page, t("common.decrease", { label: t("tripForm.days") }));
  await pressButton(page, t("trips.settings.review"));
  await expect(page.getByText(t("trips.settings.unscheduledItems", { count: 1 }))).toBeVisible();
  await pressButton(page, t("trips.settings.apply"));

  await expectTripDetail(page, trip.title);
  await expect
    .poll(() => account.callApi("GET", `/trips/${trip.id}`))
    .toMatchObject({ days: 9, dayItems: [{ note: "Gelato", date: null }] });
});

test("deleting a duplicate leaves the original", async ({ page, t }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  const copyTitle = t("trips.detail.copyTitle", { title: trip.title });
  await openTripDetail(page, trip);

  await chooseTripOption(page, t, t("trips.detail.duplicate"));
  await expect(page.getByText(t("tripForm.when"))).toBeVisible();
  await page
    .getByRole("button", { name: t("trips.detail.duplicate") })
    .last()
    .click();
  await expectTripDetail(page, copyTitle);
  await chooseTripOption(page, t, t("trips.detail.delete"));
  await confirmDialog(page, t("common.delete"));

  await expect(page.getByRole("button", { name: trip.title, exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: copyTitle })).toBeHidden();
  await expect
    .poll(() => account.callApi("GET", "/trips"))
    .toMatchObject({ trips: [{ id: trip.id }] });
});
