id: kutna-hora
name: Kutná Hora
nameKo: 쿠트나호라
localName: Kutná Hora
aliases: [쿠트나 호라]
country: CZ
area: central
lat: 49.9484
lng: 15.2682
timezone: Europe/Prague
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history]
scene: cathedral
palette: dusk
description:
  en: Silver paid for a cathedral to rival Prague's. In Sedlec, a chapel is decorated with human bones.
  ko: 은광의 부로 프라하에 버금가는 성당을 세웠어요. 사람 뼈로 장식한 해골 성당도 있어요.
activities:
  - {en: Bone chapel, ko: 해골 성당}
  - {en: St Barbara's, ko: 성 바르바라 성당}
  - {en: Silver mine, ko: 은광 체험}
nearby:
  - {name: Prague, nameKo: 프라하, lat: 50.0875, lng: 14.4213, travelMinutes: 55}
passInfo:
  mainStation: Kutná Hora hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on České dráhy trains to Prague.
    ko: 프라하행 체코 철도 열차는 좌석 예약이 선택이에요.
connections:
  - id: prague-brno-train
    mode: train
    operatorId: cd
    service: R
    calls: {prague: 0, kutna-hora: 52, brno: 190}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
places:
  - id: sedlec-ossuary
    name: Sedlec Ossuary
    nameKo: 세들레츠 해골 성당
    kind: church
    lat: 49.96196
    lng: 15.28829
    visitMinutes: 40
    bookAhead: true
    description: {en: "Bones of 40,000 people; no photographs", ko: "4만 명의 뼈로 꾸민 납골당"}
  - id: st-barbaras-church
    name: St Barbara's Church
    nameKo: 성 바르바라 성당
    kind: church
    lat: 49.94493
    lng: 15.26363
    visitMinutes: 60
    description: {en: "Tent roofs and frescoes of miners", ko: "광부 벽화가 있는 고딕 성당"}
  - id: italian-court
    name: Italian Court
    nameKo: 이탈리안 궁정
    kind: museum
    lat: 49.94833
    lng: 15.26861
    visitMinutes: 60
    description: {en: "The royal mint of the Prague groschen", ko: "은화를 찍던 왕실 조폐소"}
  - id: jesuit-college
    name: Jesuit College
    nameKo: 예수회 대학
    kind: gallery
    lat: 49.9463
    lng: 15.2637
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Modern art behind a terrace of statues", ko: "성상 테라스 옆의 현대 미술관"}
  - id: dacicky
    name: Dačický
    nameKo: 다치츠키
    kind: restaurant
    lat: 49.9478
    lng: 15.2655
    visitMinutes: 75
    description: {en: "Bohemian game and local beer", ko: "보헤미아 요리와 지역 맥주"}
