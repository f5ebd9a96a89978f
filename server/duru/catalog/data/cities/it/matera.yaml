id: matera
name: Matera
nameKo: 마테라
localName: Matera
country: IT
area: southern
lat: 40.6665
lng: 16.61
timezone: Europe/Rome
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, romance]
scene: hill-town
palette: dusk
description:
  en: Homes and churches are cut into the walls of a ravine. Sleep in a cave and watch the lamps come on.
  ko: 협곡 바위를 파서 만든 동굴 도시예요. 동굴 호텔에 묵으며 불 켜지는 저녁을 기다려요.
activities:
  - {en: Sassi walk, ko: 사시 지구}
  - {en: Rock churches, ko: 동굴 교회}
  - {en: Murgia viewpoint, ko: 무르자 전망대}
nearby:
  - {name: Altamura, nameKo: 알타무라, lat: 40.8266, lng: 16.5495, travelMinutes: 30}
connections:
  - id: bari-matera-train
    mode: train
    operatorId: fal
    calls: {bari: 0, matera: 105}
    fareEur: 6
    isApproximate: true
  - id: naples-matera-bus
    mode: bus
    operatorId: flixbus
    calls: {naples: 0, salerno: 50, matera: 230}
    fareEur: 18
    isApproximate: true
  - id: rome-matera-bus
    mode: bus
    operatorId: flixbus
    calls: {rome: 0, matera: 370}
    fareEur: 25
    isApproximate: true
