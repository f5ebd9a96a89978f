id: bratislava
name: Bratislava
nameKo: 브라티슬라바
localName: Bratislava
country: SK
area: central
lat: 48.1439
lng: 17.1097
timezone: Europe/Bratislava
rank: 97
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [history, food, nightlife]
scene: castle
palette: noon
description:
  en: A square white castle stands over the Danube and a compact old town. It fits neatly between Vienna and Budapest.
  ko: 도나우강 언덕의 하얀 성과 아담한 구시가가 있어요. 빈과 부다페스트 사이에 들르기 좋아요.
activities:
  - {en: Bratislava Castle, ko: 브라티슬라바성}
  - {en: Blue Church, ko: 파란 성당}
  - {en: Statue hunt, ko: 동상 찾기}
nearby:
  - {name: Trnava, nameKo: 트르나바, lat: 48.3774, lng: 17.5872, travelMinutes: 30}
  - {name: Vienna, nameKo: 빈, lat: 48.2082, lng: 16.3738, travelMinutes: 60}
passInfo:
  mainStation: Bratislava hlavná stanica
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: InterCity and RegioJet trains need a reservation; regional trains do not.
    ko: IC와 레지오젯은 예약이 필요하고 지역 열차는 예약 없이 타요.
places:
  - id: bratislava-castle
    name: Bratislava Castle
    nameKo: 브라티슬라바성
    kind: castle
    lat: 48.14222
    lng: 17.1
    visitMinutes: 90
    description: {en: "Four white towers and a baroque garden", ko: "도나우강이 내려다보이는 하얀 성"}
  - id: main-square
    name: Main Square
    nameKo: 흘라브네 광장
    kind: square
    lat: 48.14323
    lng: 17.10843
    visitMinutes: 30
    description: {en: "Roland's fountain and a leaning soldier", ko: "롤랑 분수가 있는 구시가 중심"}
  - id: blue-church
    name: Blue Church
    nameKo: 파란 성당
    kind: church
    lat: 48.14339
    lng: 17.11683
    visitMinutes: 20
    description: {en: "Art Nouveau in pale blue, even the pews", ko: "의자까지 하늘색인 아르누보 성당"}
  - id: michaels-gate
    name: Michael's Gate
    nameKo: 미하엘 문
    kind: landmark
    lat: 48.1451
    lng: 17.1068
    visitMinutes: 30
    description: {en: "The last medieval gate, with a tower view", ko: "하나 남은 중세 성문"}
  - id: st-martins-cathedral
    name: St Martin's Cathedral
    nameKo: 성 마르틴 대성당
    kind: church
    lat: 48.14194
    lng: 17.10472
    visitMinutes: 30
    description: {en: "Maria Theresa was crowned here", ko: "마리아 테레지아가 대관식을 한 곳"}
  - id: cumil
    name: Čumil
    nameKo: 추밀 동상
    kind: landmark
    lat: 48.1429
    lng: 17.1088
    visitMinutes: 10
    description: {en: "The bronze worker peering from a manhole", ko: "맨홀에서 고개 내민 아저씨"}
  - id: ufo-tower
    name: UFO Tower
    nameKo: UFO 전망대
    kind: viewpoint
    lat: 48.13833
    lng: 17.10444
    visitMinutes: 45
    description: {en: "A saucer on top of the bridge", ko: "다리 꼭대기의 비행접시 전망대"}
  - id: devin-castle
    name: Devín Castle
    nameKo: 데빈성
    kind: castle
    lat: 48.17389
    lng: 16.97806
    visitMinutes: 150
    description: {en: "Cliff ruins where two rivers meet", ko: "두 강이 만나는 절벽 위 성터"}
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    kind: museum
    lat: 48.14376
    lng: 17.10903
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "A cannonball is still lodged in the tower", ko: "탑에 포탄이 박혀 있는 청사"}
  - id: primates-palace
    name: Primate's Palace
    nameKo: 대주교 궁전
    kind: palace
    lat: 48.14374
    lng: 17.10981
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "A pink palace with a Hall of Mirrors", ko: "거울의 방이 있는 분홍 궁전"}
  - id: hviezdoslav-square
    name: Hviezdoslav Square
    nameKo: 흐비에즈도슬라브 광장
    kind: square
    lat: 48.14176
    lng: 17.10826
    visitMinutes: 20
    description: {en: "A shaded promenade to the old opera", ko: "옛 오페라 극장 앞 가로수 광장"}
  - id: slavin
    name: Slavín
    nameKo: 슬라빈
    kind: viewpoint
    lat: 48.15389
    lng: 17.09972
    visitMinutes: 45
    description: {en: "A Soviet memorial with a city view", ko: "시내가 내려다보이는 소련군 추모비"}
  - id: grassalkovich-palace
    name: Grassalkovich Palace
    nameKo: 대통령궁
    kind: palace
    lat: 48.14944
    lng: 17.10778
    visitMinutes: 30
    description: {en: "The president's house, with a public garden", ko: "뒤뜰 정원을 개방하는 관저"}
  - id: slovak-national-gallery
    name: Slovak National Gallery
    nameKo: 슬로바키아 국립 미술관
    kind: gallery
    lat: 48.14
    lng: 17.10861
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Gothic to modern in a bold riverside block", ko: "강변의 대담한 건물 속 미술관"}
  - id: slovak-radio-building
    name: Slovak Radio Building
    nameKo: 슬로바키아 라디오 방송국
    kind: landmark
    lat: 48.15417
    lng: 17.11417
    visitMinutes: 15
    description: {en: "An upside-down pyramid from 1983", ko: "거꾸로 선 피라미드 건물"}
  - id: nedbalka-gallery
    name: Nedbalka Gallery
    nameKo: 네드발카 갤러리
    kind: gallery
    lat: 48.1441
    lng: 17.1111
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Slovak modernism round a white atrium", ko: "원형 아트리움의 슬로바키아 회화"}
  - id: franciscan-church
    name: Franciscan Church
    nameKo: 프란치스코 성당
    kind: church
    lat: 48.1449
    lng: 17.10832
    visitMinutes: 15
    description: {en: "Consecrated in 1297; knights were dubbed here", ko: "기사 서임식이 열리던 옛 성당"}
  - id: sad-janka-krala
    name: Sad Janka Kráľa
    nameKo: 얀코 크랄 공원
    kind: park
    lat: 48.13472
    lng: 17.11111
    visitMinutes: 45
    description: {en: "An 18th-century park on the far bank", ko: "강 건너편의 18세기 공원"}
  - id: kamzik-tv-tower
    name: Kamzík TV Tower
    nameKo: 캄지크 TV 타워
    kind: viewpoint
    lat: 48.1825
    lng: 17.09444
    visitMinutes: 90
    description: {en: "Forest walks with views to Austria", ko: "오스트리아까지 보이는 숲속 타워"}
  - id: slovak-pub
    name: Slovak Pub
    nameKo: 슬로박 펍
    kind: restaurant
    lat: 48.14844
    lng: 17.11254
    visitMinutes: 75
    description: {en: "Halušky with sheep's cheese and bacon", ko: "양젖 치즈를 얹은 할루슈키"}
  - id: flagship
    name: Flagship
    nameKo: 플래그십
    kind: restaurant
    lat: 48.14603
    lng: 17.11014
    visitMinutes: 75
    description: {en: "Garlic soup in a former cinema", ko: "옛 극장에서 먹는 마늘 수프"}
  - id: mestiansky-pivovar
    name: Meštiansky Pivovar
    nameKo: 메슈티안스키 양조장
    kind: restaurant
    lat: 48.14595
    lng: 17.1177
    visitMinutes: 75
    description: {en: "Unfiltered lager and pork knee", ko: "여과하지 않은 라거와 족발 구이"}
  - id: kaffee-mayer
    name: Kaffee Mayer
    nameKo: 카페 마이어
    kind: cafe
    lat: 48.14315
    lng: 17.10846
    visitMinutes: 45
    description: {en: "Viennese cakes on the main square", ko: "중앙 광장의 빈식 케이크 카페"}
  - id: konditorei-kormuth
    name: Konditorei Kormuth
    nameKo: 코르무트 제과점
    kind: cafe
    lat: 48.14352
    lng: 17.10727
    visitMinutes: 45
    description: {en: "Cake on antique china among frescoes", ko: "벽화와 골동품 속에서 먹는 케이크"}
  - id: modra-hviezda
    name: Modrá Hviezda
    nameKo: 모드라 흐비에즈다
    kind: restaurant
    lat: 48.14165
    lng: 17.1033
    visitMinutes: 90
    description: {en: "Game dishes in a cellar below the castle", ko: "성 아래 동굴 식당의 전통 요리"}
  - id: leberfinger
    name: Leberfinger
    nameKo: 레버핑거
    kind: restaurant
    lat: 48.13657
    lng: 17.10762
    visitMinutes: 75
    description: {en: "An old coaching inn across the river", ko: "강 건너편의 오래된 여관 식당"}
  - id: old-market-hall
    name: Old Market Hall
    nameKo: 옛 시장
    kind: market
    lat: 48.14458
    lng: 17.11126
    visitMinutes: 45
    closedOn: [mon, tue, wed, thu, fri, sun]
    description: {en: "Saturday food market in a 1910 hall", ko: "토요일마다 열리는 실내 장터"}
  - id: eurovea
    name: Eurovea
    nameKo: 유로베아
    kind: departmentStore
    lat: 48.14011
    lng: 17.12403
    visitMinutes: 60
    description: {en: "A mall with a Danube promenade", ko: "도나우 강변 산책로의 쇼핑몰"}
  - id: obchodna-street
    name: Obchodná Street
    nameKo: 옵호드나 거리
    kind: shoppingStreet
    lat: 48.14833
    lng: 17.11207
    visitMinutes: 40
    description: {en: "Budget shops and the ÚĽUV craft store", ko: "민속 공예점이 있는 트램 거리"}
  - id: nivy
    name: Nivy
    nameKo: 니비
    kind: departmentStore
    lat: 48.14694
    lng: 17.12722
    visitMinutes: 60
    description: {en: "Shops and a roof park over the bus station", ko: "버스 터미널 위 쇼핑몰과 옥상 공원"}
