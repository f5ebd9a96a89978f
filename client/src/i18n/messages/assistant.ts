import { defineMessages } from "../defineMessages";

export const assistant = defineMessages({
  en: {
    title: "AI assistant",
    rowHint: "Ask about this trip",
    placeholder: "Ask about this trip",
    welcome: {
      title: "How can I help?",
      message: "Ask about this trip, or have me add a city, change nights or plan a day.",
      privacy: "Companions and planners can’t see this chat.",
    },
    suggestions: {
      food: "Where should we eat in {{city}}?",
      cost: "What will this trip cost?",
      bookings: "What should I book next?",
      pass: "Is a Eurail pass worth it?",
      pace: "Is our pace sensible?",
      entry: "Do I need a visa?",
      day: "Plan a day in {{city}}",
    },
    thinking: "Looking into it",
    failed: "I couldn’t answer that just now. It doesn’t count toward today’s limit.",
    screens: {
      quote: "Quote",
      eurail: "Eurail calculator",
      bookings: "Bookings",
      itinerary: "Itinerary",
    },
    addPlace: "Add to a day",
    planned: "Planned",
    proposal: {
      apply: "Apply",
      applied: "Applied",
      added: "New",
      removed: "Removed",
      outdated: "The trip has changed since. Ask again for a new proposal.",
    },
    report: {
      label: "Report this answer",
      title: "Report this answer?",
      message:
        "If it’s wrong or offensive, our team gets it with your question, without your name.",
    },
    clear: {
      label: "Clear chat",
      title: "Clear this chat?",
      message: "The messages are deleted. Changes that you applied stay in the trip.",
      confirm: "Clear",
    },
  },
  ko: {
    title: "AI 어시스턴트",
    rowHint: "무엇이든 물어보기",
    placeholder: "이 여행에 대해 물어보세요",
    welcome: {
      title: "무엇을 도와드릴까요?",
      message: "궁금한 점을 묻거나 도시 추가, 숙박 변경, 하루 일정을 부탁해 보세요.",
      privacy: "이 대화는 동행과 플래너에게 보이지 않아요.",
    },
    suggestions: {
      food: "{{city}} 맛집 추천해 줘",
      cost: "이 여행은 비용이 얼마나 들어?",
      bookings: "뭐부터 예약해야 해?",
      pass: "유레일 패스가 이득일까?",
      pace: "일정이 너무 빡빡하진 않아?",
      entry: "비자가 필요해?",
      day: "{{city}} 하루 일정 짜 줘",
    },
    thinking: "알아보고 있어요",
    failed: "지금은 답하지 못했어요. 오늘 이용 횟수는 차감되지 않아요.",
    screens: { quote: "견적", eurail: "유레일 계산기", bookings: "예약", itinerary: "일정" },
    addPlace: "일정에 추가",
    planned: "일정에 있음",
    proposal: {
      apply: "적용하기",
      applied: "적용됨",
      added: "추가",
      removed: "제외",
      outdated: "그사이 여행이 바뀌었어요. 다시 물어보면 새로 제안해 드려요.",
    },
    report: {
      label: "답변 신고",
      title: "이 답변을 신고할까요?",
      message: "틀리거나 불쾌한 답변을 알려 주세요. 질문과 답변만 이름 없이 운영팀에 전달돼요.",
    },
    clear: {
      label: "대화 지우기",
      title: "대화를 지울까요?",
      message: "메시지가 삭제돼요. 이미 적용한 변경은 여행에 남아요.",
      confirm: "지우기",
    },
  },
});
