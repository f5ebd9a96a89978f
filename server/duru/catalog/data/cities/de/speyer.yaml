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
places:
  - id: speyer-cathedral
    name: Speyer Cathedral
    nameKo: 슈파이어 대성당
    kind: church
    lat: 49.31722
    lng: 8.4425
    visitMinutes: 60
    description: {en: "Eight rulers lie by the striped crypt", ko: "황제와 왕 여덟 명이 잠든 성당"}
  - id: technik-museum
    name: Technik Museum
    nameKo: 슈파이어 기술 박물관
    kind: museum
    lat: 49.3125
    lng: 8.44639
    visitMinutes: 210
    description: {en: "Walk on a 747's wing and see a Buran", ko: "점보기 날개와 소련 우주 왕복선"}
  - id: old-gate
    name: Old Gate
    nameKo: 알트푀르텔
    kind: viewpoint
    lat: 49.3175
    lng: 8.43227
    visitMinutes: 30
    description: {en: "A 55 m gate tower facing the cathedral", ko: "대성당을 마주 보는 55m 성문"}
  - id: memorial-church
    name: Memorial Church
    nameKo: 프로테스탄트 기념 교회
    localName: Gedächtniskirche
    kind: church
    lat: 49.31484
    lng: 8.43004
    visitMinutes: 20
    description: {en: "Marks the 1529 protest that named a faith", ko: "개신교 이름이 생긴 사건을 기려요"}
  - id: maximilianstrasse
    name: Maximilianstraße
    nameKo: 막시밀리안 거리
    kind: shoppingStreet
    lat: 49.3174
    lng: 8.436
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "The broad street from gate to cathedral", ko: "성문과 대성당을 잇는 상점가"}
