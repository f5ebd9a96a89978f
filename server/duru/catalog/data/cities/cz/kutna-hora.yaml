id: kutna-hora
name: Kutná Hora
nameKo: 쿠트나호라
localName: Kutná Hora
aliases: [쿠트나 호라]
country: CZ
area: central
lat: 49.9484
lng: 15.2682
timezone: Europe/Prague
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history]
scene: cathedral
palette: dusk
description:
  en: Silver paid for a cathedral to rival Prague's. In Sedlec, a chapel is decorated with human bones.
  ko: 은광의 부로 프라하에 버금가는 성당을 세웠어요. 사람 뼈로 장식한 해골 성당도 있어요.
activities:
  - {en: Bone chapel, ko: 해골 성당}
  - {en: St Barbara's, ko: 성 바르바라 성당}
  - {en: Silver mine, ko: 은광 체험}
nearby:
  - {name: Prague, nameKo: 프라하, lat: 50.0875, lng: 14.4213, travelMinutes: 55}
passInfo:
  mainStation: Kutná Hora hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on České dráhy trains to Prague.
    ko: 프라하행 체코 철도 열차는 좌석 예약이 선택이에요.
connections:
  - id: prague-brno-train
    mode: train
    operatorId: cd
    service: R
    calls: {prague: 0, kutna-hora: 52, brno: 190}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
