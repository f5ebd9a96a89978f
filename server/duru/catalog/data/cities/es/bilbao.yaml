id: bilbao
name: Bilbao
nameKo: 빌바오
localName: Bilbao
aliases: [Bilbo]
country: ES
area: southern
lat: 43.261
lng: -2.93
timezone: Europe/Madrid
rank: 119
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [art, food]
scene: river-city
palette: dusk
description:
  en: The titanium Guggenheim remade this Basque port. Pintxo bars crowd the seven streets of the old town.
  ko: 구겐하임 미술관이 바꿔 놓은 바스크의 도시예요. 구시가에서 핀초 바를 옮겨 다녀요.
activities:
  - {en: Guggenheim, ko: 구겐하임 미술관}
  - {en: Pintxos, ko: 핀초 투어}
  - {en: Artxanda funicular, ko: 아르찬다 푸니쿨라}
nearby:
  - {name: Gaztelugatxe, nameKo: 가스텔루가체, lat: 43.447, lng: -2.785, travelMinutes: 60}
  - {name: Getxo, nameKo: 게초, lat: 43.3569, lng: -3.0115, travelMinutes: 25}
passInfo:
  mainStation: Bilbao Abando
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alvia trains need a reservation. Euskotren's local lines do not accept passes.
    ko: 알비아는 예약이 필요해요. 에우스코트렌 노선은 패스로 탈 수 없어요.
