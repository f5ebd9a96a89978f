id: hamburg
name: Hamburg
nameKo: 함부르크
localName: Hamburg
country: DE
area: central
lat: 53.5503
lng: 9.9937
timezone: Europe/Berlin
rank: 99
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nightlife, art, food]
scene: harbour
palette: dusk
description:
  en: Brick warehouses and a glass concert hall face a working port. Public ferries double as harbour tours.
  ko: 붉은 벽돌 창고와 유리 콘서트홀이 항구를 마주해요. 대중교통 페리가 곧 유람선이에요.
activities:
  - {en: Elbphilharmonie, ko: 엘프필하모니}
  - {en: Miniatur Wunderland, ko: 미니어처 원더랜드}
  - {en: Harbour ferry, ko: 항구 페리}
nearby:
  - {name: Lübeck, nameKo: 뤼베크, lat: 53.8667, lng: 10.6847, travelMinutes: 45}
  - {name: Bremen, nameKo: 브레멘, lat: 53.0758, lng: 8.8072, travelMinutes: 55}
  - {name: Lüneburg, nameKo: 뤼네부르크, lat: 53.2493, lng: 10.4079, travelMinutes: 35}
passInfo:
  mainStation: Hamburg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE reservations are optional; night trains and summer trains to Copenhagen require one.
    ko: ICE는 예약이 선택이고 야간열차와 여름철 코펜하겐행은 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: elbphilharmonie
    name: Elbphilharmonie
    nameKo: 엘프필하모니
    kind: theatre
    lat: 53.54142
    lng: 9.98419
    visitMinutes: 60
    description: {en: "A curved escalator to the harbour-view plaza", ko: "항구 전망대가 있는 물결 지붕 공연장"}
  - id: miniatur-wunderland
    name: Miniatur Wunderland
    nameKo: 미니어처 원더랜드
    kind: museum
    lat: 53.54382
    lng: 9.98894
    visitMinutes: 180
    bookAhead: true
    description: {en: "The largest model railway, airport and all", ko: "비행기도 뜨는 세계 최대 철도 모형"}
  - id: speicherstadt
    name: Speicherstadt
    nameKo: 슈파이허슈타트
    kind: district
    lat: 53.54333
    lng: 9.99194
    visitMinutes: 60
    description: {en: "Red-brick warehouses along tidal canals", ko: "운하를 따라 늘어선 붉은 창고 거리"}
  - id: hamburg-city-hall
    name: Hamburg City Hall
    nameKo: 함부르크 시청
    kind: landmark
    lat: 53.55022
    lng: 9.99277
    visitMinutes: 45
    description: {en: "647 rooms built on merchant pride", ko: "방이 647개인 화려한 청사"}
  - id: landungsbrucken
    name: Landungsbrücken
    nameKo: 란둥스브뤼켄
    kind: landmark
    lat: 53.54611
    lng: 9.96667
    visitMinutes: 45
    description: {en: "Floating piers; ferry 62 tours the port", ko: "항구 페리가 떠나는 선착장"}
  - id: st-michaels-church
    name: St Michael's Church
    nameKo: 성 미하엘 교회
    kind: church
    lat: 53.54833
    lng: 9.97889
    visitMinutes: 45
    description: {en: "White-and-gold nave and a tower lift", ko: "엘리베이터로 오르는 도시의 상징탑"}
  - id: hamburger-kunsthalle
    name: Hamburger Kunsthalle
    nameKo: 함부르크 미술관
    kind: gallery
    lat: 53.555
    lng: 10.00306
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Wanderer above the Sea of Fog", ko: "안개 바다 위의 방랑자가 있는 곳"}
  - id: inner-alster
    name: Inner Alster
    nameKo: 알스터 호수
    kind: park
    lat: 53.55471
    lng: 9.99511
    visitMinutes: 45
    description: {en: "A fountain and boats in the city centre", ko: "분수와 유람선이 있는 도심 호수"}
  - id: old-elbe-tunnel
    name: Old Elbe Tunnel
    nameKo: 옛 엘베 터널
    kind: landmark
    lat: 53.544
    lng: 9.9665
    visitMinutes: 40
    description: {en: "Walk under the river for the skyline", ko: "1911년에 뚫은 강 밑 보행 터널"}
  - id: reeperbahn
    name: Reeperbahn
    nameKo: 레퍼반
    kind: district
    lat: 53.54944
    lng: 9.96228
    visitMinutes: 60
    description: {en: "The nightlife mile where the Beatles began", ko: "비틀스가 무명 시절을 보낸 유흥가"}
  - id: planten-un-blomen
    name: Planten un Blomen
    nameKo: 플란텐 운 블로멘
    kind: park
    lat: 53.56111
    lng: 9.98333
    visitMinutes: 60
    description: {en: "Water-light concerts on summer nights", ko: "여름밤 분수 쇼가 열리는 공원"}
  - id: chilehaus
    name: Chilehaus
    nameKo: 칠레하우스
    kind: landmark
    lat: 53.5482
    lng: 10.0016
    visitMinutes: 15
    description: {en: "A brick office block shaped like a prow", ko: "뱃머리 모양의 벽돌 빌딩"}
  - id: st-nikolai-memorial
    name: St Nikolai Memorial
    nameKo: 성 니콜라이 기념관
    kind: viewpoint
    lat: 53.5475
    lng: 9.99056
    visitMinutes: 45
    description: {en: "A glass lift up a bombed-out spire", ko: "폭격 맞은 첨탑을 오르는 엘리베이터"}
  - id: international-maritime-museum
    name: International Maritime Museum
    nameKo: 국제 해양 박물관
    kind: museum
    lat: 53.54334
    lng: 10.0
    visitMinutes: 120
    description: {en: "Nine decks of ships and charts", ko: "아홉 개 층에 담은 항해의 역사"}
  - id: blankenese
    name: Blankenese
    nameKo: 블랑케네제
    kind: district
    lat: 53.55732
    lng: 9.80802
    visitMinutes: 150
    description: {en: "Stairway lanes down to an Elbe beach", ko: "강변으로 내려가는 계단 마을"}
  - id: sternschanze
    name: Sternschanze
    nameKo: 샨체 지구
    kind: district
    lat: 53.56199
    lng: 9.9615
    visitMinutes: 60
    description: {en: "Street art, bars and record shops", ko: "그라피티와 바가 많은 젊은 동네"}
  - id: deichstrasse
    name: Deichstraße
    nameKo: 다이히 거리
    kind: district
    lat: 53.54611
    lng: 9.98731
    visitMinutes: 20
    description: {en: "The last row of old merchants' houses", ko: "운하 옆에 남은 옛 상인의 집"}
  - id: museum-fur-kunst-und-gewerbe
    name: Museum für Kunst und Gewerbe
    nameKo: 미술 공예 박물관
    kind: museum
    lat: 53.55111
    lng: 10.00944
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Design, with Panton's orange canteen", ko: "주황빛 구내식당까지 옮겨 온 디자인관"}
  - id: rickmer-rickmers
    name: Rickmer Rickmers
    nameKo: 리크머 리크머스호
    kind: museum
    lat: 53.54458
    lng: 9.97289
    visitMinutes: 45
    description: {en: "Board a green three-master from 1896", ko: "1896년에 만든 범선 박물관"}
  - id: st-pauli-bunker
    name: St Pauli Bunker
    nameKo: 장크트 파울리 벙커
    kind: viewpoint
    lat: 53.55639
    lng: 9.97
    visitMinutes: 45
    description: {en: "A wartime bunker topped with a garden", ko: "옥상 정원이 된 전쟁 벙커"}
  - id: deichtorhallen
    name: Deichtorhallen
    nameKo: 다이히토어할렌
    kind: gallery
    lat: 53.54639
    lng: 10.00639
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Contemporary art in old market halls", ko: "옛 시장 건물의 현대 미술관"}
  - id: old-commercial-room
    name: Old Commercial Room
    nameKo: 올드 커머셜 룸
    kind: restaurant
    lat: 53.54825
    lng: 9.97787
    visitMinutes: 75
    description: {en: "Labskaus, the sailors' hash, since 1795", ko: "뱃사람 음식 랍스카우스의 노포"}
  - id: cafe-paris
    name: Café Paris
    nameKo: 카페 파리
    kind: restaurant
    lat: 53.5499
    lng: 9.99436
    visitMinutes: 75
    description: {en: "A brasserie under an 1882 tiled ceiling", ko: "타일 천장이 아름다운 브라스리"}
  - id: groninger-privatbrauerei
    name: Gröninger Privatbrauerei
    nameKo: 그뢰닝거 양조장
    kind: restaurant
    lat: 53.54715
    lng: 9.99623
    visitMinutes: 75
    description: {en: "Oak barrels and roast pork in a cellar", ko: "지하 양조장의 맥주와 돼지 구이"}
  - id: speicherstadt-kaffeerosterei
    name: Speicherstadt Kaffeerösterei
    nameKo: 슈파이허슈타트 로스터리
    kind: cafe
    lat: 53.54382
    lng: 9.98804
    visitMinutes: 45
    description: {en: "Coffee roasted in an old warehouse", ko: "옛 창고에서 볶는 커피"}
  - id: fleetschlosschen
    name: Fleetschlösschen
    nameKo: 플레트슐뢰스헨
    kind: restaurant
    lat: 53.54447
    lng: 9.99792
    visitMinutes: 75
    description: {en: "Fish dishes in a tiny customs house", ko: "작은 옛 세관 건물의 생선 요리"}
  - id: bullerei
    name: Bullerei
    nameKo: 불러라이
    kind: restaurant
    lat: 53.56313
    lng: 9.96614
    visitMinutes: 90
    bookAhead: true
    description: {en: "Steaks in a former cattle hall", ko: "옛 가축 시장을 고친 스테이크집"}
  - id: fish-market
    name: Fish Market
    nameKo: 함부르크 어시장
    kind: market
    lat: 53.54482
    lng: 9.95178
    visitMinutes: 90
    closedOn: [mon, tue, wed, thu, fri, sat]
    description: {en: "Sunday from dawn to 9:30, with live bands", ko: "일요일 새벽에만 서는 떠들썩한 장"}
  - id: monckebergstrasse
    name: Mönckebergstraße
    nameKo: 묀케베르크 거리
    kind: shoppingStreet
    lat: 53.55056
    lng: 9.99806
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Big stores from station to city hall", ko: "중앙역에서 시청까지의 쇼핑가"}
  - id: neuer-wall
    name: Neuer Wall
    nameKo: 노이어 발
    kind: shoppingStreet
    lat: 53.55172
    lng: 9.99068
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Luxury shops between two canals", ko: "두 운하 사이의 명품 거리"}
  - id: alsterarkaden
    name: Alsterarkaden
    nameKo: 알스터 아케이드
    kind: shoppingStreet
    lat: 53.55194
    lng: 9.99222
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "White Venetian arches facing the city hall", ko: "시청을 마주 보는 하얀 아치 상가"}
  - id: europa-passage
    name: Europa Passage
    nameKo: 오이로파 파사주
    kind: departmentStore
    lat: 53.55136
    lng: 9.99638
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Five floors of shops by the lake", ko: "호숫가의 5층 쇼핑몰"}
