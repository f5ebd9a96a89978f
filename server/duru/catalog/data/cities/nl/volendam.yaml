id: volendam
name: Volendam
nameKo: 볼렌담
localName: Volendam
aliases: [폴렌담]
country: NL
area: western
lat: 52.4945
lng: 5.075
timezone: Europe/Amsterdam
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [villages, food]
scene: harbour
palette: noon
description:
  en: Fish stalls and wooden gables line the dyke. A short ferry crosses to the stilt houses of Marken.
  ko: 둑길을 따라 생선 가게와 목조 집이 늘어선 어촌이에요. 배를 타고 마르컨섬에 다녀와요.
activities:
  - {en: Harbour dyke, ko: 항구 둑길}
  - {en: Marken ferry, ko: 마르컨 페리}
nearby:
  - {name: Edam, nameKo: 에담, lat: 52.513, lng: 5.048, travelMinutes: 10}
  - {name: Marken, nameKo: 마르컨, lat: 52.458, lng: 5.103, travelMinutes: 30}
connections:
  - id: amsterdam-volendam-bus
    mode: bus
    operatorId: ebs
    calls: {amsterdam: 0, volendam: 30}
    fareEur: 6
    isApproximate: true