places:
  - id: guggenheim-museum
    name: Guggenheim Museum
    nameKo: 구겐하임 미술관
    kind: gallery
    lat: 43.26883
    lng: -2.9341
    visitMinutes: 150
    closedOn: [mon]
    bookAhead: true
    description: {en: "Gehry's titanium and Serra's steel spirals", ko: "티타늄 곡선 속 세라의 강철 미로"}
  - id: casco-viejo
    name: Casco Viejo
    nameKo: 카스코 비에호
    kind: district
    lat: 43.25722
    lng: -2.92389
    visitMinutes: 90
    description: {en: "The seven streets where Bilbao began", ko: "빌바오가 시작된 일곱 골목"}
  - id: puppy
    name: Puppy
    nameKo: 퍼피
    kind: landmark
    lat: 43.26769
    lng: -2.9345
    visitMinutes: 10
    description: {en: "Koons's giant terrier made of flowers", ko: "꽃으로 덮인 거대한 강아지"}
  - id: mount-artxanda
    name: Mount Artxanda
    nameKo: 아르찬다 전망대
    kind: viewpoint
    lat: 43.27396
    lng: -2.92065
    visitMinutes: 60
    description: {en: "A short funicular to the city view", ko: "푸니쿨라로 오르는 시내 전망"}
  - id: plaza-nueva
    name: Plaza Nueva
    nameKo: 누에바 광장
    kind: square
    lat: 43.2591
    lng: -2.9227
    visitMinutes: 45
    description: {en: "Arcades packed with pintxo bars", ko: "핀초 바가 둘러싼 회랑 광장"}
  - id: gaztelugatxe
    name: Gaztelugatxe
    nameKo: 가스텔루가체
    kind: nature
    lat: 43.447
    lng: -2.785
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "241 steps to a hermitage in the sea", ko: "바다 위 예배당까지 241계단"}
  - id: vizcaya-bridge
    name: Vizcaya Bridge
    nameKo: 비스카야 다리
    kind: landmark
    lat: 43.32306
    lng: -3.01694
    visitMinutes: 60
    description: {en: "Cross the river in a hanging gondola", ko: "매달린 곤돌라로 강을 건너요"}
  - id: fine-arts-museum
    name: Fine Arts Museum
    nameKo: 빌바오 미술관
    kind: gallery
    lat: 43.26597
    lng: -2.93785
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "El Greco to Chillida beside the park", ko: "엘 그레코부터 칠리다까지"}
  - id: azkuna-zentroa
    name: Azkuna Zentroa
    nameKo: 아스쿠나 센터
    kind: landmark
    lat: 43.25994
    lng: -2.93649
    visitMinutes: 40
    description: {en: "Starck's 43 columns in a wine warehouse", ko: "필립 스탁이 고친 와인 창고"}
  - id: zubizuri
    name: Zubizuri
    nameKo: 수비수리 다리
    kind: landmark
    lat: 43.26639
    lng: -2.92806
    visitMinutes: 15
    description: {en: "Calatrava's white footbridge", ko: "칼라트라바의 하얀 보행교"}
  - id: santiago-cathedral
    name: Santiago Cathedral
    nameKo: 산티아고 대성당
    kind: church
    lat: 43.25694
    lng: -2.92389
    visitMinutes: 30
    description: {en: "Gothic stop on the northern Camino", ko: "북쪽 순례길의 고딕 성당"}
  - id: basilica-of-begona
    name: Basilica of Begoña
    nameKo: 베고냐 성당
    kind: church
    lat: 43.25869
    lng: -2.91385
    visitMinutes: 40
    description: {en: "Hilltop shrine of the sailors' patron", ko: "뱃사람의 수호 성모를 모신 곳"}
  - id: dona-casilda-park
    name: Doña Casilda Park
    nameKo: 도냐 카실다 공원
    kind: park
    lat: 43.26583
    lng: -2.94111
    visitMinutes: 40
    description: {en: "Duck pond and pergola near the museums", ko: "미술관 사이 오리 연못 공원"}
  - id: san-anton
    name: San Antón
    nameKo: 산 안톤 성당
    kind: church
    lat: 43.255
    lng: -2.92333
    visitMinutes: 20
    description: {en: "The church on the city's coat of arms", ko: "시 문장에 그려진 강변 성당"}
  - id: la-salve-bridge
    name: La Salve Bridge
    nameKo: 라 살베 다리
    kind: landmark
    lat: 43.26938
    lng: -2.9318
    visitMinutes: 15
    description: {en: "Red arch with the best Guggenheim view", ko: "구겐하임이 잘 보이는 붉은 다리"}
  - id: san-mames
    name: San Mamés
    nameKo: 산 마메스 경기장
    kind: museum
    lat: 43.2642
    lng: -2.94937
    visitMinutes: 75
    description: {en: "Tour Athletic Club's stadium", ko: "아틀레틱 클루브 홈구장 투어"}
  - id: algorta-old-port
    name: Algorta Old Port
    nameKo: 알고르타 옛 항구
    localName: Portu Zaharra
    kind: district
    lat: 43.34951
    lng: -3.01484
    visitMinutes: 75
    description: {en: "Fishermen's cottages, by metro", ko: "지하철로 가는 하얀 어촌"}
  - id: plaza-moyua
    name: Plaza Moyúa
    nameKo: 모유아 광장
    kind: square
    lat: 43.26301
    lng: -2.93499
    visitMinutes: 15
    description: {en: "Flower beds and Foster's metro entrances", ko: "노먼 포스터의 지하철 입구"}
  - id: concordia-station
    name: Concordia Station
    nameKo: 콘코르디아역
    kind: landmark
    lat: 43.26017
    lng: -2.92625
    visitMinutes: 10
    description: {en: "An Art Nouveau front in green and gold", ko: "강변의 아르누보 역사"}
  - id: gure-toki
    name: Gure Toki
    nameKo: 구레 토키
    kind: bar
    lat: 43.25939
    lng: -2.92231
    visitMinutes: 45
    description: {en: "Inventive pintxos on Plaza Nueva", ko: "누에바 광장의 창작 핀초"}
  - id: la-vina-del-ensanche
    name: La Viña del Ensanche
    nameKo: 라 비냐 델 엔산체
    kind: bar
    lat: 43.26164
    lng: -2.93274
    visitMinutes: 45
    description: {en: "Ibérico ham bar from 1927", ko: "1927년에 문을 연 하몬 바"}
  - id: gatz
    name: Gatz
    kind: bar
    lat: 43.25817
    lng: -2.92601
    visitMinutes: 45
    description: {en: "Salt cod pintxos in the old town", ko: "구시가의 대구 핀초"}
  - id: la-olla
    name: La Olla
    kind: bar
    lat: 43.2616
    lng: -2.93276
    visitMinutes: 45
    description: {en: "A long pintxo counter under the arcade", ko: "회랑 아래 긴 핀초 진열대"}
  - id: arrese
    name: Arrese
    nameKo: 아레세
    kind: bakery
    lat: 43.26241
    lng: -2.93138
    visitMinutes: 20
    description: {en: "Truffles and butter buns since 1852", ko: "1852년부터 만든 트러플 초콜릿"}
  - id: basquery
    name: Basquery
    kind: restaurant
    lat: 43.2629
    lng: -2.92636
    visitMinutes: 75
    description: {en: "Bakery, brewery and kitchen in one", ko: "빵과 맥주를 직접 만드는 식당"}
  - id: la-ribera-market
    name: La Ribera Market
    nameKo: 리베라 시장
    kind: market
    lat: 43.25554
    lng: -2.92436
    visitMinutes: 60
    description: {en: "Art Deco hall on the river", ko: "강가의 아르데코 시장"}
  - id: gran-via
    name: Gran Vía
    nameKo: 그란 비아
    kind: shoppingStreet
    lat: 43.2634
    lng: -2.9369
    visitMinutes: 60
    description: {en: "Lime-shaded avenue of big stores", ko: "대형 매장이 늘어선 가로수 길"}
  - id: bacalao-eguino
    name: Bacalao Eguino
    kind: store
    lat: 43.25926
    lng: -2.92204
    visitMinutes: 25
    description: {en: "A specialist in salt cod", ko: "염장 대구 전문점"}
  - id: martina-de-zuricalday
    name: Martina de Zuricalday
    kind: store
    lat: 43.26456
    lng: -2.93575
    visitMinutes: 25
    description: {en: "Boxes of Bilbao's traditional sweets", ko: "빌바오 전통 과자 선물"}
