id: ribe
name: Ribe
nameKo: 리베
localName: Ribe
country: DK
area: northern
lat: 55.328
lng: 8.762
timezone: Europe/Copenhagen
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9, 10]
suits: [couple, family]
tastes: [history, villages, nature]
scene: old-town
palette: autumn
description:
  en: Denmark's oldest town still has a night watchman. Starlings swirl over the tidal flats beyond.
  ko: 야경꾼이 지금도 순찰을 도는 덴마크에서 가장 오래된 마을이에요. 바덴해 갯벌이 가까워요.
activities:
  - {en: Night watchman, ko: 야경꾼 투어}
  - {en: Wadden Sea, ko: 바덴해}
nearby:
  - {name: Rømø, nameKo: 뢰뫼섬, lat: 55.1333, lng: 8.5167, travelMinutes: 35}
connections:
  - id: copenhagen-ribe-intercity
    mode: train
    operatorId: dsb
    service: InterCity
    calls: {copenhagen: 0, odense: 80, ribe: 195}
    fareEur: 60
    isPassCovered: true
    changeAt: [Bramming]
    isApproximate: true
places:
  - id: ribe-cathedral
    name: Ribe Cathedral
    nameKo: 리베 대성당
    kind: church
    lat: 55.32804
    lng: 8.7615
    visitMinutes: 45
    description: {en: "Climb the tower for a view of the marshes", ko: "탑에서 습지가 보이는 성당"}
  - id: viking-museum
    name: Viking Museum
    nameKo: 리베 바이킹 박물관
    localName: Museet Ribes Vikinger
    kind: museum
    lat: 55.32809
    lng: 8.76872
    visitMinutes: 60
    description: {en: "Finds from the market of the 700s", ko: "8세기 장터에서 나온 유물"}
  - id: st-catherines-priory
    name: St Catherine's Priory
    nameKo: 성 카타리나 수도원
    kind: church
    lat: 55.32733
    lng: 8.76524
    visitMinutes: 20
    description: {en: "A quiet Dominican cloister", ko: "고요한 도미니코회 회랑"}
  - id: riberhus
    name: Riberhus
    nameKo: 리베르후스 성터
    kind: ruins
    lat: 55.33087
    lng: 8.75656
    visitMinutes: 20
    description: {en: "A moated mound with Queen Dagmar's statue", ko: "왕비 동상이 선 해자 언덕"}
  - id: weis-stue
    name: Weis Stue
    nameKo: 바이스 스투에
    kind: restaurant
    lat: 55.3283
    lng: 8.7625
    visitMinutes: 75
    description: {en: "Danish dishes in a tiny inn from 1600", ko: "1600년 여관의 덴마크 요리"}
  - id: overdammen
    name: Overdammen
    nameKo: 오베르다멘
    kind: shoppingStreet
    lat: 55.3288
    lng: 8.7632
    visitMinutes: 45
    description: {en: "Small shops along the old mill dam", ko: "옛 물레방아 둑길의 작은 가게들"}
