id: rothenburg-ob-der-tauber
name: Rothenburg ob der Tauber
nameKo: 로텐부르크
localName: Rothenburg ob der Tauber
aliases: [로텐부르크 오프 데어 타우버, 로텐부르그]
country: DE
area: central
lat: 49.377
lng: 10.179
timezone: Europe/Berlin
rank: 101
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family]
tastes: [villages, history, romance]
scene: old-town
palette: autumn
description:
  en: Half-timbered lanes sit inside a complete medieval wall. The Christmas shops stay open all year.
  ko: 중세 성벽 안에 동화 같은 목조 골목이 그대로 남아 있어요. 크리스마스 상점은 일 년 내내 열어요.
activities:
  - {en: Plönlein, ko: 플뢴라인}
  - {en: Wall walk, ko: 성벽 걷기}
  - {en: Christmas Village, ko: 크리스마스 상점}
nearby:
  - {name: Würzburg, nameKo: 뷔르츠부르크, lat: 49.7939, lng: 9.9294, travelMinutes: 70}
  - {name: Nuremberg, nameKo: 뉘른베르크, lat: 49.4539, lng: 11.0775, travelMinutes: 75}
passInfo:
  mainStation: Rothenburg ob der Tauber
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
