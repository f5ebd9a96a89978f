id: krems
name: Krems
nameKo: 크렘스
localName: Krems an der Donau
country: AT
area: central
lat: 48.4108
lng: 15.6003
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [food, art, history]
scene: vineyard
palette: autumn
description:
  en: The Wachau's main town is ringed by Grüner Veltliner vines. Its riverside quarter of Stein has barely changed.
  ko: 화이트 와인 포도밭에 둘러싸인 바하우의 관문이에요. 강변 슈타인 골목은 옛 모습 그대로예요.
activities:
  - {en: Wine taverns, ko: 와인 선술집}
  - {en: Göttweig Abbey, ko: 괴트바이크 수도원}
nearby:
  - {name: Dürnstein, nameKo: 뒤른슈타인, lat: 48.3953, lng: 15.5203, travelMinutes: 15}
  - {name: Melk, nameKo: 멜크, lat: 48.2272, lng: 15.3319, travelMinutes: 60}
passInfo:
  mainStation: Krems an der Donau
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: vienna-krems-train
    mode: train
    operatorId: oebb
    service: REX 4
    calls: {vienna: 0, krems: 65}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
  - id: krems-melk-bus
    mode: bus
    operatorId: postbus
    service: "715"
    calls: {krems: 0, durnstein: 15, melk: 62}
    fareEur: 11
    isApproximate: true
  - id: melk-krems-ferry
    mode: ferry
    operatorId: ddsg
    service: Wachau cruise
    calls: {melk: 0, durnstein: 75, krems: 100}
    fareEur: 35
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
places:
  - id: gottweig-abbey
    name: Göttweig Abbey
    nameKo: 괴트바이크 수도원
    kind: church
    lat: 48.36659
    lng: 15.61233
    visitMinutes: 120
    description: {en: "An imperial staircase and a valley terrace", ko: "황제의 계단과 계곡 전망"}
  - id: steiner-tor
    name: Steiner Tor
    nameKo: 슈타이너 문
    kind: landmark
    lat: 48.40985
    lng: 15.5965
    visitMinutes: 15
    description: {en: "The turreted gate to the old town", ko: "뾰족탑이 달린 구시가 성문"}
  - id: caricature-museum
    name: Caricature Museum
    nameKo: 캐리커처 박물관
    localName: Karikaturmuseum
    kind: museum
    lat: 48.40452
    lng: 15.58854
    visitMinutes: 60
    description: {en: "Austria's sharpest cartoonists", ko: "오스트리아 풍자만화 전문관"}
  - id: kunsthalle-krems
    name: Kunsthalle Krems
    nameKo: 쿤스트할레 크렘스
    kind: gallery
    lat: 48.40406
    lng: 15.5876
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Contemporary art in a tobacco factory", ko: "옛 담배 공장의 현대 미술"}
  - id: landstrasse
    name: Landstraße
    nameKo: 란트 거리
    kind: shoppingStreet
    lat: 48.4103
    lng: 15.5985
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Wine and apricot shops inside the gate", ko: "성문 안쪽의 와인·살구 가게"}
