id: speyer
name: Speyer
nameKo: 슈파이어
localName: Speyer
country: DE
area: central
lat: 49.3173
lng: 8.4376
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [history]
scene: cathedral
palette: sunrise
description:
  en: Emperors lie under the largest Romanesque church still standing. Next door, you can climb into a jumbo jet.
  ko: 가장 큰 로마네스크 성당 지하에 황제들이 잠들어 있어요. 기술 박물관엔 점보기가 통째로 있어요.
activities:
  - {en: Imperial cathedral, ko: 슈파이어 대성당}
  - {en: Technik Museum, ko: 기술 박물관}
nearby:
  - {name: Heidelberg, nameKo: 하이델베르크, lat: 49.4106, lng: 8.7064, travelMinutes: 50}
  - {name: Worms, nameKo: 보름스, lat: 49.6328, lng: 8.3592, travelMinutes: 45}
connections:
  - id: heidelberg-speyer-train
    mode: train
    operatorId: db
    service: S-Bahn
    calls: {heidelberg: 0, speyer: 48}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
  - id: mainz-speyer-train
    mode: train
    operatorId: db
    service: RE
    calls: {mainz: 0, speyer: 65}
    fareEur: 23
    isPassCovered: true
    isApproximate: true
