import { signInPhone, signUpOnScreen } from "../support/accounts";
import { openRouteResult } from "../support/planning";
import { addCityBySearch, addNight, getStopRows, openStudio } from "../support/studio";
import { expect, pressButton, test } from "../support/test";
import { buildStops, confirmDialog, createTrip, expectTripDetail } from "../support/trips";

test("eight nights in a trip of seven days show a warning and disable Save", async ({
  page,
  t,
}) => {
  const stops = buildStops({ paris: 3, rome: 3 });
  await openStudio(page, t, await createTrip(await signInPhone(page), { days: 7, stops }));

  await addNight(page, t, "Paris");
  await addNight(page, t, "Rome");

  await expect(page.getByRole("alert")).toContainText("7 days can hold 6 nights at most.");
  await expect(page.getByRole("button", { name: "Save", exact: true })).toBeDisabled();
});

test("a stop that an invited companion adds appears in the owner's Studio", async ({
  page,
  t,
  openPhone,
}) => {
  const owner = await signInPhone(page);
  const trip = await createTrip(owner);
  const { token } = await owner.callApi("POST", `/trips/${trip.id}/share`);
  await openStudio(page, t, trip);
  const companionPage = await openPhone();
  await signInPhone(companionPage, { displayName: "Minho" });

  await companionPage.goto(`/share/${token}`);
  await pressButton(companionPage, /^Studio,/);
  await addCityBySearch(companionPage, t, "Milan");
  await pressButton(companionPage, "Save");

  await expect(getStopRows(page)).toHaveText([/Paris/, /Interlaken/, /Milan/, /Rome/]);
});

test("a guest signs in from Edit in Studio, and is asked before losing an edit", async ({
  page,
  t,
}) => {
  await openRouteResult(page, t);
  await pressButton(page, "Edit in Studio");
  await signUpOnScreen(page, t);
  await pressButton(page, "Remove stop 2, Interlaken");
  await expect(getStopRows(page)).toHaveCount(2);

  await pressButton(page, "Back");
  await confirmDialog(page, t("sync.discard"));

  await expect(page.getByRole("button", { name: "Studio, 3 stops" })).toBeVisible();
});

test("a stop dragged by its handle is saved in its new position", async ({ page, t }) => {
  const owner = await signInPhone(page);
  const trip = await createTrip(owner);
  await openStudio(page, t, trip);
  await page.getByText(/door to door/).waitFor();

  await page.getByTestId("drag-handle").first().hover();
  await page.mouse.down();
  await expect(page.getByText(/by train/)).toHaveCount(0);
  const target = await getStopRows(page).nth(1).boundingBox();
  await page.mouse.move(34, (target?.y ?? 0) + 45, { steps: 20 });
  await page.mouse.up();
  await expect(getStopRows(page)).toHaveText([/Interlaken/, /Paris/, /Rome/]);
  await pressButton(page, "Save");

  await expectTripDetail(page, trip.title);
  await expect
    .poll(async () => (await owner.callApi("GET", `/trips/${trip.id}`)).stops[0].cityId)
    .toBe("interlaken");
});
