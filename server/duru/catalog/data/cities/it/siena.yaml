id: siena
name: Siena
nameKo: 시에나
localName: Siena
country: IT
area: southern
lat: 43.3184
lng: 11.3316
timezone: Europe/Rome
rank: 72
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, art, food]
scene: hill-town
palette: golden
description:
  en: Brick lanes spiral down to a shell-shaped square. The striped cathedral is even richer inside.
  ko: 벽돌빛 골목이 조개 모양 캄포 광장으로 모여요. 줄무늬 대성당은 바닥까지 작품이에요.
activities:
  - {en: Piazza del Campo, ko: 캄포 광장}
  - {en: Duomo, ko: 시에나 대성당}
  - {en: Chianti tasting, ko: 키안티 와인}
nearby:
  - {name: San Gimignano, nameKo: 산지미냐노, lat: 43.4677, lng: 11.0432, travelMinutes: 70}
  - {name: Monteriggioni, nameKo: 몬테리조니, lat: 43.367, lng: 11.218, travelMinutes: 25}
passInfo:
  mainStation: Siena
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
