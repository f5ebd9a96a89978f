id: pontevedra
name: Pontevedra
nameKo: 폰테베드라
localName: Pontevedra
country: ES
area: southern
lat: 42.432
lng: -8.645
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, food]
scene: old-town
palette: autumn
description:
  en: Cars were banished from its granite squares years ago. The Portuguese Camino passes a scallop-shaped chapel.
  ko: 차 없는 돌 광장이 이어지는 걷기 좋은 도시예요. 포르투갈 순례길이 한가운데를 지나요.
activities:
  - {en: Old squares, ko: 구시가 광장}
  - {en: Pilgrim chapel, ko: 순례자 성당}
nearby:
  - {name: Combarro, nameKo: 콤바로, lat: 42.4319, lng: -8.7065, travelMinutes: 20}
