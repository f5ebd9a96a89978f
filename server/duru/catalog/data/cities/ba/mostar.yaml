id: mostar
name: Mostar
nameKo: 모스타르
localName: Mostar
country: BA
area: eastern
lat: 43.3373
lng: 17.815
timezone: Europe/Sarajevo
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, villages]
scene: river-city
palette: golden
description:
  en: Divers leap from the rebuilt Old Bridge into a green river. Coppersmiths work in the lanes on either side.
  ko: 다시 세운 옛 다리에서 초록빛 강으로 다이버가 뛰어내려요. 골목엔 구리 공방이 이어져요.
activities:
  - {en: Old Bridge, ko: 스타리 모스트}
  - {en: Old bazaar, ko: 옛 시장}
  - {en: Blagaj, ko: 블라가이}
nearby:
  - {name: Blagaj, nameKo: 블라가이, lat: 43.2589, lng: 17.8881, travelMinutes: 25}
  - {name: Medjugorje, nameKo: 메주고리예, lat: 43.1903, lng: 17.6781, travelMinutes: 45}
connections:
  - id: dubrovnik-mostar-bus
    mode: bus
    operatorId: flixbus
    calls: {dubrovnik: 0, mostar: 200}
    fareEur: 22
    isApproximate: true
  - id: split-mostar-bus
    mode: bus
    operatorId: globtour
    calls: {split: 0, mostar: 240}
    fareEur: 24
    isApproximate: true
  - id: mostar-kotor-bus
    mode: bus
    operatorId: globtour
    calls: {mostar: 0, kotor: 330}
    fareEur: 32
    isApproximate: true
places:
  - id: stari-most
    name: Stari Most
    nameKo: 스타리 모스트
    kind: landmark
    lat: 43.33728
    lng: 17.81503
    visitMinutes: 45
    description: {en: "Rebuilt in 2004; the stones are slippery", ko: "2004년에 다시 세운 아치 다리"}
  - id: koski-mehmed-pasha-mosque
    name: Koski Mehmed Pasha Mosque
    nameKo: 코스키 메흐메드 파샤 모스크
    kind: viewpoint
    lat: 43.33867
    lng: 17.81475
    visitMinutes: 30
    description: {en: "The bridge view from its minaret", ko: "첨탑에서 다리가 가장 잘 보여요"}
  - id: crooked-bridge
    name: Crooked Bridge
    nameKo: 크리바 추프리야
    kind: landmark
    lat: 43.33683
    lng: 17.81312
    visitMinutes: 10
    description: {en: "A miniature of the Old Bridge", ko: "옛 다리를 닮은 작은 다리"}
  - id: blagaj-tekke
    name: Blagaj Tekke
    nameKo: 블라가이 수도원
    kind: church
    lat: 43.25699
    lng: 17.90302
    visitMinutes: 120
    description: {en: "A dervish house at a cliff spring", ko: "절벽 샘 옆의 수피 수도원"}
  - id: kravica-waterfall
    name: Kravica Waterfall
    nameKo: 크라비차 폭포
    kind: nature
    lat: 43.15583
    lng: 17.60833
    visitMinutes: 240
    isExcursion: true
    description: {en: "A wide arc of falls to swim under", ko: "수영할 수 있는 넓은 폭포"}
  - id: tima-irma
    name: Tima-Irma
    nameKo: 티마 이르마
    kind: restaurant
    lat: 43.33714
    lng: 17.81399
    visitMinutes: 75
    description: {en: "Enormous mixed grills", ko: "푸짐한 모둠 그릴"}
  - id: kujundziluk
    name: Kujundžiluk
    nameKo: 쿠윤질루크 시장
    kind: market
    lat: 43.338
    lng: 17.8153
    visitMinutes: 45
    description: {en: "Copper and lamps on the cobbles", ko: "구리 공예품을 파는 자갈길"}
