id: telc
name: Telč
nameKo: 텔치
localName: Telč
aliases: [텔츠]
country: CZ
area: central
lat: 49.1842
lng: 15.4528
timezone: Europe/Prague
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [villages, history]
scene: old-town
palette: sunrise
description:
  en: Candy-coloured Renaissance gables line one long square. Fish ponds wrap the town on three sides.
  ko: 긴 광장을 따라 파스텔 빛 르네상스 집들이 늘어서 있어요. 연못이 마을을 감싸고 있어요.
activities:
  - {en: Town square, ko: 자하리아시 광장}
  - {en: Chateau, ko: 텔치성}
nearby:
  - {name: Třebíč, nameKo: 트르제비치, lat: 49.2149, lng: 15.8817, travelMinutes: 45}
connections:
  - id: brno-telc-train
    mode: train
    operatorId: cd
    calls: {brno: 0, telc: 175}
    fareEur: 10
    isPassCovered: true
    changeAt: [Jihlava, Kostelec u Jihlavy]
    isApproximate: true
  - id: prague-telc-train
    mode: train
    operatorId: cd
    calls: {prague: 0, telc: 230}
    fareEur: 14
    isPassCovered: true
    changeAt: [Havlíčkův Brod, Kostelec u Jihlavy]
    isApproximate: true
places:
  - id: zacharias-of-hradec-square
    name: Zachariáš of Hradec Square
    nameKo: 자하리아시 광장
    kind: square
    lat: 49.1843
    lng: 15.4527
    visitMinutes: 60
    description: {en: "Every gable is different", ko: "집마다 박공 모양이 다른 광장"}
  - id: telc-chateau
    name: Telč Chateau
    nameKo: 텔치성
    kind: castle
    lat: 49.1854
    lng: 15.4513
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Gilded coffered ceilings and a garden", ko: "금빛 격자 천장의 르네상스 성"}
  - id: rostejn-castle
    name: Roštejn Castle
    nameKo: 로슈테인성
    kind: castle
    lat: 49.25167
    lng: 15.42639
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "A hunting castle with a seven-sided tower", ko: "칠각형 탑이 있는 숲속 사냥 성"}
  - id: dacice-chateau
    name: Dačice Chateau
    nameKo: 다치체성
    kind: palace
    lat: 49.0795
    lng: 15.4315
    visitMinutes: 120
    closedOn: [mon]
    isExcursion: true
    description: {en: "Empire interiors in the sugar cube's home town", ko: "각설탕의 고향에 있는 저택"}
