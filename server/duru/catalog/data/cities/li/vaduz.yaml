id: vaduz
name: Vaduz
nameKo: 파두츠
localName: Vaduz
aliases: [리히텐슈타인, Liechtenstein, 바두츠]
country: LI
area: alps
lat: 47.1394
lng: 9.5222
timezone: Europe/Vaduz
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, art, villages]
scene: castle
palette: noon
description:
  en: The prince still lives in the castle above this tiny capital. The tourist office will stamp your passport.
  ko: 언덕 위 성에 지금도 대공이 사는 작은 수도예요. 안내소에서 기념 입국 도장을 찍어 줘요.
activities:
  - {en: Castle walk, ko: 파두츠성 산책}
  - {en: Souvenir stamp, ko: 기념 도장}
nearby:
  - {name: Malbun, nameKo: 말분, lat: 47.1025, lng: 9.6075, travelMinutes: 30}
  - {name: Feldkirch, nameKo: 펠트키르히, lat: 47.2331, lng: 9.6, travelMinutes: 40}
connections:
  - id: zurich-vaduz-bus
    mode: bus
    operatorId: liemobil
    calls: {zurich: 0, vaduz: 92}
    fareEur: 41
    changeAt: [Sargans]
    isApproximate: true
  - id: innsbruck-vaduz-bus
    mode: bus
    operatorId: liemobil
    calls: {innsbruck: 0, vaduz: 170}
    fareEur: 45
    changeAt: [Feldkirch]
    isApproximate: true
places:
  - id: vaduz-castle
    name: Vaduz Castle
    nameKo: 파두츠성
    kind: viewpoint
    lat: 47.13944
    lng: 9.52444
    visitMinutes: 60
    description: {en: "Private, but the walk up has Rhine views", ko: "안은 비공개, 오르는 길 전망이 좋아요"}
  - id: kunstmuseum-liechtenstein
    name: Kunstmuseum Liechtenstein
    nameKo: 리히텐슈타인 미술관
    kind: gallery
    lat: 47.13944
    lng: 9.5225
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Modern art in a polished black box", ko: "검은 상자 속 현대 미술"}
  - id: liechtenstein-national-museum
    name: Liechtenstein National Museum
    nameKo: 국립 박물관
    kind: museum
    lat: 47.13825
    lng: 9.52268
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "How a principality survived", ko: "작은 공국이 이어 온 역사"}
  - id: postal-museum
    name: Postal Museum
    nameKo: 우표 박물관
    kind: museum
    lat: 47.13889
    lng: 9.52278
    visitMinutes: 20
    description: {en: "The country's prized stamps, free", ko: "이름난 우표를 무료로 봐요"}
  - id: vaduz-cathedral
    name: Vaduz Cathedral
    nameKo: 파두츠 대성당
    kind: church
    lat: 47.1362
    lng: 9.5227
    visitMinutes: 15
    description: {en: "The princely family's parish church", ko: "대공 가문이 다니는 성당"}
  - id: stadtle
    name: Städtle
    nameKo: 슈테틀레
    kind: shoppingStreet
    lat: 47.1392
    lng: 9.5222
    visitMinutes: 30
    description: {en: "Stamps and watches on the car-free street", ko: "우표와 시계를 파는 보행자 거리"}
  - id: berggasthaus-masescha
    name: Berggasthaus Masescha
    nameKo: 마세샤 산장 식당
    kind: restaurant
    lat: 47.13197
    lng: 9.54373
    visitMinutes: 90
    description: {en: "A mountain inn above the Rhine valley", ko: "라인 계곡이 내려다보이는 산장"}
