id: plzen
name: Plzeň
nameKo: 플젠
localName: Plzeň
aliases: [필젠, Pilsen]
country: CZ
area: central
lat: 49.7475
lng: 13.3776
timezone: Europe/Prague
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, friends]
tastes: [food, history]
scene: old-town
palette: golden
description:
  en: Golden lager was invented here in 1842. The brewery tour ends with a glass drawn from an oak barrel.
  ko: "1842년 황금빛 라거가 처음 태어난 도시예요. 양조장 지하에서 오크 통 맥주를 맛봐요."
activities:
  - {en: Pilsner Urquell, ko: 필스너 우르켈 양조장}
  - {en: Cathedral tower, ko: 대성당 종탑}
  - {en: Underground cellars, ko: 지하 저장고}
nearby:
  - {name: Prague, nameKo: 프라하, lat: 50.0875, lng: 14.4213, travelMinutes: 85}
  - {name: Mariánské Lázně, nameKo: 마리안스케라즈네, lat: 49.9763, lng: 12.7067, travelMinutes: 55}
passInfo:
  mainStation: Plzeň hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on České dráhy trains to Prague.
    ko: 프라하행 체코 철도 열차는 좌석 예약이 선택이에요.
connections:
  - id: prague-munich-train-via-plzen
    mode: train
    operatorId: cd
    service: EC
    calls: {prague: 0, plzen: 85, regensburg: 250, munich: 340}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
