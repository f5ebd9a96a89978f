import { randomUUID } from "node:crypto";
import { createAccount, signUpOnScreen } from "../support/accounts";
import { publishTrip, sendText } from "../support/explore";
import { getDepartureDate, pickDate } from "../support/planning";
import { expect, pressButton, test } from "../support/test";
import { createTrip, expectTripDetail } from "../support/trips";

test("a guest finds a trip, signs in to like it, asks, and copies it to new dates", async ({
  page,
  t,
  format,
}) => {
  const author = await createAccount({ displayName: "Sora" });
  const title = `Alps ${randomUUID().slice(0, 8)}`;
  await publishTrip(author, await createTrip(author, { title, companions: "friends" }));
  await page.goto("/explore");
  await pressButton(page, t("explore.party"));
  await page.getByRole("radio", { name: t("common.companions.friends") }).click();

  const card = page.getByRole("article").filter({ hasText: title });
  await card.getByRole("checkbox").click();
  await signUpOnScreen(page, t);
  await expect(card.getByRole("checkbox", { name: t("explore.like", { count: 1 }) })).toBeChecked();

  await card.getByRole("button", { name: title }).click();
  await pressButton(page, t("comments.ask"));
  await sendText(page, t, t("comments.placeholder"), "Which train did you take?");
  await expect(page.getByRole("listitem").filter({ hasText: "Which train" })).toBeVisible();

  const startDate = getDepartureDate().replace("05-09", "05-20");
  await pressButton(page, t("explore.useRoute"));
  await pickDate(page, t, format, startDate);
  await pressButton(page, t("trips.save"));
  await expectTripDetail(page, title);
  await expect(page.getByText(/^20–29 May/).last()).toBeVisible();
});
