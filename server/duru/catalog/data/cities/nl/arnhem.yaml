id: arnhem
name: Arnhem
nameKo: 아른험
localName: Arnhem
aliases: [아른헴, 크뢸러뮐러]
country: NL
area: western
lat: 51.982
lng: 5.909
timezone: Europe/Amsterdam
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [art, nature, history]
scene: forest
palette: autumn
description:
  en: Beyond the wartime bridge lie heath and forest. Free white bicycles take you to a trove of Van Goghs.
  ko: 숲과 황야의 국립공원으로 가는 관문이에요. 흰 자전거를 타고 고흐의 그림을 보러 가요.
activities:
  - {en: Kröller-Müller, ko: 크뢸러뮐러 미술관}
  - {en: Veluwe cycling, ko: 국립공원 자전거}
  - {en: Open Air Museum, ko: 야외 박물관}
nearby:
  - {name: Otterlo, nameKo: 오테를로, lat: 52.1, lng: 5.772, travelMinutes: 35}
connections:
  - id: amsterdam-arnhem-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {amsterdam: 0, utrecht: 27, arnhem: 63}
    fareEur: 21
    isPassCovered: true
    isApproximate: true
  - id: utrecht-frankfurt-ice
    mode: train
    operatorId: db
    service: ICE
    calls: {utrecht: 0, arnhem: 32, cologne: 132, frankfurt: 205}
    fareEur: 60
    isPassCovered: true
    isApproximate: true
places:
  - id: kroller-muller-museum
    name: Kröller-Müller Museum
    nameKo: 크뢸러뮐러 미술관
    kind: gallery
    lat: 52.0958
    lng: 5.8169
    visitMinutes: 270
    closedOn: [mon]
    isExcursion: true
    description: {en: "Café Terrace at Night, deep in the forest", ko: "숲속에서 보는 밤의 카페 테라스"}
  - id: open-air-museum
    name: Open Air Museum
    nameKo: 네덜란드 야외 박물관
    kind: museum
    lat: 52.00944
    lng: 5.90639
    visitMinutes: 180
    description: {en: "Farms and mills linked by old trams", ko: "옛 트램으로 도는 민속촌"}
  - id: john-frost-bridge
    name: John Frost Bridge
    nameKo: 존 프로스트 다리
    kind: landmark
    lat: 51.97492
    lng: 5.91175
    visitMinutes: 30
    description: {en: "The bridge too far of September 1944", ko: "영화 머나먼 다리의 현장"}
  - id: st-eusebius-church
    name: St Eusebius' Church
    nameKo: 에우세비우스 교회
    kind: viewpoint
    lat: 51.97889
    lng: 5.91
    visitMinutes: 45
    description: {en: "Glass balconies high on the tower", ko: "탑 위의 유리 발코니"}
  - id: locals
    name: Locals
    kind: restaurant
    lat: 51.98328
    lng: 5.90213
    visitMinutes: 75
    description: {en: "Local produce, across from the station", ko: "역 맞은편의 로컬 재료 식당"}
