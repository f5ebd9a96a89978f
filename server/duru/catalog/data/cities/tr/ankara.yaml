id: ankara
name: Ankara
nameKo: 앙카라
localName: Ankara
country: TR
area: southern
lat: 39.9208
lng: 32.8541
timezone: Europe/Istanbul
rank: 350
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo]
tastes: [history]
scene: metropolis
palette: autumn
description:
  en: Atatürk's vast mausoleum dominates the capital. Hittite treasures fill an old bazaar below the citadel.
  ko: 아타튀르크의 거대한 영묘가 있는 수도예요. 성채 아래 박물관엔 히타이트 유물이 가득해요.
activities:
  - {en: Anıtkabir, ko: 아타튀르크 영묘}
  - {en: Anatolian museum, ko: 아나톨리아 문명 박물관}
  - {en: Citadel, ko: 앙카라성}
nearby:
  - {name: Beypazarı, nameKo: 베이파자르, lat: 40.1675, lng: 31.9211, travelMinutes: 90}
passInfo:
  mainStation: Ankara Gar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: YHT high-speed trains and sleepers need a reservation.
    ko: YHT 고속 열차와 침대 열차는 예약이 필요해요.
connections:
  - id: istanbul-ankara-train
    mode: train
    operatorId: tcdd
    service: YHT
    calls: {istanbul: 0, ankara: 255}
    fareEur: 20
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
  - id: ankara-bursa-bus
    mode: bus
    operatorId: kamil-koc
    calls: {ankara: 0, bursa: 330}
    fareEur: 17
    isApproximate: true
  - id: ankara-safranbolu-bus
    mode: bus
    operatorId: metro-turizm
    calls: {ankara: 0, safranbolu: 200}
    fareEur: 12
    isApproximate: true
  - id: ankara-cappadocia-bus
    mode: bus
    operatorId: metro-turizm
    calls: {ankara: 0, cappadocia: 285}
    fareEur: 15
    isApproximate: true
