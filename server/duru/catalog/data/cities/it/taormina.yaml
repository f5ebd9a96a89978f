id: taormina
name: Taormina
nameKo: 타오르미나
localName: Taormina
country: IT
area: southern
lat: 37.8523
lng: 15.2875
timezone: Europe/Rome
rank: 80
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, beach, history]
scene: cliffs
palette: spring
description:
  en: A Greek theatre frames Etna and the Ionian Sea. A cable car drops from the old town to the coves.
  ko: 고대 극장 너머로 에트나 화산과 바다가 펼쳐져요. 케이블카로 내려가면 바로 해변이에요.
activities:
  - {en: Greek Theatre, ko: 그리스 극장}
  - {en: Isola Bella, ko: 이솔라 벨라}
  - {en: Etna trip, ko: 에트나 화산}
nearby:
  - {name: Castelmola, nameKo: 카스텔몰라, lat: 37.8586, lng: 15.2775, travelMinutes: 15}
  - {name: Catania, nameKo: 카타니아, lat: 37.5025, lng: 15.0872, travelMinutes: 70}
passInfo:
  mainStation: Taormina-Giardini
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
