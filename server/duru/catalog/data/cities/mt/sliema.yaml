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
