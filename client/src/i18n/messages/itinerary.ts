import { defineMessages } from "../defineMessages";

export const itinerary = defineMessages({
  en: {
    added: "Added to Day {{number}}",
    addedUnscheduled: "That day is no longer in the trip, so this went to Unscheduled",
    dayLimit: "A day holds up to {{max}} items. Try another day.",
  },
  ko: {
    added: "{{number}}일차에 담았어요",
    addedUnscheduled: "그 날짜가 여행에서 빠져서 날짜 미정에 담았어요",
    dayLimit: "하루에 {{max}}개까지 담을 수 있어요. 다른 날을 골라 주세요.",
  },
});
