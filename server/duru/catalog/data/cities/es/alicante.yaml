id: alicante
name: Alicante
nameKo: 알리칸테
localName: Alacant
country: ES
area: southern
lat: 38.345
lng: -0.482
timezone: Europe/Madrid
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family, friends]
tastes: [beach, food, nightlife]
scene: castle
palette: noon
description:
  en: A castle on a bare rock watches over the beach and marina. The palm promenade is paved in marble waves.
  ko: 해변 바로 뒤 바위산에 산타 바르바라 성이 있어요. 물결무늬 야자수 길을 걸어 보세요.
activities:
  - {en: Santa Bárbara Castle, ko: 산타 바르바라 성}
  - {en: Explanada, ko: 야자수 산책로}
  - {en: Rice dishes, ko: 쌀 요리}
nearby:
  - {name: Benidorm, nameKo: 베니도름, lat: 38.536, lng: -0.13, travelMinutes: 50}
  - {name: Elche, nameKo: 엘체, lat: 38.2622, lng: -0.7011, travelMinutes: 30}
passInfo:
  mainStation: Alicante Terminal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
connections:
  - id: madrid-alicante-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, cuenca: 58, alicante: 150}
    fareEur: 45
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: valencia-alicante-train
    mode: train
    operatorId: renfe
    calls: {valencia: 0, alicante: 125}
    fareEur: 22
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: valencia-alicante-bus
    mode: bus
    operatorId: alsa
    calls: {valencia: 0, benidorm: 115, alicante: 165}
    fareEur: 22
    isApproximate: true
  - id: alicante-granada-bus
    mode: bus
    operatorId: alsa
    calls: {alicante: 0, granada: 305}
    fareEur: 33
    isApproximate: true
