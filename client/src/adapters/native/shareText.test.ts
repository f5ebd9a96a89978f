import { Share } from "react-native";
import { shareText } from "./shareText";

it("puts the text in the message, which both platforms share", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await shareText("https://example.com/share/1");

  expect(share).toHaveBeenCalledWith({ message: "https://example.com/share/1" });
});
