id: dobbiaco
name: Dobbiaco
nameKo: 도비아코
localName: Dobbiaco
aliases: [Toblach]
country: IT
area: alps
lat: 46.735
lng: 12.222
timezone: Europe/Rome
rank: 350
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature]
scene: alpine-lake
palette: autumn
description:
  en: The railway's closest stop to Tre Cime and Lake Braies. Mahler wrote his last symphonies in a hut here.
  ko: 트레 치메와 브라이에스 호수행 버스가 떠나는 마을이에요. 말러가 여름마다 곡을 쓰던 곳이에요.
activities:
  - {en: Tre Cime hike, ko: 트레 치메 트레킹}
  - {en: Lake Braies, ko: 브라이에스 호수}
nearby:
  - {name: Lake Braies, nameKo: 브라이에스 호수, lat: 46.6947, lng: 12.0853, travelMinutes: 30}
  - {name: Cortina d'Ampezzo, nameKo: 코르티나담페초, lat: 46.5372, lng: 12.138, travelMinutes: 45}
passInfo:
  mainStation: Dobbiaco/Toblach
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: bolzano-dobbiaco-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bolzano: 0, bressanone: 30, dobbiaco: 120}
    fareEur: 16
    isPassCovered: true
    changeAt: [Fortezza]
    isApproximate: true
  - id: innsbruck-dobbiaco-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {innsbruck: 0, dobbiaco: 160}
    fareEur: 25
    isPassCovered: true
    changeAt: [Fortezza]
    isApproximate: true
  - id: dobbiaco-cortina-d-ampezzo-bus
    mode: bus
    operatorId: suedtirolmobil
    calls: {dobbiaco: 0, cortina-d-ampezzo: 45}
    fareEur: 6
    isApproximate: true
places:
  - id: lake-braies
    name: Lake Braies
    nameKo: 브라이에스 호수
    localName: Lago di Braies / Pragser Wildsee
    kind: nature
    lat: 46.69361
    lng: 12.085
    visitMinutes: 180
    bookAhead: true
    description: {en: "Reserve the summer bus; circle in 90 minutes", ko: "여름 버스는 예약, 한 바퀴 90분"}
  - id: lake-dobbiaco
    name: Lake Dobbiaco
    nameKo: 도비아코 호수
    localName: Lago di Dobbiaco / Toblacher See
    kind: nature
    lat: 46.70306
    lng: 12.21917
    visitMinutes: 75
    description: {en: "A level walk round quiet green water", ko: "한적하게 도는 초록빛 호수"}
  - id: lake-landro
    name: Lake Landro
    nameKo: 란드로 호수
    localName: Lago di Landro / Dürrensee
    kind: viewpoint
    lat: 46.63
    lng: 12.23194
    visitMinutes: 30
    description: {en: "Monte Cristallo mirrored by the road", ko: "길가에서 보는 크리스탈로 산"}
  - id: lake-antorno
    name: Lake Antorno
    nameKo: 안토르노 호수
    kind: viewpoint
    lat: 46.5951
    lng: 12.2654
    visitMinutes: 30
    isExcursion: true
    description: {en: "A reflecting pool on the Tre Cime road", ko: "트레 치메 가는 길의 반영 호수"}
