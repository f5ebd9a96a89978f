id: lillehammer
name: Lillehammer
nameKo: 릴레함메르
localName: Lillehammer
aliases: [릴리함메르]
country: "NO"
area: northern
lat: 61.115
lng: 10.466
timezone: Europe/Oslo
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 3, 6, 7, 8]
suits: [family, friends]
tastes: [nature, history]
scene: alpine-village
palette: golden
description:
  en: The 1994 Olympic ski jump still looks down on the lake. Two hundred old timber buildings fill a hillside museum.
  ko: 1994년 동계 올림픽의 스키 점프대가 호수를 내려다봐요. 옛 목조 가옥 민속촌도 볼만해요.
activities:
  - {en: Maihaugen, ko: 마이하우겐}
  - {en: Ski jump, ko: 스키 점프대}
  - {en: Storgata, ko: 스토르가타}
nearby:
  - {name: Hafjell, nameKo: 하피엘, lat: 61.244, lng: 10.445, travelMinutes: 20}
connections:
  - id: oslo-trondheim-dovre-line
    mode: train
    operatorId: sj-nord
    service: Dovre Line
    calls: {oslo: 0, lillehammer: 130, trondheim: 405}
    fareEur: 80
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
