id: izmir
name: Izmir
nameKo: 이즈미르
localName: İzmir
aliases: [서머나, Smyrna]
country: TR
area: southern
lat: 38.4189
lng: 27.1287
timezone: Europe/Istanbul
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, shopping]
scene: harbour
palette: sunset
description:
  en: The whole city sits on the seafront grass at sunset. Behind it, a huge bazaar runs up to a Roman agora.
  ko: 해 질 녘이면 모두가 에게해 앞 잔디밭에 모여요. 뒤편 시장 골목은 로마 유적까지 이어져요.
activities:
  - {en: Kordon, ko: 코르돈 산책}
  - {en: Kemeraltı Bazaar, ko: 케메랄트 시장}
  - {en: Clock tower, ko: 시계탑}
nearby:
  - {name: Selçuk, nameKo: 셀추크, lat: 37.9508, lng: 27.3689, travelMinutes: 85}
  - {name: Alaçatı, nameKo: 알라차트, lat: 38.2825, lng: 26.3746, travelMinutes: 70}
  - {name: Bergama, nameKo: 베르가마, lat: 39.1207, lng: 27.1805, travelMinutes: 120}
connections:
  - id: izmir-pamukkale-train
    mode: train
    operatorId: tcdd
    calls: {izmir: 0, selcuk: 85, pamukkale: 310}
    fareEur: 8
    isPassCovered: true
    changeAt: [Denizli]
    isApproximate: true
  - id: izmir-fethiye-bus
    mode: bus
    operatorId: pamukkale-turizm
    calls: {izmir: 0, fethiye: 330}
    fareEur: 18
    isApproximate: true
  - id: istanbul-izmir-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, izmir: 70}
    fareEur: 85
    isApproximate: true
places:
  - id: clock-tower
    name: Clock Tower
    nameKo: 이즈미르 시계탑
    kind: landmark
    lat: 38.41886
    lng: 27.12867
    visitMinutes: 20
    description: {en: "An ornate 1901 tower on Konak Square", ko: "코나크 광장의 1901년 시계탑"}
  - id: agora-of-smyrna
    name: Agora of Smyrna
    nameKo: 서머나 아고라
    kind: ruins
    lat: 38.41889
    lng: 27.13778
    visitMinutes: 60
    description: {en: "Vaulted Roman basements with running water", ko: "물이 흐르는 로마 시장 유적"}
  - id: asansor
    name: Asansör
    nameKo: 아산쇠르
    kind: viewpoint
    lat: 38.40879
    lng: 27.11748
    visitMinutes: 45
    description: {en: "A 1907 lift to a bay view", ko: "만이 보이는 1907년 엘리베이터"}
  - id: kadifekale
    name: Kadifekale
    nameKo: 카디페칼레
    kind: castle
    lat: 38.41389
    lng: 27.14583
    visitMinutes: 45
    description: {en: "A hilltop citadel over the whole gulf", ko: "만 전체가 보이는 언덕 성채"}
  - id: pergamon
    name: Pergamon
    nameKo: 페르가몬
    kind: ruins
    lat: 39.11667
    lng: 27.18333
    visitMinutes: 330
    isExcursion: true
    description: {en: "An acropolis with a dizzying theatre", ko: "가파른 극장이 있는 고대 도시"}
  - id: kordon
    name: Kordon
    nameKo: 코르돈
    kind: foodStreet
    lat: 38.43649
    lng: 27.14096
    visitMinutes: 90
    description: {en: "Fish restaurants along the seafront lawn", ko: "바닷가 잔디밭을 따라 선 생선 식당"}
  - id: kemeralti-bazaar
    name: Kemeraltı Bazaar
    nameKo: 케메랄트 시장
    kind: market
    lat: 38.41833
    lng: 27.13222
    visitMinutes: 90
    closedOn: [sun]
    description: {en: "A maze of stalls and sand-brewed coffee", ko: "모래 커피를 파는 미로 같은 시장"}
