id: saint-tropez
name: Saint-Tropez
nameKo: 생트로페
localName: Saint-Tropez
aliases: [St Tropez]
country: FR
area: western
lat: 43.272
lng: 6.64
timezone: Europe/Paris
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife, shopping]
scene: harbour
palette: sunset
description:
  en: Superyachts moor in front of fishermen's houses. Pétanque is still played under the plane trees.
  ko: 어부의 집 앞에 호화 요트가 정박하는 휴양지예요. 팜플론 해변의 비치 클럽이 유명해요.
activities:
  - {en: Old port, ko: 구항구}
  - {en: Pampelonne beach, ko: 팜플론 해변}
  - {en: Lices market, ko: 리스 광장 시장}
nearby:
  - {name: Port Grimaud, nameKo: 포르 그리모, lat: 43.273, lng: 6.581, travelMinutes: 20}
  - {name: Ramatuelle, nameKo: 라마튀엘, lat: 43.2156, lng: 6.612, travelMinutes: 20}
connections:
  - id: cannes-saint-tropez-bus
    mode: bus
    operatorId: zou
    calls: {cannes: 0, saint-tropez: 135}
    fareEur: 14
    changeAt: [Saint-Raphaël]
    isApproximate: true
  - id: marseille-saint-tropez-bus
    mode: bus
    operatorId: zou
    calls: {marseille: 0, saint-tropez: 200}
    fareEur: 22
    changeAt: [Toulon]
    isApproximate: true
  - id: nice-saint-tropez-ferry
    mode: ferry
    operatorId: trans-cote-azur
    calls: {nice: 0, saint-tropez: 150}
    fareEur: 55
    months: [6, 7, 8, 9]
    isApproximate: true
