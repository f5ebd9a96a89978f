id: alkmaar
name: Alkmaar
nameKo: 알크마르
localName: Alkmaar
country: NL
area: western
lat: 52.6315
lng: 4.749
timezone: Europe/Amsterdam
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [food, history]
scene: canal
palette: golden
description:
  en: Porters in straw hats trot cheeses across the square. The show runs on Friday mornings in season.
  ko: 밀짚모자를 쓴 짐꾼이 치즈를 메고 광장을 달려요. 봄부터 가을까지 금요일 아침에 열려요.
activities:
  - {en: Cheese market, ko: 치즈 시장}
  - {en: Canal boat, ko: 운하 보트}
nearby:
  - {name: Bergen aan Zee, nameKo: 베르헌 안 제이, lat: 52.661, lng: 4.632, travelMinutes: 25}
places:
  - id: cheese-museum
    name: Cheese Museum
    nameKo: 치즈 박물관
    kind: museum
    lat: 52.63141
    lng: 4.75016
    visitMinutes: 45
    description: {en: "In the weigh house above the Friday market", ko: "치즈 시장이 열리는 계량소 건물"}
  - id: grote-kerk
    name: Grote Kerk
    nameKo: 성 라우렌스 교회
    kind: church
    lat: 52.6325
    lng: 4.74389
    visitMinutes: 30
    description: {en: "Two famous organs under a painted vault", ko: "이름난 오르간 두 대"}
  - id: stedelijk-museum-alkmaar
    name: Stedelijk Museum Alkmaar
    nameKo: 알크마르 시립 미술관
    kind: museum
    lat: 52.6334
    lng: 4.7436
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Golden Age portraits and the siege of 1573", ko: "황금시대 초상화와 도시의 역사"}
  - id: beer-museum
    name: Beer Museum
    nameKo: 맥주 박물관
    kind: museum
    lat: 52.63232
    lng: 4.75051
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "An old brewery with a canal-level bar", ko: "운하 옆 바가 있는 옛 양조장"}
  - id: rue-de-la-plume
    name: Rue de la Plume
    kind: restaurant
    lat: 52.63244
    lng: 4.74785
    visitMinutes: 75
  - id: kaans-kaashandel
    name: Kaan's Kaashandel
    kind: store
    lat: 52.63217
    lng: 4.7442
    visitMinutes: 20
    description: {en: "A specialist in Dutch cheese", ko: "네덜란드 치즈 전문점"}
