id: luxembourg
name: Luxembourg
nameKo: 룩셈부르크
localName: Lëtzebuerg
aliases: [Luxembourg City, 룩셈부르그]
country: LU
area: western
lat: 49.6116
lng: 6.1319
timezone: Europe/Luxembourg
rank: 106
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature]
scene: hill-town
palette: spring
description:
  en: A fortress capital balanced over green gorges. Every tram, bus and second-class train is free.
  ko: 초록 협곡 위에 세운 요새 도시예요. 트램과 버스, 기차 2등석이 모두 무료예요.
activities:
  - {en: Corniche walk, ko: 코르니슈 산책}
  - {en: Bock Casemates, ko: 보크 포대}
  - {en: Grund, ko: 그룬트}
nearby:
  - {name: Vianden, nameKo: 비안덴, lat: 49.934, lng: 6.206, travelMinutes: 70}
  - {name: Echternach, nameKo: 에히터나흐, lat: 49.8117, lng: 6.4217, travelMinutes: 50}
passInfo:
  mainStation: Luxembourg
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TGV to Paris needs a reservation; trains to Belgium and Germany do not.
    ko: 파리행 TGV는 예약이 필요하고 벨기에와 독일행 열차는 예약 없이 타요.
  benefits:
    en: Second class is free within Luxembourg, so it uses no pass day.
    ko: 룩셈부르크 안에서는 2등석이 무료라 패스 날짜를 쓰지 않아도 돼요.
