id: lisbon
name: Lisbon
nameKo: 리스본
localName: Lisboa
aliases: [리스보아]
country: PT
area: southern
lat: 38.7118
lng: -9.1385
timezone: Europe/Lisbon
rank: 14
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [food, history, romance, nightlife]
scene: river-city
palette: golden
description:
  en: Yellow trams climb seven hills above the Tagus. Come for viewpoints, fado and warm custard tarts.
  ko: 노란 트램이 언덕 골목을 오르내려요. 전망대의 노을과 갓 구운 에그타르트가 기다려요.
activities:
  - {en: Tram 28, ko: 28번 트램}
  - {en: Belém, ko: 벨렝 지구}
  - {en: Alfama fado, ko: 알파마 파두}
nearby:
  - {name: Sintra, nameKo: 신트라, lat: 38.7972, lng: -9.3904, travelMinutes: 40}
  - {name: Cascais, nameKo: 카스카이스, lat: 38.697, lng: -9.421, travelMinutes: 40}
  - {name: Óbidos, nameKo: 오비두스, lat: 39.3606, lng: -9.1572, travelMinutes: 65}
passInfo:
  mainStation: Lisboa Oriente
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
