id: tivoli
name: Tivoli
nameKo: 티볼리
localName: Tivoli
country: IT
area: southern
lat: 41.963
lng: 12.798
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [history, art, nature]
scene: ruins
palette: spring
description:
  en: Emperors and cardinals escaped Rome's heat here. One left a ruined estate, another hundreds of fountains.
  ko: 로마 황제와 추기경이 아끼던 별장 도시예요. 수백 개의 분수가 정원 가득 물을 뿜어요.
activities:
  - {en: Villa d'Este, ko: 빌라 데스테}
  - {en: Hadrian's Villa, ko: 빌라 아드리아나}
  - {en: Villa Gregoriana, ko: 빌라 그레고리아나}
nearby:
  - {name: Rome, nameKo: 로마, lat: 41.8986, lng: 12.4769, travelMinutes: 60}
passInfo:
  mainStation: Tivoli
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: rome-tivoli-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {rome: 0, tivoli: 50}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
places:
  - id: villa-d-este
    name: Villa d'Este
    nameKo: 빌라 데스테
    kind: park
    lat: 41.9625
    lng: 12.79611
    visitMinutes: 120
    description: {en: "Hundreds of fountains run by gravity alone", ko: "중력만으로 솟는 수백 개의 분수"}
  - id: hadrian-s-villa
    name: Hadrian's Villa
    nameKo: 빌라 아드리아나
    kind: ruins
    lat: 41.94194
    lng: 12.77528
    visitMinutes: 150
    description: {en: "An emperor's estate as big as a town", ko: "도시만 한 황제의 별장 터"}
  - id: villa-gregoriana
    name: Villa Gregoriana
    nameKo: 빌라 그레고리아나
    kind: nature
    lat: 41.96556
    lng: 12.80139
    visitMinutes: 90
    description: {en: "Gorge paths to a great waterfall", ko: "큰 폭포로 내려가는 협곡 길"}
  - id: temple-of-vesta
    name: Temple of Vesta
    nameKo: 베스타 신전
    kind: ruins
    lat: 41.9667
    lng: 12.8009
    visitMinutes: 15
    description: {en: "A round temple on the gorge's lip", ko: "협곡 끝의 원형 신전"}
