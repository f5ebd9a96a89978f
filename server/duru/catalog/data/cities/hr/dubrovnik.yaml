id: dubrovnik
name: Dubrovnik
nameKo: 두브로브니크
localName: Dubrovnik
aliases: [두브로브닉]
country: HR
area: southern
lat: 42.6412
lng: 18.1094
timezone: Europe/Zagreb
rank: 27
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, beach, romance]
scene: harbour
palette: noon
description:
  en: Stone walls ring an orange-roofed town above the Adriatic. Walk the full circuit before the midday heat.
  ko: 아드리아해 위 주황 지붕 마을을 성벽이 감싸고 있어요. 성벽은 더워지기 전 아침에 걸어요.
activities:
  - {en: City walls, ko: 성벽 투어}
  - {en: Mount Srđ, ko: 스르지산 전망}
  - {en: Sea kayaking, ko: 바다 카약}
nearby:
  - {name: Cavtat, nameKo: 차브타트, lat: 42.5817, lng: 18.2175, travelMinutes: 35}
  - {name: Kotor, nameKo: 코토르, lat: 42.4247, lng: 18.7712, travelMinutes: 130}
  - {name: Mostar, nameKo: 모스타르, lat: 43.3373, lng: 17.815, travelMinutes: 195}
places:
  - id: city-walls
    name: City Walls
    nameKo: 두브로브니크 성벽
    kind: landmark
    lat: 42.64
    lng: 18.108
    visitMinutes: 120
    description: {en: "A 2 km circuit with no shade; go early", ko: "그늘 없는 2km, 아침에 걸으세요"}
  - id: mount-srd
    name: Mount Srđ
    nameKo: 스르지산
    kind: viewpoint
    lat: 42.65
    lng: 18.11
    visitMinutes: 90
    description: {en: "The cable car's view over the whole town", ko: "케이블카로 오르는 노을 전망대"}
  - id: stradun
    name: Stradun
    nameKo: 스트라둔 대로
    kind: district
    lat: 42.6414
    lng: 18.1081
    visitMinutes: 40
    description: {en: "The main street, polished by centuries of feet", ko: "반들반들 빛나는 돌바닥 중심 거리"}
  - id: fort-lovrijenac
    name: Fort Lovrijenac
    nameKo: 로브리예나츠 요새
    kind: castle
    lat: 42.64073
    lng: 18.10441
    visitMinutes: 45
    description: {en: "The best view of the walls from outside", ko: "성벽 전체가 보이는 바다 절벽 요새"}
  - id: rectors-palace
    name: Rector's Palace
    nameKo: 렉터 궁전
    kind: palace
    lat: 42.64028
    lng: 18.11083
    visitMinutes: 60
    description: {en: "The old republic's seat of government", ko: "라구사 공화국 총독의 관저"}
  - id: lokrum
    name: Lokrum
    nameKo: 로크룸섬
    kind: nature
    lat: 42.62722
    lng: 18.11944
    visitMinutes: 210
    description: {en: "Peacocks and rock pools, 15 minutes by boat", ko: "배로 15분, 공작이 사는 섬"}
  - id: franciscan-monastery
    name: Franciscan Monastery
    nameKo: 프란치스코 수도원
    kind: church
    lat: 42.6418
    lng: 18.1078
    visitMinutes: 40
    description: {en: "A cloister and a pharmacy open since 1317", ko: "1317년에 문을 연 약국과 회랑"}
  - id: banje-beach
    name: Banje Beach
    nameKo: 반예 해변
    kind: beach
    lat: 42.64139
    lng: 18.11583
    visitMinutes: 120
    description: {en: "Swim with the walls in view", ko: "성벽을 보며 수영하는 자갈 해변"}
  - id: dubrovnik-cathedral
    name: Dubrovnik Cathedral
    nameKo: 두브로브니크 대성당
    kind: church
    lat: 42.6399
    lng: 18.1104
    visitMinutes: 30
    description: {en: "A Titian altarpiece and gold reliquaries", ko: "티치아노의 제단화가 있는 성당"}
  - id: sponza-palace
    name: Sponza Palace
    nameKo: 스폰자 궁전
    kind: palace
    lat: 42.64111
    lng: 18.11056
    visitMinutes: 20
    description: {en: "The customs house that survived the quake", ko: "대지진을 견딘 옛 세관"}
  - id: onofrios-fountain
    name: Onofrio's Fountain
    nameKo: 오노프리오 분수
    kind: landmark
    lat: 42.64153
    lng: 18.10722
    visitMinutes: 10
    description: {en: "Fill your bottle at one of 16 spouts", ko: "지금도 물을 받아 마시는 분수"}
  - id: buza-bar
    name: Buža Bar
    nameKo: 부자 카페
    kind: bar
    lat: 42.63889
    lng: 18.10861
    visitMinutes: 60
    description: {en: "Drinks on the rocks outside the wall", ko: "성벽 밖 절벽에 붙은 바"}
  - id: barba
    name: Barba
    nameKo: 바르바
    kind: restaurant
    lat: 42.64145
    lng: 18.10998
    visitMinutes: 30
    description: {en: "Octopus burgers and fried squid to go", ko: "문어 버거와 오징어튀김"}
  - id: lady-pi-pi
    name: Lady Pi-Pi
    nameKo: 레이디 피피
    kind: restaurant
    lat: 42.64247
    lng: 18.10898
    visitMinutes: 75
    description: {en: "Charcoal grills under vines, up many steps", ko: "계단 끝 포도 덩굴 아래 숯불 구이"}
  - id: taj-mahal
    name: Taj Mahal
    nameKo: 타지마할
    kind: restaurant
    lat: 42.64051
    lng: 18.10872
    visitMinutes: 75
    description: {en: "Bosnian grills, despite the name", ko: "이름과 달리 보스니아 요리 전문점"}
  - id: dubravka-1836
    name: Dubravka 1836
    nameKo: 두브라브카 1836
    kind: restaurant
    lat: 42.64162
    lng: 18.10622
    visitMinutes: 75
    description: {en: "A terrace between two fortresses", ko: "두 요새 사이의 바다 테라스"}
  - id: gundulic-square-market
    name: Gundulić Square Market
    nameKo: 군둘리치 광장 시장
    kind: market
    lat: 42.6403
    lng: 18.10999
    visitMinutes: 30
    description: {en: "Lavender and candied orange peel, mornings", ko: "라벤더와 오렌지 절임을 파는 아침 장"}
