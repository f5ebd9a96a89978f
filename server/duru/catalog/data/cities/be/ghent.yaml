id: ghent
name: Ghent
nameKo: 겐트
localName: Gent
aliases: [헨트, Gand]
country: BE
area: western
lat: 51.0543
lng: 3.722
timezone: Europe/Brussels
rank: 104
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 9]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: canal
palette: night
description:
  en: Three towers and a moated castle guard a lively student city. The quays are best after dark.
  ko: 세 개의 탑과 백작의 성이 있는 활기찬 대학 도시예요. 강변은 불이 켜진 뒤가 더 멋져요.
activities:
  - {en: Graslei, ko: 그라슬레이}
  - {en: Ghent Altarpiece, ko: 겐트 제단화}
  - {en: Gravensteen, ko: 그라벤스틴성}
nearby:
  - {name: Bruges, nameKo: 브뤼헤, lat: 51.2085, lng: 3.2247, travelMinutes: 25}
  - {name: Antwerp, nameKo: 안트베르펜, lat: 51.2205, lng: 4.4003, travelMinutes: 55}
passInfo:
  mainStation: Gent-Sint-Pieters
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
