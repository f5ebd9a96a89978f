id: ubeda
name: Úbeda
nameKo: 우베다
localName: Úbeda
country: ES
area: southern
lat: 38.009
lng: -3.369
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple]
tastes: [history, art, food]
scene: old-town
palette: golden
description:
  en: Renaissance palaces stand above endless rows of olive trees. Potters still fire its dark green glaze.
  ko: 끝없는 올리브밭 위에 르네상스 궁전이 모여 있어요. 갓 짠 올리브유를 맛보세요.
activities:
  - {en: Renaissance square, ko: 르네상스 광장}
  - {en: Olive oil, ko: 올리브유 시음}
nearby:
  - {name: Baeza, nameKo: 바에사, lat: 37.993, lng: -3.469, travelMinutes: 15}
connections:
  - id: granada-ubeda-bus
    mode: bus
    operatorId: alsa
    calls: {granada: 0, ubeda: 130}
    fareEur: 14
    isApproximate: true
  - id: cordoba-ubeda-bus
    mode: bus
    operatorId: alsa
    calls: {cordoba: 0, ubeda: 150}
    fareEur: 13
    isApproximate: true
places:
  - id: el-salvador-chapel
    name: El Salvador Chapel
    nameKo: 엘 살바도르 예배당
    kind: church
    lat: 38.00802
    lng: -3.36668
    visitMinutes: 40
    description: {en: "A royal secretary's lavish tomb", ko: "황제의 비서가 지은 묘당"}
  - id: vazquez-de-molina-palace
    name: Vázquez de Molina Palace
    nameKo: 바스케스 데 몰리나 궁전
    kind: palace
    lat: 38.00813
    lng: -3.36836
    visitMinutes: 30
    description: {en: "Town hall on the great Renaissance square", ko: "르네상스 광장의 시청"}
  - id: santa-maria
    name: Santa María
    nameKo: 산타 마리아 성당
    kind: church
    lat: 38.00705
    lng: -3.36838
    visitMinutes: 30
    description: {en: "A Gothic cloister on a mosque's court", ko: "모스크 뜰에 세운 회랑"}
  - id: baeza
    name: Baeza
    nameKo: 바에사
    kind: district
    lat: 37.9901
    lng: -3.46885
    visitMinutes: 150
    description: {en: "The smaller twin town, 15 minutes off", ko: "15분 거리의 쌍둥이 도시"}
  - id: taberna-misa-de-12
    name: Taberna Misa de 12
    kind: bar
    lat: 38.01012
    lng: -3.36701
    visitMinutes: 45
    description: {en: "Tapas on a plaza near the palaces", ko: "궁전 근처 광장의 타파스"}
  - id: cantina-la-estacion
    name: Cantina La Estación
    kind: restaurant
    lat: 38.01168
    lng: -3.36722
    visitMinutes: 75
    bookAhead: true
    description: {en: "Olive-oil cooking in a mock rail carriage", ko: "객차처럼 꾸민 올리브유 식당"}
