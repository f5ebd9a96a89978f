id: nice
name: Nice
nameKo: 니스
localName: Nice
country: FR
area: western
lat: 43.6975
lng: 7.2708
timezone: Europe/Paris
rank: 24
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family, friends]
tastes: [beach, art, food, romance]
scene: beach
palette: noon
description:
  en: A pebble bay of improbable blue, backed by an ochre old town. The Riviera is a short train away.
  ko: 새파란 자갈 해변 뒤로 노란 구시가가 이어져요. 남프랑스 해안 마을을 다니기 좋은 거점이에요.
activities:
  - {en: Seafront promenade, ko: 영국인 산책로}
  - {en: Castle Hill, ko: 캐슬 힐}
  - {en: Saleya market, ko: 살레야 시장}
nearby:
  - {name: Èze, nameKo: 에즈, lat: 43.7278, lng: 7.3617, travelMinutes: 35}
  - {name: Monaco, nameKo: 모나코, lat: 43.7384, lng: 7.4246, travelMinutes: 22}
  - {name: Saint-Paul-de-Vence, nameKo: 생폴드방스, lat: 43.6969, lng: 7.1222, travelMinutes: 55}
passInfo:
  mainStation: Nice-Ville
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: promenade-des-anglais
    name: Promenade des Anglais
    nameKo: 영국인 산책로
    kind: district
    lat: 43.6949
    lng: 7.265
    visitMinutes: 60
    description: {en: "Seven kilometres of palms and blue chairs", ko: "파란 의자가 놓인 7km 해변 길"}
  - id: castle-hill
    name: Castle Hill
    nameKo: 캐슬 힐
    localName: Colline du Château
    kind: viewpoint
    lat: 43.696
    lng: 7.27968
    visitMinutes: 60
    description: {en: "The classic view of the bay, with a waterfall", ko: "천사의 만이 한눈에 보이는 언덕"}
  - id: old-nice
    name: Old Nice
    nameKo: 니스 구시가
    localName: Vieux-Nice
    kind: district
    lat: 43.69673
    lng: 7.27589
    visitMinutes: 90
    description: {en: "Shady ochre lanes of food shops", ko: "노란 건물 사이의 그늘진 골목"}
  - id: place-massena
    name: Place Masséna
    nameKo: 마세나 광장
    kind: square
    lat: 43.6973
    lng: 7.27014
    visitMinutes: 20
    description: {en: "Red arcades and a chequered pavement", ko: "체크무늬 바닥의 붉은 광장"}
  - id: chagall-museum
    name: Chagall Museum
    nameKo: 샤갈 미술관
    kind: gallery
    lat: 43.70917
    lng: 7.26954
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Seventeen huge biblical canvases", ko: "성서를 그린 대작 열일곱 점"}
  - id: matisse-museum
    name: Matisse Museum
    nameKo: 마티스 미술관
    kind: gallery
    lat: 43.71944
    lng: 7.27611
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Cut-outs in a red villa among olive trees", ko: "올리브 숲속 붉은 저택의 마티스"}
  - id: russian-orthodox-cathedral
    name: Russian Orthodox Cathedral
    nameKo: 러시아 정교회 성당
    kind: church
    lat: 43.70389
    lng: 7.25389
    visitMinutes: 30
    description: {en: "Onion domes built for wintering aristocrats", ko: "양파 모양 돔의 러시아 성당"}
  - id: port-lympia
    name: Port Lympia
    nameKo: 림피아 항구
    kind: district
    lat: 43.6989
    lng: 7.28524
    visitMinutes: 40
    description: {en: "Painted fishing boats beside the yachts", ko: "알록달록한 고깃배가 뜬 항구"}
  - id: nice-cathedral
    name: Nice Cathedral
    nameKo: 생트레파라트 대성당
    kind: church
    lat: 43.69722
    lng: 7.27583
    visitMinutes: 20
    description: {en: "A tiled Baroque dome on Place Rossetti", ko: "로세티 광장의 바로크 성당"}
  - id: promenade-du-paillon
    name: Promenade du Paillon
    nameKo: 파이용 산책로
    kind: park
    lat: 43.69741
    lng: 7.27179
    visitMinutes: 30
    description: {en: "A long park with fountains to run through", ko: "바닥 분수가 있는 도심 공원"}
  - id: hotel-negresco
    name: Hotel Negresco
    nameKo: 네그레스코 호텔
    kind: landmark
    lat: 43.69449
    lng: 7.25838
    visitMinutes: 15
    description: {en: "The pink dome on the seafront since 1913", ko: "해변의 상징인 분홍 돔 호텔"}
  - id: place-garibaldi
    name: Place Garibaldi
    nameKo: 가리발디 광장
    kind: square
    lat: 43.7009
    lng: 7.28016
    visitMinutes: 20
    description: {en: "Yellow arcades with painted-on mouldings", ko: "노란 회랑에 카페가 늘어선 광장"}
  - id: palais-lascaris
    name: Palais Lascaris
    nameKo: 라스카리 궁
    kind: palace
    lat: 43.6977
    lng: 7.27725
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Baroque ceilings and antique instruments", ko: "바로크 천장화와 옛 악기"}
  - id: cimiez-monastery
    name: Cimiez Monastery
    nameKo: 시미에 수도원
    kind: park
    lat: 43.7199
    lng: 7.27908
    visitMinutes: 45
    description: {en: "Rose terraces near Matisse's grave", ko: "마티스가 잠든 언덕의 장미 정원"}
  - id: villa-massena
    name: Villa Masséna
    nameKo: 마세나 박물관
    kind: museum
    lat: 43.6952
    lng: 7.25894
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Belle Époque Nice in a seafront villa", ko: "벨 에포크 시대의 해변 저택"}
  - id: villa-ephrussi-de-rothschild
    name: Villa Ephrussi de Rothschild
    nameKo: 로스차일드 빌라
    kind: palace
    lat: 43.69667
    lng: 7.32847
    visitMinutes: 120
    description: {en: "Nine gardens with the sea on both sides", ko: "양쪽이 바다인 아홉 개의 정원"}
  - id: fort-du-mont-alban
    name: Fort du Mont Alban
    nameKo: 몽 알방 요새
    kind: viewpoint
    lat: 43.7013
    lng: 7.30018
    visitMinutes: 60
    description: {en: "Looks down on both Nice and Villefranche", ko: "니스와 빌프랑슈가 함께 보여요"}
  - id: villefranche-sur-mer
    name: Villefranche-sur-Mer
    nameKo: 빌프랑슈쉬르메르
    kind: district
    lat: 43.7014
    lng: 7.3109
    visitMinutes: 120
    description: {en: "A pastel harbour and beach one stop or two east", ko: "기차로 금방인 파스텔빛 항구"}
  - id: cemenelum
    name: Cemenelum
    nameKo: 시미에 로마 유적
    kind: ruins
    lat: 43.71578
    lng: 7.27183
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Roman baths and a small arena", ko: "로마 시대 목욕탕과 경기장 터"}
  - id: chez-pipo
    name: Chez Pipo
    nameKo: 셰 피포
    kind: restaurant
    lat: 43.6999
    lng: 7.28545
    visitMinutes: 45
    description: {en: "Chickpea socca from a wood oven since 1923", ko: "화덕에 구운 병아리콩 전 소카"}
  - id: fenocchio
    name: Fenocchio
    nameKo: 페노키오
    kind: dessert
    lat: 43.69591
    lng: 7.2766
    visitMinutes: 20
    description: {en: "Ice creams from lavender to olive", ko: "라벤더 맛도 있는 아이스크림"}
  - id: peixes
    name: Peixes
    nameKo: 페이셰스
    kind: restaurant
    lat: 43.69606
    lng: 7.27118
    visitMinutes: 75
    description: {en: "Ceviche and small seafood plates", ko: "세비체와 해산물 타파스"}
  - id: lou-pilha-leva
    name: Lou Pilha Leva
    kind: restaurant
    lat: 43.69812
    lng: 7.27672
    visitMinutes: 40
    description: {en: "Niçois snacks at shared outdoor benches", ko: "야외 벤치에서 먹는 니스 간식"}
  - id: cafe-de-turin
    name: Café de Turin
    nameKo: 카페 드 튀랭
    kind: restaurant
    lat: 43.70058
    lng: 7.27957
    visitMinutes: 75
    description: {en: "Oysters on Place Garibaldi since 1908", ko: "1908년부터 이어온 굴 전문점"}
  - id: le-plongeoir
    name: Le Plongeoir
    nameKo: 르 플롱주아
    kind: restaurant
    lat: 43.6917
    lng: 7.29137
    visitMinutes: 90
    bookAhead: true
    description: {en: "Tables on a rock above the waves", ko: "파도 위 바위에 놓인 식탁"}
  - id: chez-palmyre
    name: Chez Palmyre
    kind: restaurant
    lat: 43.69811
    lng: 7.27756
    visitMinutes: 75
    bookAhead: true
    description: {en: "A tiny room with a homely set menu", ko: "소박한 코스를 내는 작은 식당"}
  - id: cours-saleya-market
    name: Cours Saleya Market
    nameKo: 살레야 시장
    kind: market
    lat: 43.69563
    lng: 7.27491
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Flowers, fruit and soap each morning", ko: "꽃과 과일, 비누를 파는 아침 시장"}
  - id: galeries-lafayette
    name: Galeries Lafayette
    nameKo: 갤러리 라파예트
    kind: departmentStore
    lat: 43.69854
    lng: 7.26976
    visitMinutes: 60
    description: {en: "Fashion and beauty on Place Masséna", ko: "마세나 광장의 백화점"}
  - id: maison-auer
    name: Maison Auer
    nameKo: 메종 오에르
    kind: store
    lat: 43.69585
    lng: 7.27244
    visitMinutes: 20
    description: {en: "Candied fruit in a Rococo shop from 1820", ko: "1820년부터 이어온 과일 절임 가게"}
  - id: alziari
    name: Alziari
    nameKo: 알지아리
    kind: store
    lat: 43.69564
    lng: 7.27159
    visitMinutes: 20
    description: {en: "Olive oil in blue and yellow tins", ko: "파란 캔에 담긴 올리브유"}
  - id: confiserie-florian
    name: Confiserie Florian
    nameKo: 플로리앙
    kind: store
    lat: 43.69677
    lng: 7.28336
    visitMinutes: 20
    description: {en: "Sweets made of violets and roses", ko: "제비꽃과 장미로 만든 사탕"}
