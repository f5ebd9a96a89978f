import { createAccount, signInPhone, submitCode, submitEmail } from "../support/accounts";
import { getDepartureDate, openRouteResult, pickDate } from "../support/planning";
import { expect, pressButton, test } from "../support/test";
import { expectTripDetail } from "../support/trips";

test("a guest's draft is attached exactly once after signing in", async ({ page, t }) => {
  const account = await createAccount();
  await openRouteResult(page, t);

  await pressButton(page, t("trips.save"));
  await submitCode(page, t, await submitEmail(page, t, account.user.email));
  await expect(page.getByText(t("sync.saved"), { exact: true })).toBeVisible();
  await page.goto("/");

  await expect(page.getByRole("tab", { name: t("common.tabs.start") })).toBeVisible();
  await expect(page.getByRole("button", { name: t("plan.start.continueDraft") })).toBeHidden();
  expect((await account.callApi("GET", "/trips")).trips).toHaveLength(1);
});

test("a template becomes a trip on the chosen date", async ({ page, t, format }) => {
  const account = await signInPhone(page);
  const [template] = (await account.callApi("GET", "/templates")).templates;
  await page.goto("/trips");

  await pressButton(page, new RegExp(`^${template.title.en},`));
  await pressButton(page, t("trips.useTemplate"));
  await pickDate(page, t, format, getDepartureDate());
  await pressButton(page, t("trips.save"));

  await expectTripDetail(page, template.title.en);
  await expect(page.getByText(t("sync.saved"), { exact: true })).toBeVisible();
  const [{ id }] = (await account.callApi("GET", "/trips")).trips;
  expect(await account.callApi("GET", `/trips/${id}`)).toMatchObject({
    startDate: getDepartureDate(),
    stops: template.stops,
  });
});
