id: braga
name: Braga
nameKo: 브라가
localName: Braga
country: PT
area: southern
lat: 41.5505
lng: -8.426
timezone: Europe/Lisbon
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: Portugal's oldest cathedral anchors a city of bells. A zigzag baroque stair climbs to Bom Jesus.
  ko: 포르투갈에서 가장 오래된 대성당이 있어요. 지그재그 계단을 올라 봉 제수스 성지에 가요.
activities:
  - {en: Bom Jesus, ko: 봉 제수스}
  - {en: Cathedral, ko: 브라가 대성당}
  - {en: Santa Bárbara garden, ko: 산타 바르바라 정원}
nearby:
  - {name: Guimarães, nameKo: 기마랑이스, lat: 41.443, lng: -8.293, travelMinutes: 30}
passInfo:
  mainStation: Braga
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
connections:
  - id: lisbon-braga-train
    mode: train
    operatorId: cp
    service: Alfa Pendular
    calls: {lisbon: 0, coimbra: 98, aveiro: 125, porto: 172, braga: 212}
    fareEur: 37
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: porto-braga-train
    mode: train
    operatorId: cp
    calls: {porto: 0, braga: 62}
    fareEur: 3.5
    isPassCovered: true
    isApproximate: true
places:
  - id: bom-jesus-do-monte
    name: Bom Jesus do Monte
    nameKo: 봉 제수스 두 몬트
    kind: church
    lat: 41.5546
    lng: -8.3775
    visitMinutes: 120
    description: {en: "Ride the water funicular, walk down", ko: "수력 푸니쿨라와 지그재그 계단"}
  - id: braga-cathedral
    name: Braga Cathedral
    nameKo: 브라가 대성당
    kind: church
    lat: 41.54995
    lng: -8.42698
    visitMinutes: 50
    description: {en: "Twin gilded organs face each other", ko: "마주 보는 두 대의 황금 오르간"}
  - id: santa-barbara-garden
    name: Santa Bárbara Garden
    nameKo: 산타 바르바라 정원
    kind: park
    lat: 41.55094
    lng: -8.42705
    visitMinutes: 20
    description: {en: "Flower beds under the bishop's palace", ko: "주교궁 옆 화사한 꽃밭"}
  - id: arco-da-porta-nova
    name: Arco da Porta Nova
    nameKo: 포르타 노바 문
    kind: landmark
    lat: 41.55026
    lng: -8.42931
    visitMinutes: 10
    description: {en: "A city gate that never had a door", ko: "문짝이 없는 성문"}
  - id: sameiro-sanctuary
    name: Sameiro Sanctuary
    nameKo: 사메이루 성지
    kind: viewpoint
    lat: 41.54186
    lng: -8.36951
    visitMinutes: 45
    description: {en: "Higher still, with a sunset stair", ko: "노을이 좋은 산 위 성지"}
  - id: rua-do-souto
    name: Rua do Souto
    nameKo: 소투 거리
    kind: shoppingStreet
    lat: 41.5508
    lng: -8.4252
    visitMinutes: 45
    description: {en: "Old shopfronts on the way to the cathedral", ko: "대성당으로 가는 길의 오래된 상점들"}
