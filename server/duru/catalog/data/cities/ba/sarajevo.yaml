id: sarajevo
name: Sarajevo
nameKo: 사라예보
localName: Sarajevo
country: BA
area: eastern
lat: 43.8589
lng: 18.4291
timezone: Europe/Sarajevo
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, food]
scene: hill-town
palette: dusk
description:
  en: An Ottoman bazaar turns into a Habsburg boulevard in one step. The city tells its siege story frankly.
  ko: 한 걸음 사이로 오스만 시장이 합스부르크 거리로 바뀌어요. 전쟁의 기억도 담담히 들려줘요.
activities:
  - {en: Baščaršija, ko: 바슈차르시야}
  - {en: Tunnel of Hope, ko: 희망의 터널}
  - {en: Ćevapi, ko: 체바피}
nearby:
  - {name: Mostar, nameKo: 모스타르, lat: 43.3373, lng: 17.815, travelMinutes: 120}
  - {name: Konjic, nameKo: 코니츠, lat: 43.6513, lng: 17.9608, travelMinutes: 65}
connections:
  - id: sarajevo-mostar-train
    mode: train
    operatorId: zfbh
    service: Talgo
    calls: {sarajevo: 0, mostar: 118}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
  - id: sarajevo-mostar-bus
    mode: bus
    operatorId: centrotrans
    calls: {sarajevo: 0, mostar: 150}
    fareEur: 14
    isApproximate: true
  - id: zagreb-sarajevo-bus
    mode: bus
    operatorId: centrotrans
    calls: {zagreb: 0, sarajevo: 450}
    fareEur: 35
    isApproximate: true
  - id: istanbul-sarajevo-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, sarajevo: 120}
    fareEur: 140
    isApproximate: true
  - id: vienna-sarajevo-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, sarajevo: 70}
    fareEur: 140
    isApproximate: true
  - id: zagreb-sarajevo-flight
    mode: flight
    operatorId: croatia-airlines
    calls: {zagreb: 0, sarajevo: 50}
    fareEur: 110
    isApproximate: true
places:
  - id: bascarsija
    name: Baščaršija
    nameKo: 바슈차르시야
    kind: district
    lat: 43.85972
    lng: 18.43112
    visitMinutes: 90
    description: {en: "Pigeons, coppersmiths and the Sebilj fountain", ko: "세빌리 샘이 있는 오스만 시장"}
  - id: gazi-husrev-beg-mosque
    name: Gazi Husrev-beg Mosque
    nameKo: 가지 후스레브 베그 모스크
    kind: church
    lat: 43.85917
    lng: 18.42903
    visitMinutes: 30
    description: {en: "The city's great mosque, from 1531", ko: "1531년에 세운 대표 사원"}
  - id: latin-bridge
    name: Latin Bridge
    nameKo: 라틴 다리
    kind: landmark
    lat: 43.85765
    lng: 18.42901
    visitMinutes: 20
    description: {en: "The 1914 assassination happened here", ko: "1차 대전의 총성이 울린 곳"}
  - id: tunnel-of-hope
    name: Tunnel of Hope
    nameKo: 희망의 터널
    kind: museum
    lat: 43.81972
    lng: 18.33722
    visitMinutes: 90
    description: {en: "The besieged city's only lifeline", ko: "포위된 도시의 유일한 통로"}
  - id: city-hall
    name: City Hall
    nameKo: 비예치니차
    kind: landmark
    lat: 43.85912
    lng: 18.43323
    visitMinutes: 40
    description: {en: "The burned library, restored in stripes", ko: "불탔다 되살아난 줄무늬 청사"}
  - id: war-childhood-museum
    name: War Childhood Museum
    nameKo: 전쟁 속 어린 시절 박물관
    kind: museum
    lat: 43.86199
    lng: 18.42852
    visitMinutes: 60
    description: {en: "Toys and diaries from the siege", ko: "아이들의 물건으로 듣는 전쟁"}
  - id: yellow-bastion
    name: Yellow Bastion
    nameKo: 노란 요새
    kind: viewpoint
    lat: 43.86146
    lng: 18.4377
    visitMinutes: 45
    description: {en: "Sunset over a valley of minarets", ko: "첨탑 가득한 골짜기의 노을"}
  - id: zeljo
    name: Željo
    nameKo: 젤요
    kind: restaurant
    lat: 43.85876
    lng: 18.42966
    visitMinutes: 30
    description: {en: "Ćevapi in warm somun bread", ko: "따뜻한 빵에 넣은 체바피"}
  - id: buregdzinica-bosna
    name: Buregdžinica Bosna
    nameKo: 부레그지니차 보스나
    kind: bakery
    lat: 43.85902
    lng: 18.43164
    visitMinutes: 20
    description: {en: "Coiled pies, sold by weight", ko: "무게로 파는 부레크 파이"}
  - id: gazi-husrev-beg-bezistan
    name: Gazi Husrev-beg Bezistan
    nameKo: 베지스탄
    kind: market
    lat: 43.85863
    lng: 18.42792
    visitMinutes: 30
    description: {en: "A stone-vaulted covered bazaar", ko: "돌 지붕 아래의 옛 상가"}
