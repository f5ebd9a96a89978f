id: narvik
name: Narvik
nameKo: 나르비크
localName: Narvik
aliases: [나르빅]
country: "NO"
area: northern
lat: 68.4385
lng: 17.4272
timezone: Europe/Oslo
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nature, history]
scene: arctic
palette: dusk
description:
  en: The iron ore line from Sweden ends beside an Arctic fjord. Ski runs seem to drop into the sea.
  ko: 스웨덴에서 온 철길이 북극 피오르에서 끝나요. 바다를 보며 스키를 탈 수 있어요.
activities:
  - {en: Cable car, ko: 케이블카}
  - {en: Ofoten Line, ko: 오포텐 철도}
nearby:
  - {name: Abisko, nameKo: 아비스코, lat: 68.354, lng: 18.82, travelMinutes: 95}
connections:
  - id: narvik-reine-bus
    mode: bus
    operatorId: reis-nordland
    calls: {narvik: 0, svolvaer: 255, reine: 445}
    fareEur: 55
    isApproximate: true
  - id: narvik-tromso-bus
    mode: bus
    operatorId: svipper
    calls: {narvik: 0, tromso: 255}
    fareEur: 40
    isApproximate: true
  - id: oslo-narvik-flight
    mode: flight
    operatorId: norwegian
    calls: {oslo: 0, narvik: 100}
    fareEur: 100
    isApproximate: true
  - id: stockholm-narvik-night-train
    mode: nightTrain
    operatorId: sj
    calls: {stockholm: 0, uppsala: 45, kiruna: 915, abisko: 1000, narvik: 1105}
    fareEur: 95
    isPassCovered: true
    reservationEur: 30
    changeAt: [Boden]
    isOvernight: true
    isApproximate: true
  - id: lulea-narvik-iron-ore-line
    mode: train
    operatorId: sj
    service: Iron Ore Line
    calls: {lulea: 0, kiruna: 230, abisko: 315, narvik: 420}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
places:
  - id: narvikfjellet
    name: Narvikfjellet
    nameKo: 나르비크 케이블카
    kind: ride
    lat: 68.4288
    lng: 17.453
    visitMinutes: 120
    description: {en: "A gondola to the fjord panorama", ko: "피오르가 펼쳐지는 곤돌라"}
  - id: museum-nord
    name: Museum Nord
    nameKo: 나르비크 박물관
    kind: museum
    lat: 68.43166
    lng: 17.42534
    visitMinutes: 60
    description: {en: "The ore railway and the navvies who built it", ko: "철광 철도를 놓은 사람들"}
  - id: halogaland-bridge
    name: Hålogaland Bridge
    nameKo: 홀로갈란 다리
    kind: viewpoint
    lat: 68.45972
    lng: 17.48139
    visitMinutes: 20
    description: {en: "A long suspension span over the Rombak", ko: "피오르를 건너는 긴 현수교"}
  - id: abisko-national-park
    name: Abisko National Park
    nameKo: 아비스코 국립공원
    kind: nature
    lat: 68.3243
    lng: 18.68073
    visitMinutes: 300
    isExcursion: true
    description: {en: "Over the border on the Ofoten Line", ko: "오포텐 철도로 가는 스웨덴 공원"}
  - id: narvikguten-pub
    name: Narvikguten Pub
    kind: bar
    lat: 68.43867
    lng: 17.43076
    visitMinutes: 60
  - id: amfi-narvik
    name: Amfi Narvik
    kind: departmentStore
    lat: 68.43856
    lng: 17.42488
    visitMinutes: 30
