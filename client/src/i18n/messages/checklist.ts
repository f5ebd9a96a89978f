import { defineMessages } from "../defineMessages";

export const checklist = defineMessages({
  en: {
    title: "Checklist",
    progress: "{{done}} of {{total}} done",
    ofTotal: "of {{total}} done",
    forRoute: "For this route",
    forKoreanPassports: "With a Korean passport",
    disclaimer: "Entry rules change. Check the official sites before you leave.",
    unsynced: "Entry rules, money and plugs appear here once this trip has synced.",
    own: "Your own",
    shared: "Shared with companions",
    newItem: "New item",
    placeholder: "What else to pack or arrange?",
    add: "Add to checklist",
    textRequired: "Write what to pack or arrange.",
    deleted: "Removed from the checklist",
    openSite: "Official site: {{title}}",
    passport: {
      title: "Check everyone’s passport",
      detail: "Valid until at least {{date}}, and issued within 10 years",
    },
    ukEta: {
      title: "Apply for the UK ETA",
      detail: "Each traveller needs one before boarding, children too",
    },
    etias: {
      title: "Apply for ETIAS",
      detail: "Europe’s travel authorisation applies from {{date}}",
    },
    etiasUnknown: {
      title: "Check whether ETIAS has started",
      detail: "Once it starts, each traveller needs this authorisation",
    },
    currencies: {
      title: "Get money ready: {{codes}}",
      detail: "A card that works abroad, and a little cash",
    },
    plugs: {
      title: "Pack a plug adapter: type {{codes}}",
      detail: "Korean plugs don’t fit some sockets on this route",
    },
    ideas: {
      insurance: "Travel insurance",
      sim: "eSIM or roaming",
      card: "Spare card",
      medicine: "Medicine",
    },
    errors: { too_many_checklist_items: "A checklist holds up to 200 items of your own." },
  },
  ko: {
    title: "준비 체크리스트",
    progress: "{{total}}개 중 {{done}}개 완료",
    ofTotal: "/ {{total}}개 완료",
    forRoute: "이 여행에 필요한 것",
    forKoreanPassports: "한국 여권 기준",
    disclaimer: "입국 규정은 바뀔 수 있어요. 떠나기 전에 공식 사이트를 확인해 주세요.",
    unsynced: "여행이 동기화되면 입국 규정, 통화, 플러그 정보가 여기에 나와요.",
    own: "직접 추가한 것",
    shared: "동행과 함께 봐요",
    newItem: "새 항목",
    placeholder: "더 챙기거나 준비할 것이 있나요?",
    add: "체크리스트에 추가",
    textRequired: "챙기거나 준비할 것을 적어 주세요.",
    deleted: "체크리스트에서 뺐어요",
    openSite: "공식 사이트: {{title}}",
    passport: {
      title: "여권 유효기간 확인하기",
      detail: "{{date}}까지 유효하고, 발급한 지 10년 이내여야 해요",
    },
    ukEta: { title: "영국 ETA 신청하기", detail: "어린이를 포함해 모두 탑승 전에 받아야 해요" },
    etias: { title: "ETIAS 신청하기", detail: "{{date}}부터 유럽 여행 허가가 필요해요" },
    etiasUnknown: {
      title: "ETIAS 시행 여부 확인하기",
      detail: "시행되면 여행자 모두 여행 허가를 받아야 해요",
    },
    currencies: {
      title: "환전 준비하기: {{codes}}",
      detail: "해외 결제 카드와 약간의 현금을 챙겨요",
    },
    plugs: {
      title: "어댑터 챙기기: {{codes}} 타입",
      detail: "한국 플러그가 맞지 않는 콘센트가 있어요",
    },
    ideas: { insurance: "여행자 보험", sim: "eSIM·로밍", card: "예비 카드", medicine: "상비약" },
    errors: { too_many_checklist_items: "직접 추가하는 항목은 200개까지예요." },
  },
});
