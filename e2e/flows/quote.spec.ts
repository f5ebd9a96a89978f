import { signInPhone } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { createQuote, FAILING_PARTY } from "../support/quotes";
import { expect, pressButton, test } from "../support/test";
import { createTrip, openTripDetail } from "../support/trips";

test("the first quote is free, and a purchase returns to the second", async ({ page, t }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  const listQuotes = async () => (await account.callApi("GET", `/trips/${trip.id}/quotes`)).quotes;
  await openTripDetail(page, trip);

  await pressButton(page, /^Quote/);
  await pressButton(page, t("quote.confirm.buttons.free"));

  await expect(page.getByRole("radio", { name: / out, .* back/ })).toHaveCount(3);
  await expect(page.getByText("ICN → Paris, Rome → ICN")).toBeVisible();
  const [{ totalKrw }] = await listQuotes();
  await expect(page.getByText(`₩${totalKrw.toLocaleString("en")}`, { exact: true })).toBeVisible();

  await pressButton(page, t("quote.renew"));
  await pressButton(page, t("quote.confirm.buttons.locked"));
  await expect(page.getByText(t("packs.headlines.quotes"))).toBeVisible();
  await pressButton(page, /^Get Self Pack for/);

  await expect(page.getByRole("button", { name: t("quote.history.title") })).toBeVisible();
  expect(await listQuotes()).toHaveLength(2);
});

test("a failed quote offers Retry and keeps the free quote", async ({ page, t }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account, { party: FAILING_PARTY });
  await page.goto(`/trips/${trip.id}/quote`);

  await pressButton(page, t("quote.confirm.buttons.free"));

  await expect(page.getByText(t("quote.failed.freeKept"))).toBeVisible();
  expect((await account.callApi("GET", "/me")).freeQuoteUsed).toBe(false);
  await account.callApi("PUT", `/trips/${trip.id}`, {
    ...trip,
    party: { ages: [30], roomCount: 1 },
  });
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(/^Total for 1/)).toBeVisible();
});

test("a chosen stay changes the total, which is readable offline", async ({ page, t, format }) => {
  const account = await signInPhone(page);
  const trip = await createTrip(account);
  await createQuote(account, trip);
  await page.goto(`/trips/${trip.id}/quote`);
  const upscaleStay = page.getByRole("radio", { name: /Upscale/ }).first();
  await upscaleStay.click();
  await expect(upscaleStay).toBeChecked();
  const [{ totalKrw }] = (await account.callApi("GET", `/trips/${trip.id}/quotes`)).quotes;

  // The preview needs a network to load, so at first only the API is unreachable.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(format.won(totalKrw), { exact: true })).toBeVisible();
  await page.context().setOffline(true);

  await expect(page.getByText(t("quote.offlineSaved"))).toBeVisible();
  await expect(page.getByRole("button", { name: t("quote.renew") })).toBeDisabled();
});
