id: porto
name: Porto
nameKo: 포르투
localName: Porto
aliases: [포르토, Oporto]
country: PT
area: southern
lat: 41.1456
lng: -8.611
timezone: Europe/Lisbon
rank: 15
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [romance, food, history]
scene: river-city
palette: sunset
description:
  en: Tiled churches and tall houses tumble down to the Douro. Cross the iron bridge for port and the sunset.
  ko: 푸른 아줄레주 골목이 도루강까지 이어져요. 다리 건너 언덕에서 포트와인과 노을을 즐겨요.
activities:
  - {en: Dom Luís Bridge, ko: 동 루이스 다리}
  - {en: Port cellars, ko: 와이너리 투어}
  - {en: Livraria Lello, ko: 렐루 서점}
nearby:
  - {name: Aveiro, nameKo: 아베이루, lat: 40.6412, lng: -8.6545, travelMinutes: 70}
  - {name: Guimarães, nameKo: 기마랑이스, lat: 41.443, lng: -8.293, travelMinutes: 70}
  - {name: Braga, nameKo: 브라가, lat: 41.5505, lng: -8.426, travelMinutes: 60}
passInfo:
  mainStation: Porto Campanhã
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
