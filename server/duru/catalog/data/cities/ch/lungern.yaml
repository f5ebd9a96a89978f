id: lungern
name: Lungern
nameKo: 룽게른
localName: Lungern
aliases: [룽게른 호수]
country: CH
area: alps
lat: 46.786
lng: 8.159
timezone: Europe/Zurich
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: alpine-lake
palette: autumn
description:
  en: An emerald lake fills the train window between Lucerne and Interlaken. Get off and walk its quiet shore.
  ko: 루체른에서 인터라켄 가는 길에 만나는 에메랄드빛 호수예요. 사랑의 불시착의 마지막 무대예요.
activities:
  - {en: Lakeside walk, ko: 호숫가 산책}
  - {en: Turren cable car, ko: 투렌 케이블카}
nearby:
  - {name: Brienz, nameKo: 브리엔츠, lat: 46.7549, lng: 8.0368, travelMinutes: 35}
  - {name: Lucerne, nameKo: 루체른, lat: 47.0505, lng: 8.3064, travelMinutes: 55}
passInfo:
  mainStation: Lungern
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Reservations on the Luzern-Interlaken Express are optional.
    ko: 루체른-인터라켄 익스프레스는 좌석 예약이 선택이에요.
connections:
  - id: lucerne-interlaken-train-via-lungern
    mode: train
    operatorId: zentralbahn
    service: Luzern-Interlaken Express
    calls: {lucerne: 0, lungern: 48, brienz: 90, interlaken: 110}
    fareEur: 37
    isPassCovered: true
    isApproximate: true
places:
  - id: lake-lungern
    name: Lake Lungern
    nameKo: 룽게른 호수
    localName: Lungerersee
    kind: nature
    lat: 46.8025
    lng: 8.16333
    visitMinutes: 150
    description: {en: "The picnic meadow of Crash Landing on You", ko: "사랑의 불시착 마지막 장면의 호수"}
  - id: brunig-pass
    name: Brünig Pass
    nameKo: 브뤼니히 고개
    kind: viewpoint
    lat: 46.75778
    lng: 8.13778
    visitMinutes: 45
    description: {en: "The cog railway's high point", ko: "톱니 열차가 넘는 고갯마루"}
  - id: reichenbach-falls
    name: Reichenbach Falls
    nameKo: 라이헨바흐 폭포
    kind: nature
    lat: 46.71361
    lng: 8.18306
    visitMinutes: 150
    isExcursion: true
    description: {en: "Where Sherlock Holmes fell", ko: "셜록 홈스가 떨어진 폭포"}
  - id: lake-sarnen
    name: Lake Sarnen
    nameKo: 자르넨 호수
    kind: nature
    lat: 46.8625
    lng: 8.20861
    visitMinutes: 90
    description: {en: "Quiet swimming, two stops down the line", ko: "기차로 금방 닿는 한적한 호수"}
