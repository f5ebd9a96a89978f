id: aberdeen
name: Aberdeen
nameKo: 애버딘
localName: Aberdeen
country: GB
area: western
lat: 57.147
lng: -2.097
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, nature]
scene: harbour
palette: autumn
description:
  en: Silver granite sparkles after rain. Dolphins play at the harbour mouth and castles line the Dee.
  ko: 비가 그치면 화강암 건물이 은빛으로 반짝여요. 절벽 위 던노타성이 가까워요.
activities:
  - {en: Dunnottar Castle, ko: 던노타성}
  - {en: Old Aberdeen, ko: 올드 애버딘}
  - {en: Footdee, ko: 푸티 마을}
nearby:
  - {name: Stonehaven, nameKo: 스톤헤이븐, lat: 56.9637, lng: -2.2118, travelMinutes: 18}
  - {name: Balmoral Castle, nameKo: 밸모럴성, lat: 57.0407, lng: -3.2302, travelMinutes: 75}
connections:
  - id: glasgow-aberdeen-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {glasgow: 0, stirling: 28, aberdeen: 158}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: edinburgh-aberdeen-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {edinburgh: 0, aberdeen: 143}
    fareEur: 45
    isPassCovered: true
  - id: aberdeen-inverness-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {aberdeen: 0, inverness: 135}
    fareEur: 36
    isPassCovered: true
    isApproximate: true
  - id: aberdeen-st-andrews-scotrail
    mode: train
    operatorId: national-rail
    service: ScotRail
    calls: {aberdeen: 0, st-andrews: 105}
    fareEur: 35
    isPassCovered: true
    changeAt: [Leuchars]
    isApproximate: true
  - id: london-aberdeen-flight
    mode: flight
    operatorId: british-airways
    calls: {london: 0, aberdeen: 95}
    fareEur: 100
    isApproximate: true
places:
  - id: dunnottar-castle
    name: Dunnottar Castle
    nameKo: 던노타성
    kind: castle
    lat: 56.94569
    lng: -2.19677
    visitMinutes: 210
    isExcursion: true
    description: {en: "Ruins on a rock ringed by the sea", ko: "바다에 둘러싸인 절벽 위 성터"}
  - id: st-machars-cathedral
    name: St Machar's Cathedral
    nameKo: 세인트 마카 대성당
    kind: church
    lat: 57.1698
    lng: -2.10243
    visitMinutes: 40
    description: {en: "A heraldic ceiling in cobbled Old Aberdeen", ko: "문장 천장이 있는 옛 성당"}
  - id: marischal-college
    name: Marischal College
    nameKo: 매리셜 칼리지
    kind: landmark
    lat: 57.14966
    lng: -2.09683
    visitMinutes: 15
    description: {en: "A cliff of spiky white granite", ko: "하얀 화강암의 거대한 건물"}
  - id: aberdeen-art-gallery
    name: Aberdeen Art Gallery
    nameKo: 애버딘 미술관
    kind: gallery
    lat: 57.14819
    lng: -2.10271
    visitMinutes: 90
    description: {en: "Free, with a rooftop terrace", ko: "옥상 테라스가 있는 무료 미술관"}
  - id: moonfish-cafe
    name: Moonfish Cafe
    kind: restaurant
    lat: 57.1474
    lng: -2.0988
    visitMinutes: 75
  - id: union-square
    name: Union Square
    nameKo: 유니언 스퀘어
    kind: departmentStore
    lat: 57.14369
    lng: -2.09661
    visitMinutes: 60
    description: {en: "A mall joined to the railway station", ko: "기차역과 이어진 쇼핑몰"}
