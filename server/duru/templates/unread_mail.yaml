subject_one:
  en: You have an unread message on Duru
  ko: 두루에 읽지 않은 소식이 있어요
subject_other:
  en: You have {count} unread messages on Duru
  ko: 두루에 읽지 않은 소식이 {count}개 있어요
heading:
  en: While you were away
  ko: 새 소식이 도착했어요
comment:
  en: "{name} commented on “{title}”"
  ko: "{name}님이 ‘{title}’에 댓글을 남겼어요"
reply:
  en: "{name} replied to you on “{title}”"
  ko: "{name}님이 ‘{title}’에서 답글을 남겼어요"
plannerMessage:
  en: "{name} sent a message in “{title}”"
  ko: "{name}님이 ‘{title}’ 상담에 메시지를 보냈어요"
omitted:
  en: And {count} more.
  ko: 이 밖에 {count}개가 더 있어요.
instruction:
  en: To reply, open Duru and tap the bell in My Trips.
  ko: 두루 앱의 내 여행에서 종 아이콘을 누르면 답할 수 있어요.
footer:
  en: You can switch these emails off in Account, under Notifications.
  ko: 이 메일은 계정의 알림 설정에서 끌 수 있어요.
