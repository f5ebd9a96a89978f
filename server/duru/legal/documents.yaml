terms:
  title: {en: Terms of use, ko: 이용약관}
  sections:
    - heading: {en: What Duru does, ko: 두루가 하는 일}
      text:
        en: "Duru helps you plan. It doesn’t sell travel: you book with each airline, operator or hotel, on their terms. Prices, times, opening hours and the assistant’s answers are guidance, so check them before you pay."
        ko: 두루는 여행 계획을 돕고, 여행 상품을 팔지는 않아요. 예약은 항공사, 운영사, 숙소의 약관에 따라 직접 해요. 가격과 시간, 영업시간, 어시스턴트의 답변은 참고용이니 결제 전에 꼭 확인해 주세요.
    - heading: {en: Public trips and comments, ko: 공개 여행과 댓글}
      text:
        en: We don’t tolerate abuse, hate, sexual content, advertising or other people’s personal information. You can report them and block their author, and our team removes what breaks these rules.
        ko: 욕설과 혐오, 음란한 내용, 광고, 다른 사람의 개인정보는 허용하지 않아요. 이런 내용은 신고하고 작성자를 차단할 수 있고, 규칙을 어긴 내용은 운영팀이 내려요.
    - heading: {en: 12-month pass, ko: 12개월 이용권}
      text:
        en: You pay once, and the pack works for 12 months from the purchase. It doesn’t renew.
        ko: 한 번 결제하면 구매일부터 12개월 동안 쓸 수 있고, 자동으로 갱신되지 않아요.
    - heading: {en: Monthly plan, ko: 월 구독}
      text:
        en: Your app store charges you every month until you cancel in its subscription settings, at least 24 hours before the next renewal. The pack works until the end of the time you paid for.
        ko: 다음 갱신 24시간 전까지 스토어의 구독 설정에서 해지하지 않으면 매월 결제돼요. 해지해도 결제한 기간이 끝날 때까지 쓸 수 있어요.
    - heading: {en: Refunds, ko: 환불}
      text:
        en: The App Store or Google Play handles refunds. A refunded pack ends at once.
        ko: 환불은 App Store나 Google Play에서 처리해요. 환불된 팩은 바로 끝나요.
    - heading: {en: Limits, ko: 이용 한도}
      text:
        en: A pack belongs to one account, and includes up to 30 quotes a day. The AI Self Pack adds up to 100 AI requests a day. What you made stays readable after a pack ends.
        ko: 팩은 계정 하나에서 쓸 수 있고, 견적은 하루 30회까지예요. AI 셀프팩은 AI 요청을 하루 100회까지 쓸 수 있어요. 팩이 끝나도 만들어 둔 내용은 계속 볼 수 있어요.

privacy:
  title: {en: Privacy policy, ko: 개인정보 처리방침}
  sections:
    - heading: {en: What we keep, ko: 보관하는 정보}
      text:
        en: Your email, name, settings and purchase status, and the trips, comments, messages and files that you create, until you delete them or your account. We never see your card details. Server logs record the network address of each request.
        ko: 이메일, 닉네임, 설정, 구매 상태와 직접 만든 여행, 댓글, 메시지, 파일을 삭제하거나 탈퇴할 때까지 보관해요. 카드 정보는 받지 않아요. 서버 기록에는 요청한 네트워크 주소가 남아요.
    - heading: {en: Who sees your trips, ko: 내 여행을 볼 수 있는 사람}
      text:
        en: A trip is private until you share it, publish it or ask for a planner. Anyone with its link can open it. A planner reads it with its notes and bookings. A published trip never shows exact dates, notes, bookings or companions.
        ko: 공유하거나 공개하거나 플래너를 요청하기 전에는 나만 볼 수 있어요. 링크가 있으면 누구나 열 수 있고, 플래너는 메모와 예약까지 볼 수 있어요. 공개한 여행에는 정확한 날짜, 메모, 예약, 동행이 나오지 않아요.
    - heading: {en: The assistant, ko: AI 어시스턴트}
      text:
        en: It answers from your question, route, dates and travellers’ ages. No language model receives your notes. Companions and planners can’t see the chat. If you report an answer, our team receives it with its question.
        ko: 질문과 루트, 날짜, 여행자 나이를 바탕으로 답하고, 메모는 언어 모델에 보내지 않아요. 동행과 플래너는 이 대화를 볼 수 없어요. 답변을 신고하면 그 질문과 답변이 운영팀에 전달돼요.
    - heading: {en: Location and photos, ko: 위치와 사진}
      text:
        en: Your position is shown on the map and isn’t sent to Duru. Photos are stored without their location.
        ko: 내 위치는 지도에 표시할 뿐 두루로 보내지 않아요. 사진은 위치 정보를 지우고 보관해요.
    - heading: {en: Travellers’ choices, ko: 여행자들의 선택}
      text:
        en: The cities and nights of saved trips are counted, without names, to improve recommendations.
        ko: 저장한 여행의 도시와 숙박 일수는 이름 없이 집계해 추천에 써요.
    - heading: {en: Other companies, ko: 다른 회사의 서비스}
      text:
        en: Google provides the maps, your app store takes payments, and a mail service delivers sign-in codes and unread messages.
        ko: 지도는 Google이, 결제는 앱 스토어가, 인증번호와 놓친 소식 발송은 메일 서비스가 맡아요.
    - heading: {en: Your control, ko: 내 정보 관리}
      text:
        en: In Account, you can export your data or delete your account at any time. For any question about your data, email us.
        ko: 계정 화면에서 언제든 데이터를 내보내거나 탈퇴할 수 있어요. 내 정보에 관해 궁금한 점은 메일로 문의해 주세요.

support:
  title: {en: Help and contact, ko: 도움말과 문의}
  sections:
    - heading: {en: The sign-in code doesn’t arrive, ko: 인증번호가 오지 않아요}
      text:
        en: Check your spam folder, then ask for a new code. Only the latest one works, for 10 minutes.
        ko: 스팸함을 확인한 뒤 인증번호를 다시 받아 보세요. 가장 최근 번호만 10분 동안 쓸 수 있어요.
    - heading: {en: A pack is missing, ko: 구매한 팩이 보이지 않아요}
      text:
        en: Sign in with the email that you bought it with, open the packs from Account, and restore your purchases.
        ko: 구매할 때 쓴 이메일로 로그인한 뒤, 계정 화면에서 팩을 열어 구매 내역을 복원해 주세요.
    - heading: {en: Someone is bothering you, ko: 불쾌한 일을 겪었어요}
      text:
        en: Open the menu of their trip or comment to report or block them. A trip’s owner can remove a companion or a planner under Share and co-edit.
        ko: 여행이나 댓글의 메뉴에서 신고하거나 차단할 수 있어요. 동행과 플래너는 여행을 만든 사람이 ‘공유하고 함께 편집’에서 내보낼 수 있어요.
    - heading: {en: Deleting your account, ko: 탈퇴하고 싶어요}
      text:
        en: In the Duru app, open Account, then Delete account. Without the app, email us from your account’s address. Your trips, comments, messages and files are deleted with it. Cancel a monthly plan in your app store.
        ko: 두루 앱의 계정 화면에서 ‘회원 탈퇴’를 눌러 주세요. 앱이 없다면 가입한 이메일로 요청해 주세요. 여행, 댓글, 메시지, 파일이 함께 삭제돼요. 월 구독은 스토어에서 따로 해지해 주세요.
