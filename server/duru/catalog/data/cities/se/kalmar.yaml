id: kalmar
name: Kalmar
nameKo: 칼마르
localName: Kalmar
country: SE
area: northern
lat: 56.6634
lng: 16.363
timezone: Europe/Stockholm
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8]
suits: [couple, family]
tastes: [history, beach]
scene: castle
palette: noon
description:
  en: A Renaissance castle stands in the Baltic shallows. A long bridge leads to Öland's windmills.
  ko: 발트해 물가에 르네상스 성이 서 있어요. 긴 다리를 건너면 풍차의 섬 욀란드예요.
activities:
  - {en: Kalmar Castle, ko: 칼마르성}
  - {en: Öland, ko: 욀란드섬}
nearby:
  - {name: Borgholm, nameKo: 보리홀름, lat: 56.8793, lng: 16.6563, travelMinutes: 50}
connections:
  - id: copenhagen-kalmar-train
    mode: train
    operatorId: oresundstag
    calls: {copenhagen: 0, malmo: 40, lund: 55, kalmar: 235}
    fareEur: 45
    isPassCovered: true
    isApproximate: true
  - id: stockholm-kalmar-train
    mode: train
    operatorId: sj
    calls: {stockholm: 0, kalmar: 280}
    fareEur: 60
    isPassCovered: true
    reservationEur: 7
    changeAt: [Alvesta]
    isApproximate: true
places:
  - id: kalmar-castle
    name: Kalmar Castle
    nameKo: 칼마르성
    kind: castle
    lat: 56.65806
    lng: 16.35528
    visitMinutes: 90
    description: {en: "Where the Nordic union was sealed in 1397", ko: "1397년 칼마르 동맹의 무대"}
  - id: kalmar-cathedral
    name: Kalmar Cathedral
    nameKo: 칼마르 대성당
    kind: church
    lat: 56.66444
    lng: 16.36528
    visitMinutes: 20
    description: {en: "Italian Baroque without a dome", ko: "돔이 없는 바로크 성당"}
  - id: kalmar-county-museum
    name: Kalmar County Museum
    nameKo: 칼마르 박물관
    kind: museum
    lat: 56.66442
    lng: 16.37056
    visitMinutes: 75
    description: {en: "Finds from the sunken warship Kronan", ko: "침몰한 전함 크로난의 유물"}
  - id: borgholm-castle
    name: Borgholm Castle
    nameKo: 보리홀름성
    kind: castle
    lat: 56.87056
    lng: 16.64333
    visitMinutes: 210
    isExcursion: true
    description: {en: "A vast roofless palace on Öland", ko: "욀란드섬의 지붕 없는 궁전"}
  - id: storgatan
    name: Storgatan
    nameKo: 스토르가탄
    kind: shoppingStreet
    lat: 56.6635
    lng: 16.363
    visitMinutes: 30
