import { API_URL } from "../support/addresses";
import { getDepartureDate, openRouteResult, pickDate, pickPostcards } from "../support/planning";
import { expect, pressButton, test } from "../support/test";

test("from Start to a route", async ({ page, t, format, capture }) => {
  await page.goto("/");
  await page.getByText(format.tripLength(8, 10)).first().waitFor();
  await capture("start");

  await pressButton(page, t("plan.start.europeTrip"));
  await capture("card-picker-empty");
  await pickPostcards(page, t, ["Paris", "Rome", "Interlaken"]);
  await pressButton(page, t("plan.picker.filters.alps"));
  await capture("card-picker-front");
  await pressButton(page, t("plan.picker.flip"));
  await page.getByText(t("plan.picker.bestMonths")).waitFor();
  await capture("card-picker-back");
  await pressButton(page, t("plan.picker.filters.regions"));
  await pressButton(page, t("plan.picker.flip"));
  await capture("card-picker-region");
  await page.getByRole("textbox").fill("Atlantis");
  await capture("card-picker-no-match");

  await pressButton(page, t("plan.picker.continue", { count: 3 }));
  await pickDate(page, t, format, getDepartureDate());
  await capture("trip-setup");
  await page.getByText(t("tripForm.travellers", { count: 2 })).click();
  await capture("trip-setup-party");
  await pressButton(page, t("common.done"));
  await page.getByText(t("plan.setup.firstCityId")).click();
  await capture("trip-setup-flight-city");
  await pressButton(page, t("common.close"));

  await pressButton(page, t("plan.setup.submit"));
  await expect(page.getByText(t("plan.result.bestOrder"))).toBeVisible();
  await capture("route-result");
  await pressButton(page, t("plan.result.expandMap"));
  await capture("route-result-map");
});

test("taste quiz and templates", async ({ page, t, format, capture }) => {
  await page.goto("/");
  await pressButton(page, t("plan.quiz.title"));
  await page.getByRole("checkbox", { name: t("plan.quiz.tastes.beach") }).click();
  await capture("taste-quiz");
  await pressButton(page, t("plan.quiz.submit"));
  await expect(page.getByText(t("plan.picker.filters.suggested"), { exact: true })).toBeVisible();
  await capture("card-picker-suggested");

  await page.goto("/");
  await pressButton(page, t("common.seeAll"));
  await capture("templates");
  const { templates } = await (await page.request.get(`${API_URL}/templates`)).json();
  await pressButton(page, format.text(templates[0].title));
  await capture("template-detail");
});

test("routes that need adjusting", async ({ page, t, capture }) => {
  const pickedIds = [
    "london",
    "paris",
    "rome",
    "prague",
    "vienna",
    "barcelona",
    "hallstatt",
    "venice",
  ];
  await openRouteResult(page, t, { pickedIds, days: 12 });
  await page.getByText(t("plan.result.omittedHint")).waitFor();
  await capture("route-result-omitted");
  await openRouteResult(page, t, { pickedIds: ["prague"], days: 12 });
  await page.getByText(t("plan.result.spareMessage")).waitFor();
  await capture("route-result-spare-nights");
  await openRouteResult(page, t, { days: 2 });
  await page.getByText(t("plan.result.tooShortTitle")).waitFor();
  await capture("route-result-too-short");
  await openRouteResult(page, t, { days: 1, firstCityId: "paris", lastCityId: "rome" });
  await page.getByText(t("plan.result.refusals.flightCities.title")).waitFor();
  await capture("route-result-refused");
  await pressButton(page, t("plan.result.refusals.flightCities.action"));
  await expect(page.getByRole("button", { name: t("plan.setup.submit") })).toBeVisible();
});

test("a backpacker's night train", async ({ page, t, capture }) => {
  const pickedIds = ["rome", "florence", "venice", "vienna", "prague", "amsterdam", "paris"];
  const draft = { pickedIds, requiredCityIds: ["prague"], companions: "solo", days: 20 };
  await openRouteResult(page, t, draft);
  await page.getByRole("switch").click();
  await page.getByText(t("route.nightOnBoard")).first().waitFor();
  await capture("route-result-night-train");
});

test("planning while loading and offline", async ({ page, t, capture }) => {
  await page.route(`${API_URL}/{cities,templates}`, () => {});
  await page.goto("/");
  await capture("start-loading");
  await pressButton(page, t("plan.start.europeTrip"));
  await capture("card-picker-loading");
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/");
  await page.getByText(t("common.offlineTitle")).scrollIntoViewIfNeeded();
  await capture("start-offline");
  await pressButton(page, t("plan.start.europeTrip"));
  await page.getByRole("button", { name: t("common.retry") }).waitFor();
  await capture("card-picker-offline");
});

test("route loading, error and offline", async ({ page, t, capture }) => {
  await page.route("**/recommend", () => {});
  await openRouteResult(page, t);
  await capture("route-result-loading");
  await page.route("**/recommend", (route) => route.abort());
  await openRouteResult(page, t);
  await page.getByText(t("common.offlineTitle")).waitFor();
  await capture("route-result-offline");
  await page.route("**/recommend", (route) => route.fulfill({ status: 500 }));
  await pressButton(page, t("common.retry"));
  await page.getByText(t("common.errorTitle")).waitFor();
  await capture("route-result-error");
});
