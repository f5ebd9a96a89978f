id: dresden
name: Dresden
nameKo: 드레스덴
localName: Dresden
country: DE
area: central
lat: 51.0504
lng: 13.7373
timezone: Europe/Berlin
rank: 46
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [art, history, romance]
scene: river-city
palette: dusk
description:
  en: Baroque domes, rebuilt stone by stone, line the Elbe. December brings one of Germany's oldest Christmas markets.
  ko: 폐허에서 되살린 바로크 건축이 엘베강을 따라 이어져요. 12월에는 크리스마스 마켓이 열려요.
activities:
  - {en: Zwinger, ko: 츠빙거 궁전}
  - {en: Frauenkirche, ko: 성모 교회}
  - {en: Brühl's Terrace, ko: 브륄의 테라스}
nearby:
  - {name: Bad Schandau, nameKo: 바트샨다우, lat: 50.9175, lng: 14.1547, travelMinutes: 45}
  - {name: Meissen, nameKo: 마이센, lat: 51.1636, lng: 13.4719, travelMinutes: 35}
passInfo:
  mainStation: Dresden Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC reservations are optional within Germany; some international trains require one in summer.
    ko: 독일 안에서는 ICE와 IC 예약이 선택이에요. 일부 국제선은 여름에 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: zwinger
    name: Zwinger
    nameKo: 츠빙거 궁전
    kind: palace
    lat: 51.05306
    lng: 13.73389
    visitMinutes: 60
    description: {en: "Baroque pavilions round a fountain court", ko: "왕관 문과 분수 정원의 바로크 궁전"}
  - id: frauenkirche
    name: Frauenkirche
    nameKo: 성모 교회
    kind: church
    lat: 51.05194
    lng: 13.74167
    visitMinutes: 60
    description: {en: "Rebuilt with its own blackened stones", ko: "그을린 돌을 맞춰 다시 세운 교회"}
  - id: old-masters-picture-gallery
    name: Old Masters Picture Gallery
    nameKo: 알테 마이스터 회화관
    kind: gallery
    lat: 51.05338
    lng: 13.73466
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Raphael's Sistine Madonna and two Vermeers", ko: "라파엘로의 시스티나 성모"}
  - id: procession-of-princes
    name: Procession of Princes
    nameKo: 군주의 행렬
    localName: Fürstenzug
    kind: landmark
    lat: 51.0527
    lng: 13.7392
    visitMinutes: 15
    description: {en: "A 102 m mural in Meissen tiles", ko: "도자기 타일로 만든 102m 벽화"}
  - id: bruhls-terrace
    name: Brühl's Terrace
    nameKo: 브륄의 테라스
    kind: viewpoint
    lat: 51.05343
    lng: 13.74021
    visitMinutes: 30
    description: {en: "The 'Balcony of Europe' above the Elbe", ko: "엘베강 위 유럽의 발코니"}
  - id: semperoper
    name: Semperoper
    nameKo: 젬퍼 오페라 극장
    kind: theatre
    lat: 51.05444
    lng: 13.73528
    visitMinutes: 60
    bookAhead: true
    description: {en: "Tour by day or hear the Staatskapelle", ko: "바그너가 지휘하던 오페라 극장"}
  - id: dresden-castle
    name: Dresden Castle
    nameKo: 레지덴츠 궁전
    kind: palace
    lat: 51.05256
    lng: 13.73716
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "Armour, Ottoman tents and state rooms", ko: "작센 왕가의 갑옷과 접견실"}
  - id: green-vault
    name: Green Vault
    nameKo: 녹색 금고
    kind: museum
    lat: 51.0528
    lng: 13.7364
    visitMinutes: 90
    closedOn: [tue]
    bookAhead: true
    description: {en: "Augustus the Strong's treasure rooms", ko: "아우구스트 강건왕의 보물관"}
  - id: dresden-cathedral
    name: Dresden Cathedral
    nameKo: 궁정 성당
    kind: church
    lat: 51.05349
    lng: 13.73735
    visitMinutes: 20
    description: {en: "78 saints stand along the roofline", ko: "성인상 78개가 지붕을 두른 성당"}
  - id: augustus-bridge
    name: Augustus Bridge
    nameKo: 아우구스투스 다리
    kind: viewpoint
    lat: 51.05526
    lng: 13.73957
    visitMinutes: 20
    description: {en: "Cross it for the skyline at dusk", ko: "구시가 야경이 가장 예쁜 다리"}
  - id: albertinum
    name: Albertinum
    nameKo: 알베르티눔
    kind: gallery
    lat: 51.0519
    lng: 13.7444
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "From Caspar David Friedrich to Richter", ko: "프리드리히부터 리히터까지"}
  - id: kunsthofpassage
    name: Kunsthofpassage
    nameKo: 쿤스트호프 파사주
    kind: district
    lat: 51.0678
    lng: 13.7547
    visitMinutes: 30
    description: {en: "Courtyards with musical drainpipes", ko: "빗물 홈통이 악기가 되는 안뜰"}
  - id: pillnitz-palace
    name: Pillnitz Palace
    nameKo: 필니츠 궁전
    kind: palace
    lat: 51.0089
    lng: 13.8702
    visitMinutes: 150
    description: {en: "Chinoiserie, reached by paddle steamer", ko: "증기선으로 가는 중국풍 여름 궁전"}
  - id: moritzburg-castle
    name: Moritzburg Castle
    nameKo: 모리츠부르크성
    kind: castle
    lat: 51.16757
    lng: 13.67961
    visitMinutes: 210
    isExcursion: true
    description: {en: "A hunting palace in the middle of a lake", ko: "호수 한가운데 뜬 사냥 별궁"}
  - id: golden-rider
    name: Golden Rider
    nameKo: 황금 기마상
    kind: landmark
    lat: 51.05811
    lng: 13.74135
    visitMinutes: 10
    description: {en: "Augustus in gold leaf, facing Poland", ko: "금박을 입힌 아우구스트 왕"}
  - id: grosser-garten
    name: Großer Garten
    nameKo: 그로서 가르텐
    kind: park
    lat: 51.0375
    lng: 13.76306
    visitMinutes: 75
    description: {en: "A baroque park with a miniature railway", ko: "꼬마 기차가 다니는 바로크 공원"}
  - id: kreuzkirche
    name: Kreuzkirche
    nameKo: 십자가 교회
    kind: church
    lat: 51.04872
    lng: 13.73919
    visitMinutes: 30
    description: {en: "Home of an 800-year-old boys' choir", ko: "800년 된 소년 합창단의 교회"}
  - id: porcelain-collection
    name: Porcelain Collection
    nameKo: 도자기 박물관
    kind: museum
    lat: 51.0522
    lng: 13.7346
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Life-size Meissen animals", ko: "마이센 도자기로 빚은 동물들"}
  - id: military-history-museum
    name: Military History Museum
    nameKo: 군사 역사 박물관
    kind: museum
    lat: 51.0784
    lng: 13.76
    visitMinutes: 120
    closedOn: [wed]
    description: {en: "Libeskind's wedge cuts through an arsenal", ko: "쐐기가 건물을 가르는 전쟁 박물관"}
  - id: blue-wonder
    name: Blue Wonder
    nameKo: 블라우에스 분더 다리
    localName: Blaues Wunder
    kind: landmark
    lat: 51.05361
    lng: 13.81083
    visitMinutes: 30
    description: {en: "An 1893 steel bridge below the villas", ko: "언덕 저택 아래의 1893년 철교"}
  - id: german-hygiene-museum
    name: German Hygiene Museum
    nameKo: 독일 위생 박물관
    kind: museum
    lat: 51.0443
    lng: 13.7466
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The human body and the Transparent Woman", ko: "투명 인체 모형으로 유명한 곳"}
  - id: coselpalais
    name: Coselpalais
    nameKo: 코젤팔레
    kind: cafe
    lat: 51.05212
    lng: 13.74257
    visitMinutes: 45
    description: {en: "Eierschecke cake beside the Frauenkirche", ko: "성모 교회 옆 궁전의 치즈케이크"}
  - id: sophienkeller
    name: Sophienkeller
    nameKo: 조피엔켈러
    kind: restaurant
    lat: 51.0519
    lng: 13.7355
    visitMinutes: 75
    description: {en: "Saxon roasts in a costumed cellar", ko: "옛 복장 직원이 내는 작센 요리"}
  - id: pulverturm
    name: Pulverturm
    nameKo: 풀버투름
    kind: restaurant
    lat: 51.0524
    lng: 13.7425
    visitMinutes: 75
    description: {en: "Suckling pig in the old powder tower", ko: "옛 화약고에서 먹는 통돼지 구이"}
  - id: gansedieb
    name: Gänsedieb
    nameKo: 겐제디프
    kind: restaurant
    lat: 51.04905
    lng: 13.73994
    visitMinutes: 75
    description: {en: "Goose dishes near the Kreuzkirche", ko: "십자가 교회 옆 거위 요리 전문점"}
  - id: raskolnikoff
    name: Raskolnikoff
    nameKo: 라스콜니코프
    kind: restaurant
    lat: 51.06436
    lng: 13.75495
    visitMinutes: 75
    description: {en: "Pelmeni in a bohemian courtyard", ko: "예술가 동네 안뜰의 러시아 만두"}
  - id: curry-and-co
    name: Curry & Co.
    nameKo: 커리 앤 코
    kind: restaurant
    lat: 51.06575
    lng: 13.75574
    visitMinutes: 20
    description: {en: "Currywurst with a choice of sauces", ko: "소스를 골라 먹는 커리부어스트"}
  - id: pfunds-molkerei
    name: Pfunds Molkerei
    nameKo: 푼츠 유제품 가게
    kind: store
    lat: 51.0637
    lng: 13.7596
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "A dairy shop tiled from floor to ceiling", ko: "천장까지 타일로 꾸민 치즈 가게"}
  - id: prager-strasse
    name: Prager Straße
    nameKo: 프라거 거리
    kind: shoppingStreet
    lat: 51.045
    lng: 13.736
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The mall-lined walk from the station", ko: "중앙역에서 이어지는 쇼핑 거리"}
  - id: altmarkt-galerie
    name: Altmarkt-Galerie
    nameKo: 알트마르크트 갤러리
    kind: departmentStore
    lat: 51.0497
    lng: 13.7358
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "200 shops beside the Christmas market square", ko: "구시장 광장 옆 대형 쇼핑몰"}
  - id: neustadter-markthalle
    name: Neustädter Markthalle
    nameKo: 노이슈타트 시장
    kind: market
    lat: 51.0597
    lng: 13.7443
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "An iron-galleried hall from 1899", ko: "1899년에 지은 철골 실내 시장"}
