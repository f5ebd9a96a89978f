id: izmir
name: Izmir
nameKo: 이즈미르
localName: İzmir
aliases: [서머나, Smyrna]
country: TR
area: southern
lat: 38.4189
lng: 27.1287
timezone: Europe/Istanbul
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, shopping]
scene: harbour
palette: sunset
description:
  en: The whole city sits on the seafront grass at sunset. Behind it, a huge bazaar runs up to a Roman agora.
  ko: 해 질 녘이면 모두가 에게해 앞 잔디밭에 모여요. 뒤편 시장 골목은 로마 유적까지 이어져요.
activities:
  - {en: Kordon, ko: 코르돈 산책}
  - {en: Kemeraltı Bazaar, ko: 케메랄트 시장}
  - {en: Clock tower, ko: 시계탑}
nearby:
  - {name: Selçuk, nameKo: 셀추크, lat: 37.9508, lng: 27.3689, travelMinutes: 85}
  - {name: Alaçatı, nameKo: 알라차트, lat: 38.2825, lng: 26.3746, travelMinutes: 70}
  - {name: Bergama, nameKo: 베르가마, lat: 39.1207, lng: 27.1805, travelMinutes: 120}
connections:
  - id: izmir-pamukkale-train
    mode: train
    operatorId: tcdd
    calls: {izmir: 0, selcuk: 85, pamukkale: 310}
    fareEur: 8
    isPassCovered: true
    changeAt: [Denizli]
    isApproximate: true
  - id: izmir-fethiye-bus
    mode: bus
    operatorId: pamukkale-turizm
    calls: {izmir: 0, fethiye: 330}
    fareEur: 18
    isApproximate: true
  - id: istanbul-izmir-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, izmir: 70}
    fareEur: 85
    isApproximate: true
