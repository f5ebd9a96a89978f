import { createAccount, signInPhone, submitCode, submitEmail } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { expect, pressButton, test } from "../support/test";
import { createTrip } from "../support/trips";

test("a traveller finds a place in a guide and adds it to a day", async ({ page, t }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await page.goto("/guides");

  await page.getByRole("textbox", { name: t("common.searchCity") }).fill("파리");
  await pressButton(page, "Paris, France");
  await page.getByRole("textbox", { name: "Search in Paris" }).fill("eiffel");
  await pressButton(page, "Add to day: Eiffel Tower");
  await pressButton(page, /^Day 2 /);

  await expect(page.getByRole("button", { name: "On day 2: Eiffel Tower" })).toBeVisible();
  await expect
    .poll(async () => (await account.callApi("GET", `/trips/${trip.id}`)).dayItems)
    .toMatchObject([{ placeId: "paris.eiffel-tower", dayOffset: 1 }]);
});

test("a guest's Add to day resumes after signing in", async ({ page, t }) => {
  const account = await createAccount();
  const trip = await createTrip(account);
  await page.goto("/guides/paris");

  await pressButton(page, "Add to day: Eiffel Tower");
  await submitCode(page, t, await submitEmail(page, t, account.user.email));
  await pressButton(page, /^Day 2 /);

  await expect
    .poll(async () => (await account.callApi("GET", `/trips/${trip.id}`)).dayItems)
    .toMatchObject([{ placeId: "paris.eiffel-tower", dayOffset: 1 }]);
});

test("the guide of a saved trip's city opens offline", async ({ page }) => {
  await createTrip(await signInPhone(page));
  await page.goto("/guides");
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"places","rome"')),
  );

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/guides/rome");

  await expect(page.getByRole("button", { name: /^Colosseum,/ })).toBeVisible();
});
