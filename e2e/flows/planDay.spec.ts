import { signInPhone, storeSession } from "../support/accounts";
import { fillField, getItemCards, openItinerary, selectDay } from "../support/itinerary";
import { expect, pressButton, test } from "../support/test";
import { addCompanion, createDayItem, createTrip } from "../support/trips";

/** A sortable row is lifted, and later reordered, on animation frames after the pointer event. */
const DRAG_HOLD_MS = 600;

test("a day note edited offline syncs and reaches a companion in Los Angeles", async ({
  page,
  t,
  format,
  openPhone,
}) => {
  const owner = await signInPhone(page);
  const trip = await createTrip(owner);
  const dinner = await createDayItem(owner, trip, {
    dayOffset: 1,
    note: "Dinner",
    startTime: "18:00",
  });
  const companionPage = await openPhone({ timezoneId: "America/Los_Angeles" });
  await storeSession(companionPage, await addCompanion(owner, trip));
  await openItinerary(companionPage, t, trip, 2);
  await openItinerary(page, t, trip, 2);

  await page.context().setOffline(true);
  await pressButton(page, /^Dinner/);
  await fillField(page, t("itinerary.form.note"), "Dinner on the terrace");
  await pressButton(page, t("common.save"));
  await expect(getItemCards(page)).toContainText(t("sync.queued"));
  await page.context().setOffline(false);

  await expect(getItemCards(companionPage)).toHaveText("Dinner on the terrace");
  await expect(getItemCards(page)).toHaveText("Dinner on the terrace");
  for (const phone of [page, companionPage]) {
    await expect(phone.getByText(format.date(dinner.date ?? "", "weekdayDayMonth"))).toBeVisible();
    await expect(phone.getByText("18:00")).toBeVisible();
  }
});

test("a traveller adds, optimises, drags, moves and removes places", async ({ page, t }) => {
  const owner = await signInPhone(page);
  const trip = await createTrip(owner);
  for (const placeId of ["paris.eiffel-tower", "paris.notre-dame-de-paris"]) {
    await createDayItem(owner, trip, { dayOffset: 1, placeId });
  }
  await openItinerary(page, t, trip, 2);
  const cards = getItemCards(page);

  await pressButton(page, t("itinerary.add.ownPlace"));
  await fillField(page, t("itinerary.form.name"), "Picnic");
  await fillField(page, t("itinerary.form.position"), "(48.8556, 2.2986)");
  await pressButton(page, t("common.save"));
  await expect(cards).toHaveText([/Eiffel/, /Notre-Dame/, /Picnic/]);

  await pressButton(page, t("itinerary.optimize.button"));
  await expect(cards.nth(1)).not.toHaveText(/Notre-Dame/);
  await pressButton(page, t("common.undo"));
  await expect(cards).toHaveText([/Eiffel/, /Notre-Dame/, /Picnic/]);
  await expect(page.getByText(t("itinerary.leg.seeInMaps"))).toHaveCount(0);

  const handles = page.getByTestId("drag-handle");
  await handles.last().hover();
  const target = (await handles.first().boundingBox()) ?? { x: 0, y: 0 };
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(target.x + 20, target.y, { steps: 30 });
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.up();
  await expect(cards).toHaveText([/Picnic/, /Eiffel/, /Notre-Dame/]);

  await pressButton(page, /^Picnic/);
  await pressButton(page, new RegExp(`${t("itinerary.form.move")}$`));
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Day 3/ })
    .click();
  await pressButton(page, t("common.save"));
  await selectDay(page, t, 3);
  await pressButton(page, /^Picnic/);
  await pressButton(page, t("itinerary.form.remove"));
  await expect(page.getByText(t("itinerary.empty.noItemsTitle"))).toBeVisible();
  await pressButton(page, t("common.undo"));

  await expect(cards).toHaveText([/Picnic/]);
  await expect
    .poll(async () => (await owner.callApi("GET", `/trips/${trip.id}`)).dayItems[2])
    .toMatchObject({ dayOffset: 2, ownPlace: { name: "Picnic", lat: 48.8556 } });
});
