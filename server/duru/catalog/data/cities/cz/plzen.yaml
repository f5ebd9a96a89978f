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
  - id: prague-munich-train
    mode: train
    operatorId: cd
    service: EC
    calls: {prague: 0, plzen: 85, regensburg: 250, munich: 340}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
places:
  - id: pilsner-urquell-brewery
    name: Pilsner Urquell Brewery
    nameKo: 필스너 우르켈 양조장
    kind: museum
    lat: 49.74676
    lng: 13.38724
    visitMinutes: 120
    bookAhead: true
    description: {en: "Taste it unfiltered in the cellars", ko: "지하에서 맛보는 비여과 맥주"}
  - id: st-bartholomews-cathedral
    name: St Bartholomew's Cathedral
    nameKo: 성 바르톨로메오 대성당
    kind: church
    lat: 49.74757
    lng: 13.37761
    visitMinutes: 45
    description: {en: "The country's tallest church spire", ko: "체코에서 가장 높은 첨탑"}
  - id: great-synagogue
    name: Great Synagogue
    nameKo: 대 시나고그
    kind: church
    lat: 49.74667
    lng: 13.37278
    visitMinutes: 30
    closedOn: [sat]
    description: {en: "Red onion domes, among Europe's largest", ko: "붉은 양파 돔의 거대한 회당"}
  - id: historical-underground
    name: Historical Underground
    nameKo: 플젠 지하 도시
    kind: landmark
    lat: 49.7488
    lng: 13.38064
    visitMinutes: 60
    description: {en: "Medieval cellars and wells, by tour", ko: "중세 저장고와 우물 탐험"}
  - id: na-spilce
    name: Na Spilce
    nameKo: 나 스필체
    kind: restaurant
    lat: 49.747
    lng: 13.3875
    visitMinutes: 75
    description: {en: "A huge pub in the old fermenting cellar", ko: "옛 발효실을 고친 양조장 식당"}
