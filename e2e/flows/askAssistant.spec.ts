import { signInPhone } from "../support/accounts";
import { askAssistant } from "../support/assistant";
import { expect, pressButton, test } from "../support/test";
import { createTrip, openTripDetail, type Trip } from "../support/trips";

test("the assistant proposes a city, which is applied and undone", async ({ page, t }) => {
  const account = await signInPhone(page, { pack: "aiSelf" });
  const trip = await createTrip(account);
  async function listCityIds(): Promise<string[]> {
    const saved: Trip = await account.callApi("GET", `/trips/${trip.id}`);
    return saved.stops.map(({ cityId }) => cityId);
  }
  await openTripDetail(page, trip);
  await pressButton(page, /^AI assistant/);

  await askAssistant(page, t, "Add Florence for 2 nights");
  await pressButton(page, t("assistant.proposal.apply"));
  await expect.poll(listCityIds).toEqual(["paris", "interlaken", "florence", "rome"]);

  await page.reload();
  await pressButton(page, t("common.undo"));
  await expect.poll(listCityIds).toEqual(["paris", "interlaken", "rome"]);
});
