id: husavik
name: Húsavík
nameKo: 후사비크
localName: Húsavík
aliases: [Husavik, 후사빅]
country: IS
area: northern
lat: 66.0449
lng: -17.3389
timezone: Atlantic/Reykjavik
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [nature]
scene: harbour
palette: sunrise
description:
  en: Oak boats sail out to meet humpbacks in the bay. Warm up afterwards in a clifftop sea bath.
  ko: 나무배를 타고 혹등고래를 만나러 가는 항구예요. 돌아오면 절벽 위 해수 온천에서 몸을 녹여요.
activities:
  - {en: Whale watching, ko: 고래 관찰}
  - {en: GeoSea baths, ko: 지오시 온천}
nearby:
  - {name: Ásbyrgi, nameKo: 아스비르기, lat: 66.0144, lng: -16.5033, travelMinutes: 50}
connections:
  - id: akureyri-husavik-bus
    mode: bus
    operatorId: straeto
    calls: {akureyri: 0, husavik: 75}
    fareEur: 22
    isApproximate: true
