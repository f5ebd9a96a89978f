import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { renderScreen } from "../../../test/render";
import { testUser } from "../../../test/session";
import { extractCode } from "./CodeField";
import { SignInScreen } from "./SignInScreen";

const result = {
  token: "new-token",
  user: testUser,
  isNewUser: true,
  hasLinkedEarlierAccount: false,
};

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Email me a code" }));
}

async function openCodeStep() {
  fakeApi.answer("POST /auth/code", undefined);
  const view = renderScreen(SignInScreen);
  submitEmail(" mina@example.com ");
  return { ...view, codeInput: await screen.findByLabelText("6-digit code") };
}

afterEach(() => jest.useRealTimers());

it.each(["482913", "482 913", "４８２９１３", "482913 is your code. It expires in 10 minutes."])(
  "extracts the code from %p",
  (text) => expect(extractCode(text)).toBe("482913"),
);

it("refuses an incomplete email without calling the server", async () => {
  renderScreen(SignInScreen);
  submitEmail("mina@example");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(fakeApi.listRequests("POST /auth/code")).toEqual([]);
});

it("stores the token once the sixth digit is entered", async () => {
  fakeApi.answer("POST /auth/verify", result);
  const { adapters, codeInput } = await openCodeStep();
  fireEvent.changeText(codeInput, "482913");

  await screen.findByText("Welcome to Duru");
  expect(adapters.tokenStore.write).toHaveBeenCalledWith("new-token");
});

it("tells the user that their earlier account was linked", async () => {
  fakeApi.answer("POST /auth/verify", { ...result, hasLinkedEarlierAccount: true });
  fireEvent.changeText((await openCodeStep()).codeInput, "482913");

  expect(await screen.findByText(/found your account from our earlier planner/)).toBeOnTheScreen();
});

it("clears an incorrect code", async () => {
  fakeApi.refuse("POST /auth/verify", {
    status: 422,
    body: { code: "incorrect_code", message: "" },
  });
  const { codeInput } = await openCodeStep();
  fireEvent.changeText(codeInput, "000000");

  await screen.findByText(/That code isn’t right/);
  expect(codeInput).toHaveDisplayValue("");
});

it("keeps the code after a timeout", async () => {
  fakeApi.refuse("POST /auth/verify", refusals.timeout);
  const { codeInput } = await openCodeStep();
  fireEvent.changeText(codeInput, "482913");

  await screen.findByText(/taking too long/);
  expect(codeInput).toHaveDisplayValue("482913");
});

it("offers a new code only after 30 seconds", async () => {
  jest.useFakeTimers();
  await openCodeStep();
  expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

  act(() => jest.advanceTimersByTime(30_000));
  fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));

  await waitFor(() => expect(fakeApi.listRequests("POST /auth/code")).toHaveLength(2));
});
