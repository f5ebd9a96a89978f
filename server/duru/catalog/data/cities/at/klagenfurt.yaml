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
