id: kaunas
name: Kaunas
nameKo: 카우나스
localName: Kaunas
country: LT
area: eastern
lat: 54.8969
lng: 23.8925
timezone: Europe/Vilnius
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [art, history]
scene: river-city
palette: noon
description:
  en: The interwar capital is a showcase of modernist buildings. It also has a museum given over to devils.
  ko: 두 대전 사이의 임시 수도로 모더니즘 건축이 가득해요. 악마만 모은 박물관도 있어요.
activities:
  - {en: Old Town, ko: 구시가}
  - {en: Devils' Museum, ko: 악마 박물관}
  - {en: Modernist walk, ko: 모더니즘 건축}
nearby:
  - {name: Rumšiškės, nameKo: 룸시슈케스 민속촌, lat: 54.8664, lng: 24.2011, travelMinutes: 30}
connections:
  - id: riga-kaunas-bus
    mode: bus
    operatorId: flixbus
    calls: {riga: 0, kaunas: 230}
    fareEur: 18
    isApproximate: true
  - id: vilnius-kaunas-train
    mode: train
    operatorId: ltg-link
    calls: {vilnius: 0, kaunas: 70}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
  - id: vilnius-warsaw-train
    mode: train
    operatorId: ltg-link
    calls: {vilnius: 0, kaunas: 65, warsaw: 455}
    fareEur: 25
    isPassCovered: true
    reservationEur: 5
    changeAt: [Mockava]
    isApproximate: true
