id: bourton-on-the-water
name: Bourton-on-the-Water
nameKo: 버턴온더워터
localName: Bourton-on-the-Water
aliases: [코츠월드, Cotswolds, 버튼온더워터]
country: GB
area: western
lat: 51.8845
lng: -1.758
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: canal
palette: spring
description:
  en: Low stone bridges cross an ankle-deep river. Footpaths lead on to other honey-coloured Cotswold villages.
  ko: 얕은 개울 위로 돌다리가 놓인 코츠월드 마을이에요. 들길을 걸어 이웃 마을까지 가 보세요.
activities:
  - {en: Riverside green, ko: 개울가 산책}
  - {en: Bibury, ko: 바이버리}
  - {en: Cream tea, ko: 크림 티}
nearby:
  - {name: Bibury, nameKo: 바이버리, lat: 51.759, lng: -1.8322, travelMinutes: 25}
  - {name: Stow-on-the-Wold, nameKo: 스토온더월드, lat: 51.93, lng: -1.723, travelMinutes: 10}
  - {name: Broadway, nameKo: 브로드웨이, lat: 52.0382, lng: -1.8608, travelMinutes: 25}
connections:
  - id: london-bourton-on-the-water-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, bourton-on-the-water: 135}
    fareEur: 48
    isPassCovered: true
    changeAt: [Moreton-in-Marsh]
    isApproximate: true
  - id: oxford-bourton-on-the-water-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {oxford: 0, bourton-on-the-water: 80}
    fareEur: 18
    isPassCovered: true
    changeAt: [Moreton-in-Marsh]
    isApproximate: true
places:
  - id: river-windrush-green
    name: River Windrush Green
    nameKo: 윈드러시 강변
    kind: district
    lat: 51.8847
    lng: -1.7572
    visitMinutes: 45
    description: {en: "Five low bridges and plenty of ducks", ko: "낮은 돌다리와 오리가 있는 개울"}
  - id: arlington-row
    name: Arlington Row
    nameKo: 바이버리 알링턴 로
    kind: district
    lat: 51.7584
    lng: -1.8347
    visitMinutes: 120
    isExcursion: true
    description: {en: "Bibury's row of weavers' cottages", ko: "바이버리의 옛 직공 오두막"}
  - id: cotswold-motoring-museum
    name: Cotswold Motoring Museum
    nameKo: 코츠월드 자동차 박물관
    kind: museum
    lat: 51.8847
    lng: -1.75917
    visitMinutes: 60
    description: {en: "Vintage cars in the old mill", ko: "옛 방앗간의 클래식 카"}
  - id: birdland
    name: Birdland
    nameKo: 버드랜드
    kind: park
    lat: 51.8803
    lng: -1.75417
    visitMinutes: 90
    description: {en: "King penguins beside the river", ko: "강가에서 만나는 킹펭귄"}
  - id: sudeley-castle
    name: Sudeley Castle
    nameKo: 수들리성
    kind: castle
    lat: 51.94722
    lng: -1.95611
    visitMinutes: 180
    isExcursion: true
    description: {en: "Rose gardens where Katherine Parr lies", ko: "왕비가 잠든 장미 정원의 성"}
  - id: bakery-on-the-water
    name: Bakery on the Water
    nameKo: 베이커리 온 더 워터
    kind: cafe
    lat: 51.8846
    lng: -1.7598
    visitMinutes: 45
    description: {en: "Scones in a riverside garden", ko: "개울가 정원에서 먹는 스콘"}
  - id: high-street
    name: High Street
    nameKo: 하이 스트리트
    kind: shoppingStreet
    lat: 51.8852
    lng: -1.7586
    visitMinutes: 30
    description: {en: "Gift shops facing the river green", ko: "강가 잔디밭을 마주한 선물 가게들"}
