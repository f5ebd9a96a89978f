id: sliema
name: Sliema
nameKo: 슬리에마
localName: Tas-Sliema
aliases: [St Julian's, 세인트 줄리안]
country: MT
area: southern
lat: 35.912
lng: 14.503
timezone: Europe/Malta
rank: 350
nights: {min: 0, usual: 3, max: 5}
bestMonths: [5, 6, 9, 10]
suits: [solo, friends]
tastes: [beach, shopping, nightlife]
scene: harbour
palette: night
description:
  en: A long promenade with rock pools faces Valletta's skyline. The bars of St Julian's start where it ends.
  ko: 바다 건너 발레타가 한눈에 보이는 숙소 밀집 지역이에요. 산책로가 세인트 줄리안까지 이어져요.
activities:
  - {en: Valletta view, ko: 발레타 전망}
  - {en: Rock pools, ko: 바위 수영장}
  - {en: St Julian's, ko: 세인트 줄리안}
nearby:
  - {name: Valletta, nameKo: 발레타, lat: 35.8989, lng: 14.513, travelMinutes: 15}
connections:
  - id: valletta-sliema-ferry
    mode: ferry
    operatorId: valletta-ferry
    calls: {valletta: 0, sliema: 10}
    fareEur: 3
    isApproximate: true
places:
  - id: tigne-point
    name: Tigné Point
    nameKo: 티녜 포인트
    kind: viewpoint
    lat: 35.90647
    lng: 14.51323
    visitMinutes: 40
    description: {en: "The postcard view of Valletta's dome", ko: "발레타의 돔이 정면으로 보여요"}
  - id: spinola-bay
    name: Spinola Bay
    nameKo: 스피놀라 만
    kind: district
    lat: 35.92069
    lng: 14.49092
    visitMinutes: 60
    description: {en: "Fishing boats and restaurants in St Julian's", ko: "세인트 줄리안의 식당가 포구"}
  - id: balluta-church
    name: Balluta Church
    nameKo: 발루타 성당
    kind: church
    lat: 35.91464
    lng: 14.495
    visitMinutes: 20
    description: {en: "Neo-Gothic spires over a small beach", ko: "작은 해변 앞 고딕 첨탑"}
  - id: st-julian-s-tower
    name: St Julian's Tower
    nameKo: 세인트 줄리안 탑
    kind: landmark
    lat: 35.9178
    lng: 14.4992
    visitMinutes: 15
    description: {en: "A Knights' lookout on the promenade", ko: "산책로에 남은 기사단의 망루"}
  - id: the-point
    name: The Point
    nameKo: 더 포인트
    kind: departmentStore
    lat: 35.90766
    lng: 14.5106
    visitMinutes: 60
    description: {en: "Malta's largest mall, at Tigné", ko: "몰타에서 가장 큰 쇼핑몰"}
  - id: il-merill
    name: Il-Merill
    nameKo: 일 메릴
    kind: restaurant
    lat: 35.90951
    lng: 14.50386
    visitMinutes: 75
    description: {en: "Rabbit and other Maltese home cooking", ko: "토끼 요리 같은 몰타 가정식"}
