id: ystad
name: Ystad
nameKo: 위스타드
localName: Ystad
aliases: [이스타드]
country: SE
area: northern
lat: 55.4295
lng: 13.82
timezone: Europe/Stockholm
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [villages, beach, history]
scene: old-town
palette: sunrise
description:
  en: Half-timbered streets are familiar from the Wallander mysteries. A ship of standing stones sits on the coast.
  ko: 추리 소설 발란데르의 무대인 목조 마을이에요. 해안 언덕에는 배 모양 선돌이 있어요.
activities:
  - {en: Ale's Stones, ko: 알레 선돌}
  - {en: Timbered lanes, ko: 목조 골목}
nearby:
  - {name: Kåseberga, nameKo: 코세베리아, lat: 55.3867, lng: 14.064, travelMinutes: 25}
connections:
  - id: malmo-ystad-pagatag
    mode: train
    operatorId: skanetrafiken
    service: Pågatåg
    calls: {malmo: 0, ystad: 50}
    fareEur: 11
    isPassCovered: true
    isApproximate: true
places:
  - id: ales-stones
    name: Ale's Stones
    nameKo: 알레 선돌
    kind: ruins
    lat: 55.3827
    lng: 14.0544
    visitMinutes: 90
    isExcursion: true
    description: {en: "59 boulders form a ship above the sea", ko: "바다 위 언덕의 배 모양 선돌"}
  - id: greyfriars-abbey
    name: Greyfriars Abbey
    nameKo: 프란치스코 수도원
    kind: church
    lat: 55.43133
    lng: 13.82
    visitMinutes: 45
    description: {en: "Brick cloisters with rose and herb gardens", ko: "장미와 허브 정원의 수도원"}
  - id: st-marys-church
    name: St Mary's Church
    nameKo: 성모 마리아 교회
    kind: church
    lat: 55.42933
    lng: 13.81884
    visitMinutes: 20
    description: {en: "A watchman still blows a horn each night", ko: "밤마다 파수꾼이 나팔을 불어요"}
  - id: glimmingehus
    name: Glimmingehus
    nameKo: 글리밍에후스
    kind: castle
    lat: 55.50083
    lng: 14.23083
    visitMinutes: 150
    isExcursion: true
    description: {en: "A fortified manor from 1499", ko: "1499년에 지은 요새 저택"}
  - id: stora-ostergatan
    name: Stora Östergatan
    nameKo: 스토라 외스테르가탄
    kind: shoppingStreet
    lat: 55.4298
    lng: 13.824
    visitMinutes: 30
