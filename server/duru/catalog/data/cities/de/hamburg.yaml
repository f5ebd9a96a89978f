id: hamburg
name: Hamburg
nameKo: 함부르크
localName: Hamburg
country: DE
area: central
lat: 53.5503
lng: 9.9937
timezone: Europe/Berlin
rank: 99
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nightlife, art, food]
scene: harbour
palette: dusk
description:
  en: Brick warehouses and a glass concert hall face a working port. Public ferries double as harbour tours.
  ko: 붉은 벽돌 창고와 유리 콘서트홀이 항구를 마주해요. 대중교통 페리가 곧 유람선이에요.
activities:
  - {en: Elbphilharmonie, ko: 엘프필하모니}
  - {en: Miniatur Wunderland, ko: 미니어처 원더랜드}
  - {en: Harbour ferry, ko: 항구 페리}
