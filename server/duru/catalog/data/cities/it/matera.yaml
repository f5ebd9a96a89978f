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
places:
  - id: sassi-di-matera
    name: Sassi di Matera
    nameKo: 사시 지구
    kind: district
    lat: 40.6667
    lng: 16.6083
    visitMinutes: 180
    description: {en: "Two ravines of cave homes and stairs", ko: "동굴 집과 계단이 얽힌 골짜기"}
  - id: murgia-park
    name: Murgia Park
    nameKo: 무르자 공원
    kind: viewpoint
    lat: 40.664
    lng: 16.6178
    visitMinutes: 150
    description: {en: "Rock churches and the view across the gorge", ko: "협곡 건너에서 보는 동굴 도시"}
  - id: matera-cathedral
    name: Matera Cathedral
    nameKo: 마테라 대성당
    kind: church
    lat: 40.6668
    lng: 16.6113
    visitMinutes: 30
    description: {en: "On the spur between the two Sassi", ko: "두 골짜기 사이 꼭대기의 성당"}
  - id: palazzo-lanfranchi
    name: Palazzo Lanfranchi
    nameKo: 란프란키 궁전
    kind: gallery
    lat: 40.66307
    lng: 16.61013
    visitMinutes: 60
    description: {en: "Carlo Levi's mural of peasant life", ko: "카를로 레비가 그린 농민의 삶"}
  - id: tramontano-castle
    name: Tramontano Castle
    nameKo: 트라몬타노 성
    kind: castle
    lat: 40.66392
    lng: 16.60595
    visitMinutes: 20
    description: {en: "Left unfinished when its count was killed", ko: "영주의 죽음으로 멈춘 미완의 성"}
