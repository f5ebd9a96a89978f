id: cinque-terre
name: Cinque Terre
nameKo: 친퀘테레
localName: Cinque Terre
aliases: [친퀘 테레, Manarola, Vernazza, 마나롤라]
country: IT
area: southern
lat: 44.135
lng: 9.684
timezone: Europe/Rome
rank: 36
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, nature, beach, romance]
scene: cliffs
palette: sunset
description:
  en: Five fishing villages wedged between vineyards and the sea. Hop between them by train, boat or trail.
  ko: 바닷가 절벽에 알록달록한 다섯 마을이 숨어 있어요. 기차와 해안 산책로로 하나씩 들러요.
activities:
  - {en: Manarola sunset, ko: 마나롤라 노을}
  - {en: Coastal trail, ko: 해안 트레킹}
  - {en: Monterosso beach, ko: 몬테로소 해변}
nearby:
  - {name: Porto Venere, nameKo: 포르토베네레, lat: 44.0508, lng: 9.8346, travelMinutes: 70}
  - {name: La Spezia, nameKo: 라스페치아, lat: 44.1045, lng: 9.824, travelMinutes: 20}
passInfo:
  mainStation: Monterosso
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains between the villages need no reservation; Intercity trains do. Trail fees are separate.
    ko: 마을 사이 지역 열차는 예약 없이 타고 인터시티는 예약해요. 산책로 입장료는 따로 내요.
