import { defineMessages } from "../defineMessages";

export const legal = defineMessages({
  en: {
    consent: "By continuing, you accept the terms and the privacy policy.",
    terms: { title: "Terms of use", link: "Terms" },
    privacy: { title: "Privacy policy", link: "Privacy" },
    support: {
      title: "Help and contact",
      contact: "Email us",
      copied: "We copied the address. Paste it in your mail app.",
    },
  },
  ko: {
    consent: "계속하면 이용약관과 개인정보 처리방침에 동의하게 돼요.",
    terms: { title: "이용약관", link: "이용약관" },
    privacy: { title: "개인정보 처리방침", link: "개인정보" },
    support: {
      title: "도움말과 문의",
      contact: "메일로 문의하기",
      copied: "주소를 복사했어요. 메일 앱에 붙여 넣어 주세요.",
    },
  },
});
