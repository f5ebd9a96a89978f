id: barcelona
name: Barcelona
nameKo: 바르셀로나
localName: Barcelona
country: ES
area: southern
lat: 41.387
lng: 2.17
timezone: Europe/Madrid
rank: 4
nights: {min: 3, usual: 4, max: 6}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, food, beach, nightlife, shopping]
scene: cathedral
palette: sunset
description:
  en: Gaudí's curves rise above a Gothic old town. The beach and the tapas bars are a short walk away.
  ko: 가우디의 건축을 따라 걷다 보면 지중해가 나와요. 저녁은 고딕 지구의 타파스 바에서 보내요.
activities:
  - {en: Sagrada Família, ko: 사그라다 파밀리아}
  - {en: Park Güell, ko: 구엘 공원}
  - {en: Tapas bars, ko: 타파스 투어}
nearby:
  - {name: Montserrat, nameKo: 몬세라트, lat: 41.5933, lng: 1.8376, travelMinutes: 90}
  - {name: Sitges, nameKo: 시체스, lat: 41.236, lng: 1.811, travelMinutes: 40}
  - {name: Girona, nameKo: 지로나, lat: 41.985, lng: 2.825, travelMinutes: 40}
passInfo:
  mainStation: Barcelona Sants
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
