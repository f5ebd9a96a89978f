id: kaunas
name: Kaunas
nameKo: 카우나스
localName: Kaunas
country: LT
area: eastern
lat: 54.8969
lng: 23.8925
timezone: Europe/Vilnius
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, history]
scene: river-city
palette: noon
description:
  en: The interwar capital is a showcase of modernist buildings. It also has a museum given over to devils.
  ko: 두 대전 사이의 임시 수도로 모더니즘 건축이 가득해요. 악마만 모은 박물관도 있어요.
activities:
  - {en: Old Town, ko: 구시가}
  - {en: Devils' Museum, ko: 악마 박물관}
  - {en: Modernist walk, ko: 모더니즘 건축}
nearby:
  - {name: Rumšiškės, nameKo: 룸시슈케스 민속촌, lat: 54.8664, lng: 24.2011, travelMinutes: 30}
connections:
  - id: riga-kaunas-bus
    mode: bus
    operatorId: flixbus
    calls: {riga: 0, kaunas: 230}
    fareEur: 18
    isApproximate: true
  - id: vilnius-kaunas-train
    mode: train
    operatorId: ltg-link
    calls: {vilnius: 0, kaunas: 70}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: vilnius-warsaw-train
    mode: train
    operatorId: ltg-link
    calls: {vilnius: 0, kaunas: 65, warsaw: 455}
    fareEur: 25
    isPassCovered: true
    reservationEur: 5
    changeAt: [Mockava]
    isApproximate: true
places:
  - id: kaunas-castle
    name: Kaunas Castle
    nameKo: 카우나스성
    kind: castle
    lat: 54.89889
    lng: 23.885
    visitMinutes: 40
    description: {en: "A round brick tower between two rivers", ko: "두 강 사이의 둥근 벽돌 탑"}
  - id: devils-museum
    name: Devils' Museum
    nameKo: 악마 박물관
    kind: museum
    lat: 54.90083
    lng: 23.91056
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Some 3,000 devils from around the world", ko: "세계의 악마 3천여 점"}
  - id: kaunas-town-hall
    name: Kaunas Town Hall
    nameKo: 카우나스 시청
    kind: landmark
    lat: 54.89695
    lng: 23.88696
    visitMinutes: 20
    description: {en: "Known as the White Swan", ko: "백조라 불리는 하얀 청사"}
  - id: pazaislis-monastery
    name: Pažaislis Monastery
    nameKo: 파자이슬리스 수도원
    kind: church
    lat: 54.876
    lng: 24.022
    visitMinutes: 90
    description: {en: "Italian baroque by a reservoir", ko: "호숫가의 이탈리아풍 바로크"}
  - id: avilys
    name: Avilys
    nameKo: 아빌리스
    kind: restaurant
    lat: 54.8963
    lng: 23.8929
    visitMinutes: 75
    description: {en: "Honey beer brewed in the cellar", ko: "지하에서 빚는 꿀맥주"}
  - id: laisves-aleja
    name: Laisvės Alėja
    nameKo: 라이스베스 거리
    kind: shoppingStreet
    lat: 54.89722
    lng: 23.91361
    visitMinutes: 45
    description: {en: "A linden-lined mile of shops", ko: "보리수가 늘어선 긴 상점가"}
