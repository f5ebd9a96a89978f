import { defineMessages } from "../defineMessages";

export const composer = defineMessages({
  en: {
    send: "Send",
    offline: "You’re offline. You can send once you’re back online.",
    tooLong: "A message can be up to {{maxLength}} characters.",
  },
  ko: {
    send: "보내기",
    offline: "오프라인 상태예요. 다시 연결되면 보낼 수 있어요.",
    tooLong: "메시지는 {{maxLength}}자까지 쓸 수 있어요.",
  },
});
