id: burgos
name: Burgos
nameKo: 부르고스
localName: Burgos
country: ES
area: southern
lat: 42.341
lng: -3.703
timezone: Europe/Madrid
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: cathedral
palette: autumn
description:
  en: Lace-like spires mark the cathedral where El Cid lies. Fossils of the first Europeans are across the river.
  ko: 영웅 엘 시드가 잠든 고딕 대성당이 우뚝해요. 순례길의 메세타 고원이 여기서 시작돼요.
activities:
  - {en: Cathedral, ko: 부르고스 대성당}
  - {en: Evolution museum, ko: 인류 진화 박물관}
  - {en: Morcilla, ko: 모르시야}
nearby:
  - {name: Atapuerca, nameKo: 아타푸에르카, lat: 42.3501, lng: -3.5195, travelMinutes: 30}
passInfo:
  mainStation: Burgos Rosa Manzano
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: bilbao-burgos-bus
    mode: bus
    operatorId: alsa
    calls: {bilbao: 0, burgos: 115}
    fareEur: 15
    isApproximate: true
  - id: logrono-burgos-bus
    mode: bus
    operatorId: autobuses-jimenez
    calls: {logrono: 0, burgos: 120}
    fareEur: 10
    isApproximate: true
places:
  - id: burgos-cathedral
    name: Burgos Cathedral
    nameKo: 부르고스 대성당
    kind: church
    lat: 42.34081
    lng: -3.70447
    visitMinutes: 100
    description: {en: "A star lantern above El Cid's tomb", ko: "엘 시드의 무덤 위 별 모양 천장"}
  - id: museum-of-human-evolution
    name: Museum of Human Evolution
    nameKo: 인류 진화 박물관
    kind: museum
    lat: 42.3392
    lng: -3.6972
    visitMinutes: 100
    closedOn: [mon]
    description: {en: "The original Atapuerca fossils", ko: "아타푸에르카 화석 원본"}
  - id: las-huelgas
    name: Las Huelgas
    nameKo: 라스 우엘가스 수도원
    kind: church
    lat: 42.3361
    lng: -3.7202
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Royal tombs and medieval clothing", ko: "왕실 무덤과 중세 의복"}
  - id: arco-de-santa-maria
    name: Arco de Santa María
    nameKo: 산타 마리아 문
    kind: landmark
    lat: 42.33972
    lng: -3.70389
    visitMinutes: 15
    description: {en: "The turreted gate from the river", ko: "강에서 들어가는 성 같은 문"}
  - id: miraflores-charterhouse
    name: Miraflores Charterhouse
    nameKo: 미라플로레스 수도원
    kind: church
    lat: 42.33806
    lng: -3.65667
    visitMinutes: 50
    description: {en: "Star-shaped alabaster royal tomb", ko: "별 모양 설화석고 왕릉"}
  - id: casa-ojeda
    name: Casa Ojeda
    nameKo: 카사 오헤다
    kind: restaurant
    lat: 42.34135
    lng: -3.69908
    visitMinutes: 75
    bookAhead: true
    description: {en: "Wood-roast lamb since 1912", ko: "1912년부터 구운 새끼 양고기"}
  - id: el-morito
    name: El Morito
    kind: bar
    lat: 42.34069
    lng: -3.70301
    visitMinutes: 45
    description: {en: "Generous morcilla and scrambled eggs", ko: "스페인식 순대 모르시야"}
