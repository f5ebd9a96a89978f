id: mykonos
name: Mykonos
nameKo: 미코노스
localName: Μύκονος
country: GR
area: southern
lat: 37.446
lng: 25.3283
timezone: Europe/Athens
rank: 117
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife, romance]
scene: white-village
palette: noon
description:
  en: Windmills stand over a maze of whitewashed lanes. Beach clubs carry the afternoon into the night.
  ko: 풍차 언덕 아래 새하얀 골목이 미로처럼 얽혀 있어요. 해변의 파티는 밤까지 이어져요.
activities:
  - {en: Windmills, ko: 풍차 언덕}
  - {en: Little Venice, ko: 리틀 베니스}
  - {en: Beach clubs, ko: 비치 클럽}
nearby:
  - {name: Delos, nameKo: 델로스섬, lat: 37.3895, lng: 25.269, travelMinutes: 35}
places:
  - id: kato-mili-windmills
    name: Kato Mili Windmills
    nameKo: 카토 밀리 풍차
    kind: landmark
    lat: 37.4445
    lng: 25.3256
    visitMinutes: 30
    description: {en: "A thatched row above the sea", ko: "바다를 향해 늘어선 풍차"}
  - id: little-venice
    name: Little Venice
    nameKo: 리틀 베니스
    kind: district
    lat: 37.44586
    lng: 25.32643
    visitMinutes: 60
    description: {en: "Sunset drinks as waves hit the walls", ko: "파도 옆 테라스에서 보는 노을"}
  - id: paraportiani
    name: Paraportiani
    nameKo: 파라포르티아니 교회
    kind: church
    lat: 37.4471
    lng: 25.3257
    visitMinutes: 15
    description: {en: "Five chapels melted into one white form", ko: "다섯 예배당이 합쳐진 하얀 교회"}
  - id: delos
    name: Delos
    nameKo: 델로스섬
    kind: ruins
    lat: 37.399
    lng: 25.2663
    visitMinutes: 240
    isExcursion: true
    description: {en: "Apollo's island, one great ruin", ko: "섬 전체가 유적인 아폴론의 고향"}
  - id: old-port
    name: Old Port
    nameKo: 올드 포트
    kind: district
    lat: 37.44751
    lng: 25.32716
    visitMinutes: 45
    description: {en: "Fishing boats by a blue-domed chapel", ko: "파란 돔 예배당 옆 옛 항구"}
  - id: paradise-beach
    name: Paradise Beach
    nameKo: 파라다이스 해변
    kind: beach
    lat: 37.41
    lng: 25.3565
    visitMinutes: 180
    description: {en: "Parties start in the late afternoon", ko: "늦은 오후부터 파티가 열리는 해변"}
  - id: agios-stefanos-beach
    name: Agios Stefanos Beach
    nameKo: 아기오스 스테파노스 해변
    kind: beach
    lat: 37.46889
    lng: 25.31944
    visitMinutes: 120
    description: {en: "Calm sand close to the new port", ko: "신항구 옆 잔잔한 해변"}
  - id: panagia-tourliani
    name: Panagia Tourliani
    nameKo: 파나기아 투를리아니 수도원
    kind: church
    lat: 37.4475
    lng: 25.39194
    visitMinutes: 40
    description: {en: "Carved altar screen in Ano Mera village", ko: "아노 메라 마을의 하얀 수도원"}
  - id: archaeological-museum
    name: Archaeological Museum
    nameKo: 미코노스 고고학 박물관
    kind: museum
    lat: 37.45
    lng: 25.32972
    visitMinutes: 40
    closedOn: [tue]
    description: {en: "An early image of the Trojan Horse", ko: "트로이 목마가 새겨진 항아리"}
  - id: kastro-s
    name: Kastro's
    nameKo: 카스트로스
    kind: restaurant
    lat: 37.447
    lng: 25.32567
    visitMinutes: 75
    bookAhead: true
    description: {en: "Tables in an alley open to the sea", ko: "바다로 열린 골목의 식당"}
  - id: avra-garden
    name: Avra Garden
    kind: restaurant
    lat: 37.44581
    lng: 25.3283
    visitMinutes: 75
    description: {en: "Greek dishes under bougainvillea", ko: "꽃그늘 정원의 그리스 요리"}
  - id: matogianni-street
    name: Matogianni Street
    nameKo: 마토야니 거리
    kind: shoppingStreet
    lat: 37.4452
    lng: 25.3288
    visitMinutes: 45
    description: {en: "Boutiques and sandal makers in a white lane", ko: "하얀 골목의 부티크와 샌들 가게"}
