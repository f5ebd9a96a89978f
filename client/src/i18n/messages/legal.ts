import { defineMessages } from "../defineMessages";

export const legal = defineMessages({
  en: {
    terms: {
      title: "Terms of use",
      link: "Terms",
      sections: {
        service: {
          heading: "What Duru does",
          text: "Duru helps you plan. It doesn’t sell travel: you book with each airline, operator or hotel, on their terms. Prices, times and opening hours are guidance, so check them before you pay.",
        },
        pass: {
          heading: "12-month pass",
          text: "You pay once, and the pack works for 12 months from the purchase. It doesn’t renew.",
        },
        monthly: {
          heading: "Monthly plan",
          text: "Your app store charges you every month until you cancel in its subscription settings, at least 24 hours before the next renewal. The pack works until the end of the time you paid for.",
        },
        refunds: {
          heading: "Refunds",
          text: "The App Store or Google Play handles refunds. A refunded pack ends at once.",
        },
        community: {
          heading: "Public trips and comments",
          text: "Abuse, advertising and other people’s personal information aren’t allowed. You can report them and block their author, and our team removes what breaks these rules.",
        },
        limits: {
          heading: "Limits",
          text: "A pack belongs to one account, and includes up to 30 quotes a day. The AI Self Pack adds up to 100 AI requests a day. What you made stays readable after a pack ends.",
        },
      },
    },
    privacy: {
      title: "Privacy",
      link: "Privacy",
      sections: {
        stored: {
          heading: "What we keep",
          text: "Your email, name, settings and purchase status, and the trips, comments, messages and files that you create. We never see your card details. Server logs record the network address of each request.",
        },
        shared: {
          heading: "Who sees your trips",
          text: "A trip is private until you share or publish it. Anyone with its link can open it. A published trip never shows exact dates, notes, bookings or companions.",
        },
        popularity: {
          heading: "Travellers’ choices",
          text: "The cities and nights of saved trips are counted, without names, to improve recommendations.",
        },
        providers: {
          heading: "Other companies",
          text: "Google provides the maps, your app store takes payments, and a mail service delivers sign-in codes.",
        },
        control: {
          heading: "Your control",
          text: "In Account, you can export your data or delete your account at any time.",
        },
      },
    },
  },
  ko: {
    terms: {
      title: "이용약관",
      link: "이용약관",
      sections: {
        service: {
          heading: "두루가 하는 일",
          text: "두루는 여행 계획을 돕고, 여행 상품을 팔지는 않아요. 예약은 항공사, 운영사, 숙소의 약관에 따라 직접 해요. 가격과 시간, 영업시간은 참고용이니 결제 전에 꼭 확인해 주세요.",
        },
        pass: {
          heading: "12개월 이용권",
          text: "한 번 결제하면 구매일부터 12개월 동안 쓸 수 있고, 자동으로 갱신되지 않아요.",
        },
        monthly: {
          heading: "월 구독",
          text: "다음 갱신 24시간 전까지 스토어의 구독 설정에서 해지하지 않으면 매월 결제돼요. 해지해도 결제한 기간이 끝날 때까지 쓸 수 있어요.",
        },
        refunds: {
          heading: "환불",
          text: "환불은 App Store나 Google Play에서 처리해요. 환불된 팩은 바로 끝나요.",
        },
        community: {
          heading: "공개 여행과 댓글",
          text: "욕설과 광고, 다른 사람의 개인정보는 올릴 수 없어요. 이런 내용은 신고하고 작성자를 차단할 수 있고, 규칙을 어긴 내용은 운영팀이 내려요.",
        },
        limits: {
          heading: "이용 한도",
          text: "팩은 계정 하나에서 쓸 수 있고, 견적은 하루 30회까지예요. AI 셀프팩은 AI 요청을 하루 100회까지 쓸 수 있어요. 팩이 끝나도 만들어 둔 내용은 계속 볼 수 있어요.",
        },
      },
    },
    privacy: {
      title: "개인정보 안내",
      link: "개인정보",
      sections: {
        stored: {
          heading: "보관하는 정보",
          text: "이메일, 닉네임, 설정, 구매 상태와 직접 만든 여행, 댓글, 메시지, 파일을 보관해요. 카드 정보는 받지 않아요. 서버 기록에는 요청한 네트워크 주소가 남아요.",
        },
        shared: {
          heading: "내 여행을 볼 수 있는 사람",
          text: "공유하거나 공개하기 전에는 나만 볼 수 있어요. 링크가 있으면 누구나 열 수 있어요. 공개한 여행에는 정확한 날짜, 메모, 예약, 동행이 나오지 않아요.",
        },
        popularity: {
          heading: "여행자들의 선택",
          text: "저장한 여행의 도시와 숙박 일수는 이름 없이 집계해 추천에 써요.",
        },
        providers: {
          heading: "다른 회사의 서비스",
          text: "지도는 Google이, 결제는 앱 스토어가, 인증번호 발송은 메일 서비스가 맡아요.",
        },
        control: {
          heading: "내 정보 관리",
          text: "계정 화면에서 언제든 데이터를 내보내거나 탈퇴할 수 있어요.",
        },
      },
    },
  },
});
