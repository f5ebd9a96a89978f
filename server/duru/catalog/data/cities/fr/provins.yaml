id: provins
name: Provins
nameKo: 프로뱅
localName: Provins
country: FR
area: western
lat: 48.56
lng: 3.295
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, villages]
scene: hill-town
palette: spring
description:
  en: Medieval merchants met behind these ramparts. Today the town trades in roses and falconry shows.
  ko: 중세 상인들이 모이던 성벽 마을이에요. 장미 잼과 매 사냥 공연으로 유명해요.
activities:
  - {en: Caesar's Tower, ko: 세자르 탑}
  - {en: Ramparts, ko: 성벽 산책}
nearby:
  - {name: Fontainebleau, nameKo: 퐁텐블로, lat: 48.4047, lng: 2.7016, travelMinutes: 55}
connections:
  - id: paris-provins-transilien
    mode: train
    operatorId: sncf
    service: Transilien
    calls: {paris: 0, provins: 85}
    fareEur: 2.55
    isPassCovered: true
    isApproximate: true
places:
  - id: caesars-tower
    name: Caesar's Tower
    nameKo: 세자르 탑
    kind: castle
    lat: 48.5614
    lng: 3.29
    visitMinutes: 45
    description: {en: "An octagonal keep with views of the Brie", ko: "들판이 보이는 팔각 성탑"}
  - id: porte-saint-jean
    name: Porte Saint-Jean
    nameKo: 생장 문과 성벽
    kind: landmark
    lat: 48.5613
    lng: 3.2808
    visitMinutes: 45
    description: {en: "Climb onto the best stretch of rampart", ko: "가장 잘 남은 성벽에 올라요"}
  - id: saint-quiriace
    name: Saint-Quiriace
    nameKo: 생키리아스 성당
    kind: church
    lat: 48.5603
    lng: 3.2914
    visitMinutes: 20
    description: {en: "A domed church that was never finished", ko: "끝내 완성하지 못한 돔 성당"}
  - id: place-du-chatel
    name: Place du Châtel
    nameKo: 샤텔 광장
    kind: square
    lat: 48.562
    lng: 3.2878
    visitMinutes: 20
    description: {en: "Timbered houses where the fairs were held", ko: "중세 장이 서던 광장"}
  - id: vaux-le-vicomte
    name: Vaux-le-Vicomte
    nameKo: 보르비콩트성
    kind: castle
    lat: 48.56583
    lng: 2.71415
    visitMinutes: 210
    isExcursion: true
    description: {en: "The château and garden that led to Versailles", ko: "베르사유의 모델이 된 성"}
