id: alta
name: Alta
nameKo: 알타
localName: Alta
country: "NO"
area: northern
lat: 69.966
lng: 23.272
timezone: Europe/Oslo
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 6, 7, 11, 12]
suits: [solo, couple]
tastes: [nature, history]
scene: arctic
palette: night
description:
  en: Clear skies made it home to an early aurora observatory. Stone Age hunters carved the rocks by the fjord.
  ko: 하늘이 맑아 오로라의 도시로 불려요. 피오르 옆 바위에는 선사 시대 그림이 새겨져 있어요.
activities:
  - {en: Northern lights, ko: 오로라}
  - {en: Rock carvings, ko: 암각화}
  - {en: Igloo hotel, ko: 이글루 호텔}
nearby:
  - {name: Kautokeino, nameKo: 카우토케이노, lat: 69.012, lng: 23.041, travelMinutes: 110}
connections:
  - id: tromso-alta-flight
    mode: flight
    operatorId: wideroe
    calls: {tromso: 0, alta: 35}
    fareEur: 100
    isApproximate: true
  - id: oslo-alta-flight
    mode: flight
    operatorId: sas
    calls: {oslo: 0, alta: 120}
    fareEur: 130
    isApproximate: true
places:
  - id: rock-art-of-alta
    name: Rock Art of Alta
    nameKo: 알타 암각화 박물관
    kind: ruins
    lat: 69.94747
    lng: 23.18656
    visitMinutes: 120
    description: {en: "Boardwalks past carvings, when snow-free", ko: "눈이 녹으면 걷는 암각화 길"}
  - id: northern-lights-cathedral
    name: Northern Lights Cathedral
    nameKo: 오로라 대성당
    kind: church
    lat: 69.965
    lng: 23.2664
    visitMinutes: 30
    description: {en: "A spiral clad in titanium", ko: "티타늄으로 감싼 나선형 성당"}
  - id: alta-canyon
    name: Alta Canyon
    nameKo: 알타 협곡
    localName: Sautso
    kind: nature
    lat: 69.75771
    lng: 23.72419
    visitMinutes: 300
    isExcursion: true
    description: {en: "A plateau hike to the edge of the gorge", ko: "고원을 걸어 닿는 대협곡"}
  - id: kafjord-church
    name: Kåfjord Church
    nameKo: 코피오르 교회
    kind: church
    lat: 69.93417
    lng: 23.02611
    visitMinutes: 20
    description: {en: "An English-style church built for miners", ko: "광부를 위해 지은 영국풍 교회"}
