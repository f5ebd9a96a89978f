import { randomUUID } from "node:crypto";
import { signInPhone, storeSession } from "../support/accounts";
import {
  buildPdf,
  getComposer,
  postMessage,
  sendAttachment,
  sendMessage,
  signInPlanner,
} from "../support/chat";
import { expect, pressButton, test } from "../support/test";
import { createTrip, openTripDetail } from "../support/trips";

test("a traveller asks for a planner, who answers from the inbox", async ({
  page,
  openPhone,
  t,
}) => {
  const title = `Christmas ${randomUUID().slice(0, 8)}`;
  const trip = await createTrip(await signInPhone(page), { title });
  const plannerPhone = await openPhone();
  await storeSession(plannerPhone, await signInPlanner());
  await plannerPhone.goto("/trips");
  await pressButton(plannerPhone, new RegExp(`^${t("chat.inbox.title")}`));

  await openTripDetail(page, trip);
  await pressButton(page, t("chat.request.title"));
  await pressButton(page, t("chat.request.submit"));
  await sendMessage(page, t, "Is the Louvre open on the 25th?");
  await expect(page.getByText(t("chat.outbox.sending"))).toBeHidden();
  await sendAttachment(page, t, buildPdf("항공권.pdf"));
  await expect(page.getByRole("button", { name: /^항공권\.pdf,/ })).toBeVisible();
  await pressButton(page, t("common.back"));

  await pressButton(plannerPhone, new RegExp(`${title}, ${t("chat.unread", { count: 2 })}`));
  await expect(plannerPhone.getByText("Is the Louvre open on the 25th?")).toBeVisible();
  const download = plannerPhone.waitForEvent("download");
  await pressButton(plannerPhone, /^항공권\.pdf,/);
  await download;
  await sendMessage(plannerPhone, t, "It is closed that day.");

  await pressButton(page, `${t("chat.title")}, ${t("chat.newMessages", { count: 1 })}`);
  await expect(page.getByText("It is closed that day.")).toBeVisible();
  await pressButton(page, t("common.back"));
  await expect(page.getByRole("button", { name: `${t("chat.title")}, Jiwoo` })).toBeVisible();
});

test("the chat catches up after going offline, and scrolls back to its start", async ({
  page,
  t,
}) => {
  const owner = await signInPhone(page);
  const trip = await createTrip(owner);
  await owner.callApi("POST", `/trips/${trip.id}/planner`);
  await postMessage(owner, trip, "Before the tunnel");
  await page.goto(`/trips/${trip.id}/chat`);
  await expect(page.getByText("Before the tunnel")).toBeVisible();
  await getComposer(page, t).fill("Still there?");

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: t("composer.send"), exact: true })).toBeDisabled();
  // More than a page, from the owner's other device.
  for (let index = 1; index <= 55; index++) await postMessage(owner, trip, `Missed ${index}`);
  await page.context().setOffline(false);

  await expect(page.getByText("Missed 55")).toBeVisible();
  await expect(getComposer(page, t)).toHaveValue("Still there?");
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText("Before the tunnel")).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
