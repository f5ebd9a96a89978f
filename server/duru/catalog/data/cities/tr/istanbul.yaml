id: istanbul
name: Istanbul
nameKo: 이스탄불
localName: İstanbul
country: TR
area: southern
lat: 41.0122
lng: 28.976
timezone: Europe/Istanbul
rank: 17
nights: {min: 2, usual: 4, max: 6}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, food, shopping, art]
scene: metropolis
palette: sunset
description:
  en: Domes and minarets rise on both sides of the Bosphorus. A short ferry ride takes you from Europe to Asia.
  ko: 보스포루스 해협 양쪽으로 돔과 첨탑이 솟아 있어요. 페리 한 번이면 유럽에서 아시아로 건너가요.
activities:
  - {en: Hagia Sophia, ko: 아야 소피아}
  - {en: Bosphorus ferry, ko: 보스포루스 페리}
  - {en: Grand Bazaar, ko: 그랜드 바자르}
nearby:
  - {name: Büyükada, nameKo: 뷔위카다섬, lat: 40.8578, lng: 29.12, travelMinutes: 90}
  - {name: Bursa, nameKo: 부르사, lat: 40.1839, lng: 29.0617, travelMinutes: 150}
passInfo:
  mainStation: Söğütlüçeşme
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: YHT high-speed trains and sleepers need a reservation.
    ko: YHT 고속 열차와 침대 열차는 예약이 필요해요.
