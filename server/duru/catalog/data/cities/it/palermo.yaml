id: palermo
name: Palermo
nameKo: 팔레르모
localName: Palermo
aliases: [Sicily, 시칠리아]
country: IT
area: southern
lat: 38.1157
lng: 13.3615
timezone: Europe/Rome
rank: 79
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, art]
scene: old-town
palette: golden
description:
  en: Golden Norman mosaics sit beside roaring street markets. Sicily's capital is best explored hungry.
  ko: 황금 모자이크 성당과 떠들썩한 시장이 이웃해요. 아란치나와 카놀리를 들고 걸어 보세요.
activities:
  - {en: Palatine Chapel, ko: 팔라티나 예배당}
  - {en: Street food, ko: 시장 먹거리}
  - {en: Mondello beach, ko: 몬델로 해변}
nearby:
  - {name: Monreale, nameKo: 몬레알레, lat: 38.0817, lng: 13.2889, travelMinutes: 40}
  - {name: Cefalù, nameKo: 체팔루, lat: 38.0385, lng: 14.0225, travelMinutes: 55}
passInfo:
  mainStation: Palermo Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Intercity trains need a reservation; regional trains do not.
    ko: 인터시티는 예약이 필요하고 지역 열차는 예약 없이 타요.
