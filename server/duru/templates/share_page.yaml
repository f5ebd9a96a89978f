sharedBy: {en: "Shared by {name}", ko: "{name}님이 공유한 여행"}
length: {en: "{days} days", ko: "{nights}박 {days}일"}
oneDay: {en: 1 day, ko: 당일}
solo: {en: Solo, ko: 혼자}
couple: {en: Couple, ko: 커플}
family: {en: Family, ko: 가족}
friends: {en: Friends, ko: 친구}
openApp: {en: Open in the Duru app, ko: 두루 앱에서 열기}
readOnly: {en: This page is read-only and always shows the latest plan., ko: 보기 전용 페이지예요. 항상 최신 일정이 보여요.}
routeMap: {en: Map of the route, ko: 여행 루트 지도}
nights: {en: "{count} nights", ko: "{count}박"}
oneNight: {en: 1 night, ko: 1박}
dayVisit: {en: Day visit, ko: 당일 방문}
day: {en: "Day {number}", ko: "{number}일차"}
noPlans: {en: No places planned here yet., ko: 아직 정해진 장소가 없어요.}
unscheduled: {en: Unscheduled, ko: 날짜 미정}
flightOut: {en: Flight from Incheon, ko: 인천 출발 항공편}
flightHome: {en: Flight to Incheon, ko: 인천 도착 항공편}
train: {en: Train, ko: 기차}
nightTrain: {en: Night train, ko: 야간열차}
bus: {en: Bus, ko: 버스}
ferry: {en: Ferry, ko: 페리}
flight: {en: Flight, ko: 비행기}
about: {en: about, ko: 약}
hours: {en: "{count} h", ko: "{count}시간"}
minutes: {en: "{count} min", ko: "{count}분"}
missingTitle: {en: This link no longer works, ko: 더 이상 쓸 수 없는 링크예요}
missingText:
  en: The link was reset or the trip was deleted. Ask whoever sent it for a new one.
  ko: 링크가 바뀌었거나 여행이 삭제됐어요. 보내 준 분에게 새 링크를 요청해 주세요.
