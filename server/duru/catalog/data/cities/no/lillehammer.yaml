id: lillehammer
name: Lillehammer
nameKo: 릴레함메르
localName: Lillehammer
aliases: [릴리함메르]
country: "NO"
area: northern
lat: 61.115
lng: 10.466
timezone: Europe/Oslo
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 3, 6, 7, 8]
suits: [family, friends]
tastes: [nature, history]
scene: alpine-village
palette: golden
description:
  en: The 1994 Olympic ski jump still looks down on the lake. Two hundred old timber buildings fill a hillside museum.
  ko: 1994년 동계 올림픽의 스키 점프대가 호수를 내려다봐요. 옛 목조 가옥 민속촌도 볼만해요.
activities:
  - {en: Maihaugen, ko: 마이하우겐}
  - {en: Ski jump, ko: 스키 점프대}
  - {en: Storgata, ko: 스토르가타}
nearby:
  - {name: Hafjell, nameKo: 하피엘, lat: 61.244, lng: 10.445, travelMinutes: 20}
connections:
  - id: oslo-trondheim-dovre-line
    mode: train
    operatorId: sj-nord
    service: Dovre Line
    calls: {oslo: 0, lillehammer: 130, trondheim: 405}
    fareEur: 80
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
places:
  - id: maihaugen
    name: Maihaugen
    nameKo: 마이하우겐
    kind: museum
    lat: 61.11282
    lng: 10.47843
    visitMinutes: 150
    description: {en: "Valley farms and homes of every decade", ko: "옛 농가를 옮겨 놓은 민속촌"}
  - id: lysgardsbakken-ski-jump
    name: Lysgårdsbakken Ski Jump
    nameKo: 올림픽 스키 점프대
    kind: viewpoint
    lat: 61.125
    lng: 10.4872
    visitMinutes: 60
    description: {en: "936 steps beside the 1994 hill", ko: "936계단으로 오르는 점프대"}
  - id: norwegian-olympic-museum
    name: Norwegian Olympic Museum
    nameKo: 올림픽 박물관
    kind: museum
    lat: 61.11211
    lng: 10.47769
    visitMinutes: 60
    description: {en: "Torches and medals of the Winter Games", ko: "동계 올림픽의 성화와 메달"}
  - id: lillehammer-art-museum
    name: Lillehammer Art Museum
    nameKo: 릴레함메르 미술관
    kind: gallery
    lat: 61.11556
    lng: 10.46389
    visitMinutes: 60
    description: {en: "Norwegian painting in a Snøhetta building", ko: "스뇌헤타가 지은 미술관"}
  - id: storgata
    name: Storgata
    nameKo: 스토르가타
    kind: shoppingStreet
    lat: 61.115
    lng: 10.466
    visitMinutes: 40
    description: {en: "A pedestrian street of wooden shops", ko: "목조 상점이 늘어선 보행자 거리"}
