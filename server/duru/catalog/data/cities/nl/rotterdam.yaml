id: rotterdam
name: Rotterdam
nameKo: 로테르담
localName: Rotterdam
country: NL
area: western
lat: 51.9225
lng: 4.4792
timezone: Europe/Amsterdam
rank: 103
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, food, nightlife]
scene: metropolis
palette: sunset
description:
  en: Rebuilt from rubble as an architects' playground. Tilted cubes face a market under a painted arch.
  ko: 전쟁의 폐허 위에 세운 현대 건축의 실험장이에요. 큐브 하우스와 마켓홀이 마주 보고 있어요.
activities:
  - {en: Cube Houses, ko: 큐브 하우스}
  - {en: Markthal, ko: 마켓홀}
  - {en: Kinderdijk windmills, ko: 킨더다이크 풍차}
nearby:
  - {name: Kinderdijk, nameKo: 킨더다이크, lat: 51.8858, lng: 4.6319, travelMinutes: 40}
  - {name: Delft, nameKo: 델프트, lat: 52.0116, lng: 4.359, travelMinutes: 12}
  - {name: Gouda, nameKo: 하우다, lat: 52.0117, lng: 4.7105, travelMinutes: 20}
passInfo:
  mainStation: Rotterdam Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar needs a reservation and Intercity direct via Schiphol a supplement; other NS trains need neither.
    ko: 유로스타는 예약이, 스히폴을 지나는 인터시티 다이렉트는 추가 요금이 필요해요. 다른 NS 열차는 그냥 타요.
