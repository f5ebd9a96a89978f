id: nantes
name: Nantes
nameKo: 낭트
localName: Nantes
country: FR
area: western
lat: 47.215
lng: -1.554
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family, friends]
tastes: [art, history]
scene: river-city
palette: spring
description:
  en: A mechanical elephant roams the old shipyards of Jules Verne's city. A green line leads to the art.
  ko: 쥘 베른의 고향에서는 거대한 기계 코끼리가 걸어 다녀요. 바닥의 초록 선을 따라 여행해요.
activities:
  - {en: Great Elephant, ko: 기계 코끼리}
  - {en: Ducal castle, ko: 브르타뉴 공작성}
  - {en: Passage Pommeraye, ko: 파사주 포므레}
nearby:
  - {name: Clisson, nameKo: 클리송, lat: 47.0871, lng: -1.283, travelMinutes: 25}
  - {name: Angers, nameKo: 앙제, lat: 47.471, lng: -0.554, travelMinutes: 40}
passInfo:
  mainStation: Nantes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: les-machines-de-lile
    name: Les Machines de l'Île
    nameKo: 기계 섬
    kind: amusement
    lat: 47.2062
    lng: -1.5645
    visitMinutes: 120
    description: {en: "Ride a 12 m mechanical elephant", ko: "12m 기계 코끼리를 타요"}
  - id: castle-of-the-dukes
    name: Castle of the Dukes
    nameKo: 브르타뉴 공작성
    localName: Château des ducs de Bretagne
    kind: castle
    lat: 47.21614
    lng: -1.54914
    visitMinutes: 90
    description: {en: "Free ramparts around a history museum", ko: "성벽 산책이 무료인 공작의 성"}
  - id: nantes-museum-of-arts
    name: Nantes Museum of Arts
    nameKo: 낭트 미술관
    kind: gallery
    lat: 47.21944
    lng: -1.54722
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "La Tour to Kandinsky in white halls", ko: "라투르부터 칸딘스키까지"}
  - id: jardin-des-plantes
    name: Jardin des Plantes
    nameKo: 낭트 식물원
    kind: park
    lat: 47.21944
    lng: -1.54278
    visitMinutes: 60
    description: {en: "Camellias and giant topiary by the station", ko: "역 앞의 동백 정원"}
  - id: jules-verne-museum
    name: Jules Verne Museum
    nameKo: 쥘 베른 박물관
    kind: museum
    lat: 47.20162
    lng: -1.57735
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Manuscripts and models above the Loire", ko: "강 언덕의 원고와 모형"}
  - id: nantes-cathedral
    name: Nantes Cathedral
    nameKo: 낭트 대성당
    kind: church
    lat: 47.21843
    lng: -1.55017
    visitMinutes: 30
    description: {en: "White vaults taller than Notre-Dame's", ko: "노트르담보다 높은 하얀 천장"}
  - id: trentemoult
    name: Trentemoult
    nameKo: 트랑트무
    kind: district
    lat: 47.19407
    lng: -1.58266
    visitMinutes: 60
    description: {en: "A painted fishing village, by river shuttle", ko: "수상 버스로 가는 색색의 마을"}
  - id: la-cigale
    name: La Cigale
    nameKo: 라 시갈
    kind: restaurant
    lat: 47.21278
    lng: -1.56211
    visitMinutes: 75
    description: {en: "A brasserie tiled in Art Nouveau since 1895", ko: "1895년의 아르누보 브라스리"}
  - id: passage-pommeraye
    name: Passage Pommeraye
    nameKo: 파사주 포므레
    kind: shoppingStreet
    lat: 47.21348
    lng: -1.55958
    visitMinutes: 30
    description: {en: "A three-level arcade of statues and stairs", ko: "조각과 계단의 3층 아케이드"}
  - id: talensac-market
    name: Talensac Market
    nameKo: 탈랑사크 시장
    kind: market
    lat: 47.22148
    lng: -1.55786
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Atlantic seafood and Muscadet", ko: "대서양 해산물과 뮈스카데"}
