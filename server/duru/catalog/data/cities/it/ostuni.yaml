id: ostuni
name: Ostuni
nameKo: 오스투니
localName: Ostuni
country: IT
area: southern
lat: 40.733
lng: 17.579
timezone: Europe/Rome
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple]
tastes: [villages, romance, food]
scene: white-village
palette: sunrise
description:
  en: A limewashed citadel rises from a sea of ancient olive trees. Its stairs and arches lead up to the cathedral.
  ko: 올리브 평원 위에 솟은 새하얀 언덕 도시예요. 계단 골목 끝에서 아드리아해가 보여요.
activities:
  - {en: White lanes, ko: 하얀 골목}
  - {en: Olive oil tasting, ko: 올리브유 시음}
nearby:
  - {name: Cisternino, nameKo: 치스테르니노, lat: 40.7427, lng: 17.4258, travelMinutes: 30}
places:
  - id: ostuni-cathedral
    name: Ostuni Cathedral
    nameKo: 오스투니 대성당
    kind: church
    lat: 40.73416
    lng: 17.5788
    visitMinutes: 30
    description: {en: "A great rose window at the top of town", ko: "마을 꼭대기의 커다란 장미창"}
  - id: piazza-della-liberta
    name: Piazza della Libertà
    nameKo: 리베르타 광장
    kind: square
    lat: 40.7322
    lng: 17.5783
    visitMinutes: 20
    description: {en: "St Oronzo's column marks the way up", ko: "구시가 입구의 성인 기둥"}
  - id: torre-canne
    name: Torre Canne
    nameKo: 토레 칸네 해변
    kind: beach
    lat: 40.8415
    lng: 17.46964
    visitMinutes: 120
    isExcursion: true
    description: {en: "Shallow sands beside a lighthouse", ko: "등대 옆 얕은 모래 해변"}
  - id: martina-franca
    name: Martina Franca
    nameKo: 마르티나 프랑카
    kind: district
    lat: 40.7056
    lng: 17.3369
    visitMinutes: 180
    isExcursion: true
    description: {en: "Baroque town in the valley of trulli", ko: "트룰리 골짜기의 바로크 마을"}
  - id: osteria-del-tempo-perso
    name: Osteria del Tempo Perso
    kind: restaurant
    lat: 40.73454
    lng: 17.57933
    visitMinutes: 75
    bookAhead: true
    description: {en: "Puglian antipasti in a cave", ko: "동굴에서 먹는 풀리아 전채"}
