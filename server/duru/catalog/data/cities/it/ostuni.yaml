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
