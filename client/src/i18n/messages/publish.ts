import { defineMessages } from "../defineMessages";

export const publish = defineMessages({
  en: {
    title: "Publish to Explore",
    visibility: {
      private: "Private",
      public: "Public",
    },
    privacyTitle: "Your details stay private",
    privacyMessage:
      "Exact dates, notes, bookings and companions are never shown. Your title, route and places update as you edit.",
    shareQuote: "Share my quote",
    shareQuoteDetail: "Only the totals, with no airline or hotel names",
    noQuote: "Get a quote for this route first, to share its totals",
    preview: "What others will see",
    submit: "Publish",
    update: "Update",
    withdraw: "Make private",
    done: {
      public: "Your trip is on Explore.",
      private: "Your trip is private again.",
    },
    offline: "Reconnect to change who sees this trip.",
    removedTitle: "Removed from Explore",
    errors: {
      publication_removed:
        "Our team removed this trip after a report, so it can’t be published again. You still have it.",
      no_current_quote: "The trip changed after its quote. Get a new quote, or publish without it.",
    },
  },
  ko: {
    title: "둘러보기에 공개",
    visibility: {
      private: "비공개",
      public: "공개 중",
    },
    privacyTitle: "개인정보는 공개되지 않아요",
    privacyMessage:
      "정확한 날짜와 메모, 예약, 동행은 보이지 않아요. 제목과 루트, 장소를 바꾸면 바로 반영돼요.",
    shareQuote: "견적도 함께 공개",
    shareQuoteDetail: "항공편과 숙소 이름 없이 합계만 보여요",
    noQuote: "이 루트의 견적을 받으면 합계를 공개할 수 있어요",
    preview: "다른 여행자에게 이렇게 보여요",
    submit: "공개하기",
    update: "변경 저장",
    withdraw: "비공개로 전환",
    done: {
      public: "둘러보기에 공개했어요.",
      private: "비공개로 바꿨어요.",
    },
    offline: "연결된 뒤에 공개 여부를 바꿀 수 있어요.",
    removedTitle: "둘러보기에서 내려갔어요",
    errors: {
      publication_removed:
        "신고를 검토한 뒤 내린 여행이라 다시 공개할 수 없어요. 내 여행에는 그대로 있어요.",
      no_current_quote:
        "견적을 받은 뒤 여행이 바뀌었어요. 새 견적을 받거나 견적 없이 공개해 주세요.",
    },
  },
});
