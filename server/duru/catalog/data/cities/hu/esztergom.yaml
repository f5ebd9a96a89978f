id: esztergom
name: Esztergom
nameKo: 에스테르곰
localName: Esztergom
country: HU
area: central
lat: 47.7928
lng: 18.7404
timezone: Europe/Budapest
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: sunrise
description:
  en: Hungary's largest church looks across the Danube. Walk over the bridge and you are in Slovakia.
  ko: 헝가리에서 가장 큰 성당이 도나우강을 굽어봐요. 다리 하나만 건너면 슬로바키아예요.
activities:
  - {en: Basilica dome, ko: 대성당 돔}
  - {en: Border bridge, ko: 국경 다리}
nearby:
  - {name: Visegrád, nameKo: 비셰그라드, lat: 47.7853, lng: 18.9709, travelMinutes: 40}
connections:
  - id: budapest-esztergom-train
    mode: train
    operatorId: mav
    service: Z72
    calls: {budapest: 0, esztergom: 65}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
  - id: szentendre-esztergom-bus
    mode: bus
    operatorId: volanbusz
    service: "880"
    calls: {szentendre: 0, esztergom: 85}
    fareEur: 3
    isApproximate: true
places:
  - id: esztergom-basilica
    name: Esztergom Basilica
    nameKo: 에스테르곰 대성당
    kind: church
    lat: 47.79889
    lng: 18.73639
    visitMinutes: 90
    description: {en: "Climb the dome for two countries", ko: "돔에 오르면 두 나라가 보여요"}
  - id: esztergom-castle
    name: Esztergom Castle
    nameKo: 에스테르곰성
    kind: castle
    lat: 47.79783
    lng: 18.7367
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Birthplace of Hungary's first king", ko: "헝가리 첫 국왕이 태어난 성"}
  - id: maria-valeria-bridge
    name: Mária Valéria Bridge
    nameKo: 마리아 발레리아 다리
    kind: viewpoint
    lat: 47.79528
    lng: 18.73028
    visitMinutes: 40
    description: {en: "The best basilica view is from Slovakia", ko: "슬로바키아로 걸어가는 다리"}
  - id: visegrad-citadel
    name: Visegrád Citadel
    nameKo: 비셰그라드 요새
    kind: castle
    lat: 47.79361
    lng: 18.98056
    visitMinutes: 180
    isExcursion: true
    description: {en: "Royal ruins above the river's bend", ko: "강굽이 위의 옛 왕성"}
