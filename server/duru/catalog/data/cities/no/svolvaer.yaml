id: svolvaer
name: Svolvær
nameKo: 스볼베르
localName: Svolvær
aliases: [Svolvaer, 로포텐, Lofoten]
country: "NO"
area: northern
lat: 68.2342
lng: 14.5683
timezone: Europe/Oslo
rank: 250
nights: {min: 2, usual: 3, max: 4}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [nature, villages]
scene: fjord
palette: sunset
description:
  en: Lofoten's main port lies under jagged peaks and cod racks. Boats squeeze into the Trollfjord with the eagles.
  ko: 뾰족한 봉우리와 대구 덕장이 있는 로포텐의 중심이에요. 배로 트롤 피오르에 들어가요.
activities:
  - {en: Trollfjord cruise, ko: 트롤 피오르}
  - {en: Henningsvær, ko: 헤닝스베르}
  - {en: Northern lights, ko: 오로라}
nearby:
  - {name: Henningsvær, nameKo: 헤닝스베르, lat: 68.154, lng: 14.201, travelMinutes: 30}
  - {name: Kabelvåg, nameKo: 카벨보그, lat: 68.211, lng: 14.478, travelMinutes: 10}
connections:
  - id: svolvaer-tromso-ferry
    mode: ferry
    operatorId: hurtigruten
    calls: {svolvaer: 0, tromso: 960}
    fareEur: 150
    isOvernight: true
    isApproximate: true
