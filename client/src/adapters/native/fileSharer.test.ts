import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeFileSharer } from "./fileSharer";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

it("shares the latest content of a file that was shared before", async () => {
  const file = { name: "export.json", mimeType: "application/json" };
  await nativeFileSharer.shareFile({ ...file, content: "first" });

  await nativeFileSharer.shareFile({ ...file, content: "second" });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("second");
});
