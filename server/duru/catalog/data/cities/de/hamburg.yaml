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
nearby:
  - {name: Lübeck, nameKo: 뤼베크, lat: 53.8667, lng: 10.6847, travelMinutes: 45}
  - {name: Bremen, nameKo: 브레멘, lat: 53.0758, lng: 8.8072, travelMinutes: 55}
  - {name: Lüneburg, nameKo: 뤼네부르크, lat: 53.2493, lng: 10.4079, travelMinutes: 35}
passInfo:
  mainStation: Hamburg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE reservations are optional; night trains and summer trains to Copenhagen require one.
    ko: ICE는 예약이 선택이고 야간열차와 여름철 코펜하겐행은 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
