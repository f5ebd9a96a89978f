import { signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { expect, pressButton, test } from "../support/test";
import {
  addCompanion,
  createTrip,
  expectTripDetail,
  openTripDetail,
  renameTrip,
} from "../support/trips";

test("edits queued offline survive a launch without a server, then sync", async ({ page, t }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await openTripDetail(page, trip);
  await page.context().setOffline(true);
  for (const title of ["One", "Two", "Three"]) await renameTrip(page, t, title);
  await expect(page.getByText(t("sync.offlineEdits", { count: 3 })).last()).toBeVisible();

  // The preview needs a network to load, so only the API stays unreachable.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expectTripDetail(page, "Three");
  await page.unrouteAll();

  await expect(page.getByText(t("sync.saved"), { exact: true })).toBeVisible({ timeout: 30_000 });
  expect(await account.callApi("GET", `/trips/${trip.id}`)).toMatchObject({
    title: "Three",
    version: trip.version + 3,
  });
});

test("an edit of a trip that was deleted meanwhile is listed with its text", async ({
  page,
  t,
}) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await openTripDetail(page, trip);
  await page.context().setOffline(true);
  await renameTrip(page, t, "Typed in a tunnel");

  await account.callApi("DELETE", `/trips/${trip.id}`);
  await page.context().setOffline(false);
  await pressButton(page, t("sync.review"));

  await expect(page.getByText("Typed in a tunnel")).toBeVisible();
});

test("an offline edit that overwrites a companion's shows the conflict toast", async ({
  page,
  t,
}) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  const companion = await addCompanion(account, trip);
  await openTripDetail(page, trip);
  await page.context().setOffline(true);
  await renameTrip(page, t, "Mine");

  await companion.callApi("PUT", `/trips/${trip.id}`, { ...trip, title: "Theirs", days: 11 });
  await page.context().setOffline(false);

  await expect(page.getByText(t("sync.conflict"))).toBeVisible();
  await expectTripDetail(page, "Mine");
  await expect(page.getByText(/^9–19 May/).last()).toBeVisible();
});
