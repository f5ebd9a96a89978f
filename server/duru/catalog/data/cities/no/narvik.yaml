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
