import { readFile } from "node:fs/promises";
import { signInPhone, storeSession } from "../support/accounts";
import { attachFile, findSegment } from "../support/bookings";
import { expect, pressButton, test } from "../support/test";
import { addCompanion, createTrip } from "../support/trips";

test("a flight recorded in Seoul opens offline in Los Angeles", async ({ openPhone, t }) => {
  const page = await openPhone({ timezoneId: "Asia/Seoul" });
  const owner = await signInPhone(page);
  const trip = await createTrip(owner);
  const path = `/trips/${trip.id}/bookings/${findSegment(trip, "flight", "incheon").id}`;
  const companionPage = await openPhone({ timezoneId: "America/Los_Angeles" });
  await storeSession(companionPage, await addCompanion(owner, trip));
  await companionPage.goto(path);

  await page.goto(path);
  await pressButton(page, t("bookings.markBooked"));
  await page.getByRole("textbox", { name: "Departure time" }).fill("1205");
  await page.getByRole("textbox", { name: "Arrival time" }).fill("7:15 pm");
  await page.getByRole("textbox", { name: t("bookings.fields.price") }).fill("₩2,840,000");
  await pressButton(page, t("common.save"));
  await attachFile(page, t, "항공권.pdf");

  for (const text of ["12:05", "19:15", "14h 10m", "₩2,840,000", t("bookings.files.success")]) {
    await expect(companionPage.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(companionPage.getByText(/^\w{3} 9 May$/)).toHaveCount(2);
  await companionPage.context().setOffline(true);
  const download = companionPage.waitForEvent("download");
  await pressButton(companionPage, /^항공권\.pdf/);
  expect((await download).suggestedFilename()).toBe("항공권.pdf");
});

test("a ticket and a checklist item added offline sync on reconnect", async ({ page, t }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await page.goto(`/trips/${trip.id}`);
  await pressButton(page, /^Bookings,/);
  await expect(page.getByText("Stay in Paris")).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, t("bookings.addActivity"));
  await page.getByRole("textbox", { name: t("bookings.fields.title") }).fill("Seine cruise");
  await pressButton(page, t("common.save"));
  await expect(page.getByRole("button", { name: /^Seine cruise/ })).toBeVisible();
  await pressButton(page, t("common.back"));
  await pressButton(page, /^Checklist,/);
  await pressButton(page, t("checklist.ideas.insurance"));
  await page.getByRole("checkbox", { name: t("checklist.ideas.insurance") }).click();
  await page.context().setOffline(false);

  await expect
    .poll(() => account.callApi("GET", `/trips/${trip.id}`))
    .toMatchObject({
      segments: expect.arrayContaining([expect.objectContaining({ title: "Seine cruise" })]),
      checklist: expect.arrayContaining([expect.objectContaining({ kind: "own", isDone: true })]),
    });
});

test("the calendar export holds the trip's bookings", async ({ page, t }) => {
  const trip = await createTrip(await signInPhone(page));
  await page.goto(`/trips/${trip.id}/bookings`);

  const download = page.waitForEvent("download");
  await pressButton(page, new RegExp(`^${t("bookings.exportCalendar")}`));

  expect(await readFile(await (await download).path(), "utf8")).toContain("SUMMARY:Stay in Paris");
});
