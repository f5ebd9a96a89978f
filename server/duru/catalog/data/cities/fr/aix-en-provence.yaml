id: aix-en-provence
name: Aix-en-Provence
nameKo: 엑상프로방스
localName: Aix-en-Provence
aliases: [엑스, 액상프로방스, Aix]
country: FR
area: western
lat: 43.5283
lng: 5.4474
timezone: Europe/Paris
rank: 89
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, friends]
tastes: [art, food, shopping]
scene: old-town
palette: golden
description:
  en: Fountains murmur under plane trees in Cézanne's home town. Mornings are for the markets.
  ko: 플라타너스 그늘과 분수가 많은 세잔의 고향이에요. 아침마다 광장에 장이 서요.
activities:
  - {en: Cours Mirabeau, ko: 미라보 거리}
  - {en: Cézanne's studio, ko: 세잔의 아틀리에}
  - {en: Morning markets, ko: 아침 시장}
nearby:
  - {name: Valensole, nameKo: 발랑솔, lat: 43.8375, lng: 5.9833, travelMinutes: 70}
  - {name: Lourmarin, nameKo: 루르마랭, lat: 43.7636, lng: 5.3625, travelMinutes: 45}
  - {name: Marseille, nameKo: 마르세유, lat: 43.2965, lng: 5.374, travelMinutes: 40}
passInfo:
  mainStation: Aix-en-Provence TGV
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: cours-mirabeau
    name: Cours Mirabeau
    nameKo: 미라보 거리
    kind: district
    lat: 43.5266
    lng: 5.4495
    visitMinutes: 40
    description: {en: "Mansions, cafés and a mossy fountain", ko: "저택과 카페, 이끼 분수의 거리"}
  - id: cezannes-studio
    name: Cézanne's Studio
    nameKo: 세잔의 아틀리에
    kind: museum
    lat: 43.53889
    lng: 5.44611
    visitMinutes: 60
    bookAhead: true
    description: {en: "His still-life props, left as they were", ko: "정물화 소품이 그대로인 작업실"}
  - id: fontaine-de-la-rotonde
    name: Fontaine de la Rotonde
    nameKo: 로통드 분수
    kind: landmark
    lat: 43.5264
    lng: 5.44556
    visitMinutes: 10
    description: {en: "Three statues at the entrance to town", ko: "도시 입구의 커다란 분수"}
  - id: musee-granet
    name: Musée Granet
    nameKo: 그라네 미술관
    kind: gallery
    lat: 43.52556
    lng: 5.4525
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Cézanne, Picasso and Giacometti", ko: "세잔과 피카소, 자코메티"}
  - id: aix-cathedral
    name: Aix Cathedral
    nameKo: 생소뵈르 대성당
    kind: church
    lat: 43.53194
    lng: 5.44722
    visitMinutes: 30
    description: {en: "A baptistery ringed by Roman columns", ko: "로마 기둥이 둘러싼 세례당"}
  - id: hotel-de-caumont
    name: Hôtel de Caumont
    nameKo: 코몽 아트 센터
    kind: gallery
    lat: 43.5257
    lng: 5.44882
    visitMinutes: 90
    description: {en: "Exhibitions and tea in an 18th-century mansion", ko: "전시와 정원 티타임의 저택"}
  - id: place-dalbertas
    name: Place d'Albertas
    nameKo: 알베르타 광장
    kind: square
    lat: 43.5278
    lng: 5.44877
    visitMinutes: 15
    description: {en: "A small Rococo stage set with a fountain", ko: "분수가 있는 작은 로코코 광장"}
  - id: town-hall-square
    name: Town Hall Square
    nameKo: 시청 광장
    kind: square
    lat: 43.5298
    lng: 5.4475
    visitMinutes: 20
    description: {en: "A flower market under the clock tower", ko: "시계탑 아래 꽃 시장"}
  - id: pavillon-vendome
    name: Pavillon Vendôme
    nameKo: 방돔 별장
    kind: park
    lat: 43.53111
    lng: 5.44222
    visitMinutes: 30
    description: {en: "A duke's love nest in a formal garden", ko: "공작이 연인을 위해 지은 별장"}
  - id: les-galinas
    name: Les Galinas
    kind: restaurant
    lat: 43.53061
    lng: 5.44989
    visitMinutes: 75
    description: {en: "Provençal home cooking, well priced", ko: "알찬 프로방스 가정식"}
  - id: crepes-a-gogo
    name: Crêpes à Gogo
    kind: cafe
    lat: 43.526
    lng: 5.44607
    visitMinutes: 30
    description: {en: "Folded crêpes to eat on the move", ko: "들고 다니며 먹는 크레프"}
  - id: place-richelme-market
    name: Place Richelme Market
    nameKo: 리셸므 광장 시장
    kind: market
    lat: 43.52959
    lng: 5.448
    visitMinutes: 45
    description: {en: "Farm produce every morning", ko: "매일 아침 서는 농산물 시장"}
