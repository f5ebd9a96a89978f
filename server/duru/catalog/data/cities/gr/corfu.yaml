id: corfu
name: Corfu
nameKo: 코르푸
localName: Κέρκυρα
aliases: [Kerkyra, 케르키라]
country: GR
area: southern
lat: 39.624
lng: 19.922
timezone: Europe/Athens
rank: 250
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, history, romance]
scene: harbour
palette: golden
description:
  en: Venetian lanes run between two sea forts. Beyond town, olive woods slope down to green coves.
  ko: 베네치아풍 골목이 두 요새 사이에 펼쳐진 초록 섬이에요. 서쪽 해안의 물빛이 특히 맑아요.
activities:
  - {en: Old Town, ko: 구시가}
  - {en: Paleokastritsa, ko: 팔레오카스트리차}
  - {en: Old Fortress, ko: 구 요새}
nearby:
  - {name: Paleokastritsa, nameKo: 팔레오카스트리차, lat: 39.673, lng: 19.71, travelMinutes: 45}
connections:
  - id: bari-corfu-ferry
    mode: ferry
    operatorId: superfast
    calls: {bari: 0, corfu: 540}
    fareEur: 80
    isOvernight: true
    months: [6, 7, 8, 9]
    isApproximate: true
  - id: ioannina-corfu-bus
    mode: bus
    operatorId: ktel
    calls: {ioannina: 0, corfu: 210}
    fareEur: 22
    changeAt: [Igoumenitsa]
    isApproximate: true
  - id: athens-corfu-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, corfu: 60}
    fareEur: 85
    isApproximate: true
places:
  - id: old-fortress
    name: Old Fortress
    nameKo: 구 요새
    kind: castle
    lat: 39.62333
    lng: 19.92944
    visitMinutes: 90
    description: {en: "Climb to the lighthouse for the roofs", ko: "등대에서 내려다보는 구시가"}
  - id: spianada
    name: Spianada
    nameKo: 스피아나다 광장
    kind: square
    lat: 39.623
    lng: 19.925
    visitMinutes: 45
    description: {en: "A cricket pitch lined with French arcades", ko: "프랑스풍 회랑의 넓은 광장"}
  - id: paleokastritsa
    name: Paleokastritsa
    nameKo: 팔레오카스트리차
    kind: beach
    lat: 39.673
    lng: 19.7095
    visitMinutes: 240
    isExcursion: true
    description: {en: "Cold, clear coves under a monastery", ko: "수도원 아래 투명한 만"}
  - id: achilleion
    name: Achilleion
    nameKo: 아킬레이온
    kind: palace
    lat: 39.56244
    lng: 19.90425
    visitMinutes: 60
    description: {en: "Empress Sisi's statue-filled gardens", ko: "시시 황후의 별궁 정원"}
  - id: museum-of-asian-art
    name: Museum of Asian Art
    nameKo: 아시아 미술관
    kind: museum
    lat: 39.62581
    lng: 19.92475
    visitMinutes: 60
    description: {en: "In the British governor's palace", ko: "영국 총독 궁전의 동양 미술"}
  - id: vlacherna-monastery
    name: Vlacherna Monastery
    nameKo: 블라헤르나 수도원
    kind: viewpoint
    lat: 39.58994
    lng: 19.91714
    visitMinutes: 60
    description: {en: "A white islet under the landing planes", ko: "비행기가 스쳐 가는 하얀 섬"}
  - id: st-spyridon
    name: St Spyridon
    nameKo: 성 스피리돈 성당
    kind: church
    lat: 39.6251
    lng: 19.9227
    visitMinutes: 20
    description: {en: "The red-domed belfry of the patron saint", ko: "붉은 돔 종탑의 수호성인 성당"}
  - id: rex
    name: Rex
    kind: restaurant
    lat: 39.62444
    lng: 19.92356
    visitMinutes: 75
    description: {en: "Sofrito and pastitsada since 1932", ko: "1932년부터 낸 코르푸 요리"}
  - id: central-market
    name: Central Market
    nameKo: 코르푸 시장
    kind: market
    lat: 39.62321
    lng: 19.91806
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Fish and kumquats in the fortress moat", ko: "요새 해자에 선 아침 시장"}
