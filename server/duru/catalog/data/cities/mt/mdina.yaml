id: mdina
name: Mdina
nameKo: 임디나
localName: L-Imdina
aliases: [엠디나]
country: MT
area: southern
lat: 35.886
lng: 14.403
timezone: Europe/Malta
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, romance, villages]
scene: hill-town
palette: golden
description:
  en: Malta's walled old capital is called the Silent City. Lamplit lanes lead to a view of half the island.
  ko: 침묵의 도시라 불리는 몰타의 옛 수도예요. 등불이 켜진 저녁 골목이 가장 아름다워요.
activities:
  - {en: Silent lanes, ko: 골목 산책}
  - {en: Rabat catacombs, ko: 라바트 카타콤}
nearby:
  - {name: Valletta, nameKo: 발레타, lat: 35.8989, lng: 14.513, travelMinutes: 35}
connections:
  - id: valletta-mdina-bus
    mode: bus
    operatorId: malta-public-transport
    calls: {valletta: 0, mdina: 30}
    fareEur: 2.5
    isApproximate: true
  - id: sliema-mdina-bus
    mode: bus
    operatorId: malta-public-transport
    calls: {sliema: 0, mdina: 45}
    fareEur: 2.5
    isApproximate: true
places:
  - id: mdina-old-town
    name: Mdina Old Town
    nameKo: 임디나 구시가
    kind: district
    lat: 35.88583
    lng: 14.40306
    visitMinutes: 90
    description: {en: "Curving lanes out to the bastion view", ko: "성벽 전망대로 이어지는 골목"}
  - id: st-paul-s-cathedral
    name: St Paul's Cathedral
    nameKo: 성 바오로 대성당
    kind: church
    lat: 35.88639
    lng: 14.40389
    visitMinutes: 40
    description: {en: "A floor of inlaid marble tombs", ko: "대리석 묘석으로 짠 바닥"}
  - id: st-paul-s-catacombs
    name: St Paul's Catacombs
    nameKo: 성 바오로 카타콤
    kind: ruins
    lat: 35.8811
    lng: 14.39787
    visitMinutes: 60
    description: {en: "Rock-cut tombs under Rabat", ko: "라바트 지하의 바위 무덤"}
  - id: palazzo-falson
    name: Palazzo Falson
    nameKo: 팔손 저택
    kind: museum
    lat: 35.887
    lng: 14.40311
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "A collector's medieval house", ko: "수집가가 살던 중세 저택"}
  - id: domvs-romana
    name: Domvs Romana
    nameKo: 도무스 로마나
    kind: ruins
    lat: 35.88528
    lng: 14.40028
    visitMinutes: 35
    description: {en: "Mosaic floors of a Roman town house", ko: "로마 저택의 모자이크 바닥"}
  - id: ta-qali-farmers-market
    name: Ta' Qali Farmers' Market
    nameKo: 타알리 농산물 시장
    kind: market
    lat: 35.89987
    lng: 14.42038
    visitMinutes: 45
