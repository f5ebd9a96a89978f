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
places:
  - id: volendam-harbour
    name: Volendam Harbour
    nameKo: 볼렌담 항구
    kind: district
    lat: 52.4933
    lng: 5.0756
    visitMinutes: 60
    description: {en: "Smoked eel and costume photo studios", ko: "훈제 장어와 전통 의상 사진관"}
  - id: marken
    name: Marken
    nameKo: 마르컨 마을
    kind: district
    lat: 52.4605
    lng: 5.1062
    visitMinutes: 90
    description: {en: "Green wooden houses on a former island", ko: "초록 목조 집이 모인 옛 섬마을"}
  - id: paard-van-marken
    name: Paard van Marken
    nameKo: 마르컨 등대
    kind: landmark
    lat: 52.45972
    lng: 5.13889
    visitMinutes: 60
    description: {en: "A white lighthouse at the end of the dyke", ko: "둑길 끝의 하얀 등대"}
  - id: de-speeltoren
    name: De Speeltoren
    nameKo: 모니켄담 종탑
    kind: landmark
    lat: 52.4594
    lng: 5.03573
    visitMinutes: 20
    description: {en: "An old carillon in neighbouring Monnickendam", ko: "이웃 마을의 오래된 카리용"}
