import { defineMessages } from "../defineMessages";

export const guidebook = defineMessages({
  en: {
    title: "PDF guidebook",
    coverLabel: "Travel guidebook",
    statuses: {
      locked: "Self Pack",
      none: "Not made yet",
      rendering: "Preparing…",
      failed: "Didn’t finish",
      outdated: "Trip has changed",
      ready: "Ready",
    },
    headlines: {
      intro: "Your whole trip in one small book",
      rendering: "Making your guidebook",
      ready: "Your guidebook is ready",
      earlier: "Your last guidebook",
    },
    messages: {
      intro: "Read it offline, print it, or send it to your family.",
      rendering: "A long trip can take a minute. You can leave this screen meanwhile.",
    },
    buttons: {
      locked: "Unlock with the Self Pack",
      none: "Make my guidebook",
      rendering: "Preparing…",
      failed: "Try again",
      outdated: "Update",
    },
    open: "Open",
    openOrShare: "Open or share",
    fileFacts_one: "{{count}} page · {{megabytes}} MB · Made on {{date}}",
    fileFacts_other: "{{count}} pages · {{megabytes}} MB · Made on {{date}}",
    saved: "Saved on this phone",
    saving: "Saving to this phone",
    offline: "Connect to make or download the guidebook.",
    offlineSaved: "Your saved copy still opens.",
    notSaved: {
      title: "Not saved on this phone",
      message: "The newest guidebook didn’t download.",
    },
    failed: {
      title: "We couldn’t make the guidebook",
      message: "Your trip is safe. Please try again.",
    },
    outdated: {
      title: "Your trip has changed",
      message: "Update the guidebook to include the changes.",
    },
    inside: "What’s inside",
    chapters: {
      route: { title: "The route", detail: "A map, and what to do before you go" },
      days: { title: "Day by day", detail: "Places, notes and the way between them" },
      bookings: { title: "Bookings", detail: "Times, addresses and references" },
      cities: { title: "City guides", detail: "Where to go, eat and shop" },
      costs: { title: "Costs", detail: "Your quote and what you have paid" },
    },
    privacy: "It holds your notes and booking references, so share it with care.",
    errors: {
      guidebook_too_large:
        "A guidebook holds up to 1,000 plans and bookings and 5,000 lines of notes. Shorten the trip’s plans or notes and try again.",
    },
  },
  ko: {
    title: "PDF 가이드북",
    coverLabel: "여행 가이드북",
    statuses: {
      locked: "셀프팩",
      none: "아직 없어요",
      rendering: "만드는 중",
      failed: "만들지 못했어요",
      outdated: "여행이 바뀌었어요",
      ready: "완성",
    },
    headlines: {
      intro: "여행 전체를 작은 책 한 권에",
      rendering: "가이드북을 만들고 있어요",
      ready: "가이드북이 완성됐어요",
      earlier: "지난번에 만든 가이드북",
    },
    messages: {
      intro: "오프라인에서 보고, 인쇄하고, 가족에게 보내 보세요.",
      rendering: "긴 여행은 1분쯤 걸려요. 화면을 나가도 괜찮아요.",
    },
    buttons: {
      locked: "셀프팩으로 만들기",
      none: "가이드북 만들기",
      rendering: "만드는 중",
      failed: "다시 시도",
      outdated: "새로 만들기",
    },
    open: "열기",
    openOrShare: "열기 · 공유하기",
    fileFacts_other: "{{count}}쪽 · {{megabytes}}MB · {{date}} 제작",
    saved: "이 휴대폰에 저장됨",
    saving: "휴대폰에 저장하는 중",
    offline: "가이드북은 온라인에서 만들고 받을 수 있어요.",
    offlineSaved: "저장해 둔 가이드북은 열 수 있어요.",
    notSaved: {
      title: "휴대폰에 저장하지 못했어요",
      message: "최신 가이드북을 내려받지 못했어요.",
    },
    failed: {
      title: "가이드북을 만들지 못했어요",
      message: "여행 내용은 그대로예요. 다시 시도해 주세요.",
    },
    outdated: {
      title: "여행 내용이 바뀌었어요",
      message: "새로 만들면 바뀐 내용이 담겨요.",
    },
    inside: "담기는 내용",
    chapters: {
      route: { title: "여행 루트", detail: "지도, 출발 전 준비 사항" },
      days: { title: "날짜별 일정", detail: "장소, 메모, 가는 길" },
      bookings: { title: "예약", detail: "시간, 주소, 예약 번호" },
      cities: { title: "도시 가이드", detail: "볼거리, 먹을거리, 쇼핑" },
      costs: { title: "비용", detail: "견적과 결제한 금액" },
    },
    privacy: "메모와 예약 번호가 담겨 있으니 공유할 때 확인해 주세요.",
    errors: {
      guidebook_too_large:
        "가이드북에는 일정과 예약 1,000개, 메모 5,000줄까지 담겨요. 일정이나 메모를 줄인 뒤 다시 시도해 주세요.",
    },
  },
});
