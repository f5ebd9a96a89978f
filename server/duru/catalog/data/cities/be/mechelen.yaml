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
