id: heidelberg
name: Heidelberg
nameKo: 하이델베르크
localName: Heidelberg
aliases: [하이델베르그]
country: DE
area: central
lat: 49.4106
lng: 8.7064
timezone: Europe/Berlin
rank: 45
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, family]
tastes: [history, romance]
scene: castle
palette: golden
description:
  en: A red sandstone ruin watches over Germany's oldest university. Philosophers' Walk faces it across the Neckar.
  ko: 붉은 고성이 독일에서 가장 오래된 대학 도시를 내려다봐요. 강 건너 철학자의 길도 걸어 보세요.
activities:
  - {en: Heidelberg Castle, ko: 하이델베르크성}
  - {en: Philosophers' Walk, ko: 철학자의 길}
  - {en: Old Bridge, ko: 카를 테오도어 다리}
nearby:
  - {name: Speyer, nameKo: 슈파이어, lat: 49.3173, lng: 8.4376, travelMinutes: 50}
  - {name: Schwetzingen, nameKo: 슈베칭겐, lat: 49.3822, lng: 8.5823, travelMinutes: 30}
passInfo:
  mainStation: Heidelberg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
