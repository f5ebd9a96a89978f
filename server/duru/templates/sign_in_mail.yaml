subject:
  en: "{code} is your Duru sign-in code"
  ko: "두루 로그인 인증번호 {code}"
heading:
  en: Your sign-in code
  ko: 로그인 인증번호
instruction:
  en: Enter this code in the Duru app to pick up your trip.
  ko: 두루 앱에 아래 번호를 입력하고 여행 준비를 이어 가세요.
expiry:
  en: It works once and expires in {minutes} minutes.
  ko: "{minutes}분 동안 한 번만 쓸 수 있어요."
warning:
  en: If you did not ask for a code, you can ignore this email. Duru never asks you for it.
  ko: 요청한 적이 없다면 이 메일은 무시해도 돼요. 두루는 인증번호를 따로 묻지 않아요.
