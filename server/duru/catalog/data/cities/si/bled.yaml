id: bled
name: Bled
nameKo: 블레드
localName: Bled
aliases: [블레드 호수, Lake Bled]
country: SI
area: alps
lat: 46.3683
lng: 14.1146
timezone: Europe/Ljubljana
rank: 55
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, romance, villages]
scene: alpine-lake
palette: spring
description:
  en: A church on an island and a castle on a cliff share one lake. Row out and ring the wishing bell.
  ko: 호수 가운데 섬에는 성당이, 절벽 위에는 성이 있어요. 나룻배로 건너가 소원의 종을 울려요.
activities:
  - {en: Pletna boat, ko: 플레트나 나룻배}
  - {en: Bled Castle, ko: 블레드성}
  - {en: Cream cake, ko: 크림 케이크}
nearby:
  - {name: Bohinj, nameKo: 보힌, lat: 46.2776, lng: 13.8868, travelMinutes: 40}
  - {name: Radovljica, nameKo: 라도블리차, lat: 46.3444, lng: 14.1744, travelMinutes: 15}
passInfo:
  mainStation: Lesce-Bled
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: No reservation is needed. Lesce-Bled station is 4 km from the lake by bus.
    ko: 예약 없이 타요. 레스체블레드역에서 호수까지 4km는 버스로 가요.
