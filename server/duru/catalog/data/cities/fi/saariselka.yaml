id: saariselka
name: Saariselkä
nameKo: 사리셀카
localName: Saariselkä
aliases: [Saariselka, 사리셀케, 이발로, Ivalo]
country: FI
area: northern
lat: 68.42
lng: 27.415
timezone: Europe/Helsinki
rank: 250
nights: {min: 2, usual: 3, max: 4}
bestMonths: [1, 2, 3, 9, 12]
suits: [couple, family]
tastes: [nature, romance]
scene: arctic
palette: night
description:
  en: Bare fells and glass igloos lie far from any city light. Watch the aurora without leaving bed.
  ko: 도시 불빛이 닿지 않는 설원의 마을이에요. 유리 이글루에 누워 오로라를 기다려요.
activities:
  - {en: Glass igloo, ko: 유리 이글루}
  - {en: Northern lights, ko: 오로라}
  - {en: Toboggan run, ko: 눈썰매}
nearby:
  - {name: Inari, nameKo: 이나리, lat: 68.906, lng: 27.0288, travelMinutes: 60}
connections:
  - id: rovaniemi-saariselka-bus
    mode: bus
    operatorId: matkahuolto
    calls: {rovaniemi: 0, saariselka: 215}
    fareEur: 50
    isApproximate: true
  - id: helsinki-saariselka-flight
    mode: flight
    operatorId: finnair
    calls: {helsinki: 0, saariselka: 100}
    fareEur: 150
    isApproximate: true
places:
  - id: kaunispaa
    name: Kaunispää
    nameKo: 카우니스패 언덕
    kind: viewpoint
    lat: 68.4339
    lng: 27.4431
    visitMinutes: 90
    description: {en: "A bare summit with a long toboggan run", ko: "긴 눈썰매 길이 시작되는 정상"}
  - id: urho-kekkonen-national-park
    name: Urho Kekkonen National Park
    nameKo: 우르호 케코넨 국립공원
    kind: nature
    lat: 68.33878
    lng: 28.34516
    visitMinutes: 210
    isExcursion: true
    description: {en: "Marked trails into Lapland's wilderness", ko: "라플란드 황야로 드는 트레일"}
  - id: siida
    name: Siida
    nameKo: 시다 사미 박물관
    kind: museum
    lat: 68.91083
    lng: 27.01361
    visitMinutes: 240
    isExcursion: true
    description: {en: "The Sámi museum beside Lake Inari", ko: "이나리 호숫가의 사미 박물관"}
  - id: lake-inari
    name: Lake Inari
    nameKo: 이나리 호수
    kind: nature
    lat: 68.95965
    lng: 27.60171
    visitMinutes: 180
    isExcursion: true
    description: {en: "Three thousand islands, frozen half the year", ko: "반년은 얼어 있는 거대한 호수"}
