id: klagenfurt
name: Klagenfurt
nameKo: 클라겐푸르트
localName: Klagenfurt am Wörthersee
aliases: [뵈르터 호수, Wörthersee]
country: AT
area: alps
lat: 46.6243
lng: 14.3076
timezone: Europe/Vienna
rank: 500
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [nature, beach]
scene: alpine-lake
palette: spring
description:
  en: A stone dragon guards this town of arcaded courtyards. The warm, turquoise Wörthersee is a short ride away.
  ko: 돌로 만든 용이 광장을 지키는 남부 도시예요. 따뜻한 청록빛 뵈르터 호수가 바로 옆이에요.
activities:
  - {en: Wörthersee, ko: 뵈르터 호수}
  - {en: Pyramidenkogel, ko: 피라미덴코겔 전망대}
nearby:
  - {name: Velden, nameKo: 펠덴, lat: 46.613, lng: 14.042, travelMinutes: 15}
  - {name: Hochosterwitz Castle, nameKo: 호흐오스터비츠성, lat: 46.7559, lng: 14.4524, travelMinutes: 50}
connections:
  - id: vienna-klagenfurt-train
    mode: train
    operatorId: oebb
    service: Railjet
    calls: {vienna: 0, graz: 155, klagenfurt: 200}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
  - id: klagenfurt-venice-train
    mode: train
    operatorId: oebb
    service: Railjet
    calls: {klagenfurt: 0, venice: 225}
    fareEur: 40
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: lindwurm-fountain
    name: Lindwurm Fountain
    nameKo: 린트부름 분수
    localName: Lindwurmbrunnen
    kind: landmark
    lat: 46.62389
    lng: 14.30778
    visitMinutes: 15
    description: {en: "The dragon of the founding legend", ko: "도시 전설 속 용의 석상"}
  - id: worthersee
    name: Wörthersee
    nameKo: 뵈르터 호수
    kind: beach
    lat: 46.625
    lng: 14.15
    visitMinutes: 180
    isExcursion: true
    description: {en: "Lidos and boats on turquoise water", ko: "청록빛 호수의 수영장과 유람선"}
  - id: minimundus
    name: Minimundus
    nameKo: 미니문두스
    kind: amusement
    lat: 46.6197
    lng: 14.2647
    visitMinutes: 120
    description: {en: "World landmarks at 1:25", ko: "25분의 1로 줄인 세계 명소"}
  - id: pyramidenkogel
    name: Pyramidenkogel
    nameKo: 피라미덴코겔
    kind: viewpoint
    lat: 46.60889
    lng: 14.14528
    visitMinutes: 120
    description: {en: "A 100 m timber tower with a slide", ko: "미끄럼틀이 있는 100m 목조 탑"}
  - id: klagenfurt-cathedral
    name: Klagenfurt Cathedral
    nameKo: 클라겐푸르트 대성당
    kind: church
    lat: 46.6221
    lng: 14.3097
    visitMinutes: 20
    description: {en: "Built by Protestants, gilded by Jesuits", ko: "금빛 장식이 가득한 성당"}
  - id: benediktinermarkt
    name: Benediktinermarkt
    nameKo: 베네딕티너 시장
    kind: market
    lat: 46.6228
    lng: 14.3053
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Carinthian cheese dumplings and farm stalls", ko: "치즈 만두와 농산물을 파는 시장"}
