id: mechelen
name: Mechelen
nameKo: 메헬렌
localName: Mechelen
aliases: [메헬런, Malines]
country: BE
area: western
lat: 51.028
lng: 4.48
timezone: Europe/Brussels
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art]
scene: cathedral
palette: sunrise
description:
  en: Bell-ringers come from everywhere to study under this tower. Burgundian palaces line the quiet streets.
  ko: 카리용 종소리가 흐르는 옛 부르고뉴의 수도예요. 대성당 탑에 오르면 브뤼셀까지 보여요.
activities:
  - {en: St Rumbold's Tower, ko: 성 롬바우츠 탑}
  - {en: River path, ko: 강 위 산책로}
  - {en: Brewery, ko: 양조장}
nearby:
  - {name: Antwerp, nameKo: 안트베르펜, lat: 51.2205, lng: 4.4003, travelMinutes: 20}
  - {name: Lier, nameKo: 리르, lat: 51.1313, lng: 4.5704, travelMinutes: 25}
connections:
  - id: brussels-antwerp-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {brussels: 0, mechelen: 22, antwerp: 44}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: leuven-antwerp-intercity
    mode: train
    operatorId: sncb
    service: InterCity
    calls: {leuven: 0, mechelen: 25, antwerp: 48}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
places:
  - id: st-rumbolds-cathedral
    name: St Rumbold's Cathedral
    nameKo: 성 롬바우츠 대성당
    kind: church
    lat: 51.02889
    lng: 4.47833
    visitMinutes: 75
    description: {en: "Over 500 steps to a glass skywalk", ko: "500여 계단 위의 전망대"}
  - id: grote-markt
    name: Grote Markt
    nameKo: 그로터 마르크트
    kind: square
    lat: 51.02805
    lng: 4.48046
    visitMinutes: 20
    description: {en: "Gables of five centuries around the square", ko: "여러 시대의 건물이 두른 광장"}
  - id: hof-van-busleyden
    name: Hof van Busleyden
    nameKo: 부슬레이던 저택
    kind: museum
    lat: 51.03101
    lng: 4.48224
    visitMinutes: 75
    closedOn: [wed]
    description: {en: "Burgundian art in a Renaissance palace", ko: "르네상스 저택의 부르고뉴 미술"}
  - id: kazerne-dossin
    name: Kazerne Dossin
    nameKo: 도신 병영 기념관
    kind: museum
    lat: 51.03415
    lng: 4.47931
    visitMinutes: 90
    closedOn: [wed]
    description: {en: "A Holocaust memorial at the transit camp", ko: "수용소 터의 홀로코스트 기념관"}
  - id: cosma
    name: Cosma
    kind: restaurant
    lat: 51.02851
    lng: 4.48272
    visitMinutes: 75
    description: {en: "Plates to share in a bright conservatory", ko: "햇살 드는 온실에서 나눠 먹는 요리"}
  - id: bruul
    name: Bruul
    nameKo: 브륄 거리
    kind: shoppingStreet
    lat: 51.026
    lng: 4.4813
    visitMinutes: 30
    description: {en: "The shopping street off the Grote Markt", ko: "마르크트 광장에서 시작하는 상점가"}
