id: cesky-krumlov
name: Český Krumlov
nameKo: 체스키크룸로프
localName: Český Krumlov
aliases: [체스키 크룸로프, 체스키크롬로프, 체스키]
country: CZ
area: central
lat: 48.8109
lng: 14.3152
timezone: Europe/Prague
rank: 33
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, history, romance]
scene: castle
palette: autumn
description:
  en: The Vltava loops around a small medieval town. Climb the painted castle tower for the whole view.
  ko: 블타바강이 작은 중세 마을을 휘감아 돌아요. 알록달록한 성탑에 오르면 한눈에 보여요.
activities:
  - {en: Castle tower, ko: 성탑 전망}
  - {en: Cloak Bridge, ko: 망토 다리}
  - {en: River rafting, ko: 블타바 래프팅}
nearby:
  - {name: České Budějovice, nameKo: 체스케부데요비체, lat: 48.9745, lng: 14.4743, travelMinutes: 30}
  - {name: Hluboká Castle, nameKo: 흘루보카성, lat: 49.0508, lng: 14.4419, travelMinutes: 70}
passInfo:
  mainStation: Český Krumlov
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on České dráhy trains to Prague.
    ko: 프라하행 체코 철도 열차는 좌석 예약이 선택이에요.
