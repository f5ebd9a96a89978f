id: brienz
name: Brienz
nameKo: 브리엔츠
localName: Brienz
aliases: [이젤트발트, Iseltwald]
country: CH
area: alps
lat: 46.7549
lng: 8.0368
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: alpine-lake
palette: spring
description:
  en: Carved chalets line the bluest lake in the Oberland. A steam train has pushed up the Rothorn since 1892.
  ko: 에메랄드빛 호숫가에 목각 장식 샬레가 늘어서 있어요. 증기 열차가 로트호른까지 올라가요.
activities:
  - {en: Rothorn steam train, ko: 로트호른 증기 열차}
  - {en: Giessbach Falls, ko: 기스바흐 폭포}
nearby:
  - {name: Interlaken, nameKo: 인터라켄, lat: 46.6863, lng: 7.8632, travelMinutes: 20}
  - {name: Meiringen, nameKo: 마이링겐, lat: 46.7271, lng: 8.1872, travelMinutes: 12}
  - {name: Lungern, nameKo: 룽게른, lat: 46.786, lng: 8.159, travelMinutes: 35}
passInfo:
  mainStation: Brienz
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Reservations on the Luzern-Interlaken Express are optional.
    ko: 루체른-인터라켄 익스프레스는 좌석 예약이 선택이에요.
  benefits:
    en: Both passes cover the boats on Lake Thun and Lake Brienz.
    ko: 두 패스 모두 툰 호수와 브리엔츠 호수 유람선을 탈 수 있어요.
places:
  - id: brienzer-rothorn
    name: Brienzer Rothorn
    nameKo: 브리엔처 로트호른
    kind: ride
    lat: 46.78694
    lng: 8.04694
    visitMinutes: 240
    isExcursion: true
    description: {en: "Steam cog railway, June to October", ko: "6~10월에 다니는 증기 산악열차"}
  - id: giessbach-falls
    name: Giessbach Falls
    nameKo: 기스바흐 폭포
    kind: nature
    lat: 46.73528
    lng: 8.02056
    visitMinutes: 150
    description: {en: "Walk behind the falls, by a grand hotel", ko: "폭포 뒤로 걸어 들어가는 길"}
  - id: ballenberg
    name: Ballenberg
    nameKo: 발렌베르크 민속촌
    kind: museum
    lat: 46.74955
    lng: 8.08645
    visitMinutes: 240
    description: {en: "A hundred farmhouses; closed in winter", ko: "스위스 옛 농가 100여 채, 겨울 휴관"}
  - id: aare-gorge
    name: Aare Gorge
    nameKo: 아레 협곡
    kind: nature
    lat: 46.71778
    lng: 8.21361
    visitMinutes: 120
    isExcursion: true
    description: {en: "A walkway where the walls almost touch", ko: "절벽이 맞닿을 듯한 협곡 길"}
