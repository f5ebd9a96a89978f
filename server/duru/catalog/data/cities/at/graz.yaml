id: graz
name: Graz
nameKo: 그라츠
localName: Graz
country: AT
area: central
lat: 47.0707
lng: 15.4382
timezone: Europe/Vienna
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [history, food, art]
scene: old-town
palette: sunset
description:
  en: A clock tower looks over red roofs and a blob-shaped art museum. Styrian farms keep the markets well stocked.
  ko: 시계탑 언덕 아래 붉은 지붕 사이로 외계인 같은 미술관이 보여요. 미식의 도시이기도 해요.
activities:
  - {en: Schlossberg, ko: 슐로스베르크}
  - {en: Kunsthaus, ko: 쿤스트하우스}
  - {en: Farmers' market, ko: 농부 시장}
nearby:
  - {name: Maribor, nameKo: 마리보르, lat: 46.5576, lng: 15.6455, travelMinutes: 60}
  - {name: Bärnbach, nameKo: 베른바흐, lat: 47.0714, lng: 15.1279, travelMinutes: 50}
passInfo:
  mainStation: Graz Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet and InterCity reservations are optional; regional trains take none.
    ko: 레일젯과 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: salzburg-graz-train
    mode: train
    operatorId: oebb
    service: IC
    calls: {salzburg: 0, graz: 240}
    fareEur: 40
    isPassCovered: true
    isApproximate: true
places:
  - id: clock-tower
    name: Clock Tower
    nameKo: 그라츠 시계탑
    kind: viewpoint
    lat: 47.07356
    lng: 15.43771
    visitMinutes: 60
    description: {en: "The long hand shows the hours", ko: "긴 바늘이 시를 가리키는 언덕 시계탑"}
  - id: kunsthaus-graz
    name: Kunsthaus Graz
    nameKo: 쿤스트하우스 그라츠
    kind: gallery
    lat: 47.0714
    lng: 15.434
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The blue 'Friendly Alien'", ko: "친근한 외계인이라 불리는 미술관"}
  - id: eggenberg-palace
    name: Eggenberg Palace
    nameKo: 에겐베르크 궁전
    kind: palace
    lat: 47.0739
    lng: 15.3913
    visitMinutes: 120
    description: {en: "365 windows and peacocks on the lawn", ko: "창문 365개와 공작이 있는 궁전"}
  - id: hauptplatz
    name: Hauptplatz
    nameKo: 중앙 광장
    kind: square
    lat: 47.0709
    lng: 15.4383
    visitMinutes: 20
    description: {en: "Stucco fronts and sausage stands", ko: "시청과 소시지 노점이 있는 광장"}
  - id: murinsel
    name: Murinsel
    nameKo: 무어섬
    kind: landmark
    lat: 47.07306
    lng: 15.43444
    visitMinutes: 20
    description: {en: "A steel shell floating in the river", ko: "강 위에 뜬 조개 모양 인공 섬"}
  - id: styrian-armoury
    name: Styrian Armoury
    nameKo: 무기 박물관
    kind: museum
    lat: 47.0696
    lng: 15.4397
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "32,000 weapons, still on their racks", ko: "갑옷과 무기 3만 2천 점"}
  - id: schlossberg
    name: Schlossberg
    nameKo: 슐로스베르크
    kind: park
    lat: 47.07611
    lng: 15.43722
    visitMinutes: 75
    description: {en: "Go up by lift and down by slide", ko: "엘리베이터로 올라 미끄럼틀로 내려와요"}
  - id: graz-cathedral
    name: Graz Cathedral
    nameKo: 그라츠 대성당
    kind: church
    lat: 47.07194
    lng: 15.44222
    visitMinutes: 20
    description: {en: "A 1485 fresco of plagues on its wall", ko: "재앙을 그린 1485년 벽화"}
  - id: mausoleum-of-ferdinand-ii
    name: Mausoleum of Ferdinand II
    nameKo: 페르디난트 2세 영묘
    kind: landmark
    lat: 47.0715
    lng: 15.4427
    visitMinutes: 30
    description: {en: "Turquoise domes over an emperor's tomb", ko: "청록색 돔 아래 황제의 무덤"}
  - id: double-spiral-staircase
    name: Double Spiral Staircase
    nameKo: 이중 나선 계단
    localName: Doppelwendeltreppe
    kind: landmark
    lat: 47.0724
    lng: 15.4425
    visitMinutes: 15
    description: {en: "Two stairs part and meet on every floor", ko: "층마다 헤어졌다 만나는 계단"}
  - id: landhaus-courtyard
    name: Landhaus Courtyard
    nameKo: 란트하우스 안뜰
    kind: landmark
    lat: 47.0696
    lng: 15.4393
    visitMinutes: 15
    description: {en: "Three tiers of Renaissance arcades", ko: "3층 아치 회랑의 르네상스 안뜰"}
  - id: glockenspiel
    name: Glockenspiel
    nameKo: 글로켄슈필
    kind: landmark
    lat: 47.07117
    lng: 15.4413
    visitMinutes: 15
    description: {en: "A carved couple dances three times a day", ko: "하루 세 번 춤추는 목각 인형"}
  - id: graz-opera
    name: Graz Opera
    nameKo: 그라츠 오페라 극장
    kind: theatre
    lat: 47.069
    lng: 15.4456
    visitMinutes: 150
    bookAhead: true
    description: {en: "Neo-baroque, beside a steel Light Sword", ko: "빛의 검 조형물 옆 오페라 극장"}
  - id: stadtpark
    name: Stadtpark
    nameKo: 시립 공원
    kind: park
    lat: 47.07378
    lng: 15.44387
    visitMinutes: 40
    description: {en: "Squirrels and a great iron fountain", ko: "큰 분수와 다람쥐가 있는 공원"}
  - id: joanneum-quarter
    name: Joanneum Quarter
    nameKo: 요아네움 박물관 지구
    kind: museum
    lat: 47.06861
    lng: 15.4375
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Modern art below glass funnels", ko: "유리 깔때기 아래의 미술관 단지"}
  - id: mariatrost-basilica
    name: Mariatrost Basilica
    nameKo: 마리아트로스트 성당
    kind: church
    lat: 47.10722
    lng: 15.49139
    visitMinutes: 60
    description: {en: "A yellow pilgrim church up 216 steps", ko: "216계단 위의 노란 순례 성당"}
  - id: franciscan-church
    name: Franciscan Church
    nameKo: 프란치스코 성당
    kind: church
    lat: 47.07048
    lng: 15.43678
    visitMinutes: 15
    description: {en: "A quiet cloister amid the market lanes", ko: "시장 골목 속 조용한 회랑"}
  - id: mariahilferkirche
    name: Mariahilferkirche
    nameKo: 마리아힐프 성당
    kind: church
    lat: 47.0728
    lng: 15.4332
    visitMinutes: 15
    description: {en: "Twin baroque towers in the hip Lend quarter", ko: "렌트 지구의 바로크 쌍탑"}
  - id: schlossberg-funicular
    name: Schlossberg Funicular
    nameKo: 슐로스베르크 푸니쿨라
    kind: ride
    lat: 47.075
    lng: 15.4353
    visitMinutes: 15
    description: {en: "A glass-roofed ride up a 60% slope", ko: "유리 지붕 열차로 오르는 급경사"}
  - id: painted-house
    name: Painted House
    nameKo: 벽화의 집
    localName: Gemaltes Haus
    kind: landmark
    lat: 47.0708
    lng: 15.43926
    visitMinutes: 10
    description: {en: "Gods and heroes cover the whole front", ko: "신화 그림으로 뒤덮인 건물"}
  - id: der-steirer
    name: Der Steirer
    nameKo: 데어 슈타이러
    kind: restaurant
    lat: 47.06946
    lng: 15.43437
    visitMinutes: 75
    description: {en: "Fried chicken and Styrian tapas", ko: "슈타이어마르크식 치킨과 와인"}
  - id: hofbackerei-edegger-tax
    name: Hofbäckerei Edegger-Tax
    nameKo: 에데거 탁스 제과점
    kind: bakery
    lat: 47.07246
    lng: 15.43969
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Court bakers behind a carved wooden front", ko: "목조 간판이 화려한 황실 빵집"}
  - id: landhauskeller
    name: Landhauskeller
    nameKo: 란트하우스켈러
    kind: restaurant
    lat: 47.06944
    lng: 15.43891
    visitMinutes: 90
    closedOn: [sun]
    description: {en: "Beef dishes in the Renaissance courtyard", ko: "르네상스 안뜰에서 먹는 소고기 요리"}
  - id: glockl-brau
    name: Glöckl Bräu
    nameKo: 글뢰클 브로이
    kind: restaurant
    lat: 47.07129
    lng: 15.44114
    visitMinutes: 75
    description: {en: "House beer under the Glockenspiel", ko: "인형 시계 아래의 맥줏집"}
  - id: die-herzl
    name: Die Herzl
    nameKo: 디 헤르츨
    kind: restaurant
    lat: 47.071
    lng: 15.44031
    visitMinutes: 75
    description: {en: "An old wine tavern with pumpkin-oil salads", ko: "호박씨 오일 샐러드를 내는 옛 주점"}
  - id: ginko
    name: Ginko
    nameKo: 깅코
    kind: restaurant
    lat: 47.06563
    lng: 15.44433
    visitMinutes: 50
    closedOn: [sun]
    description: {en: "A vegetarian buffet, priced by weight", ko: "무게로 계산하는 채식 뷔페"}
  - id: kaiser-josef-market
    name: Kaiser-Josef Market
    nameKo: 카이저 요제프 시장
    kind: market
    lat: 47.06853
    lng: 15.44668
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Morning stalls with pumpkin-seed oil", ko: "호박씨 오일을 파는 아침 농부 시장"}
  - id: kastner-and-ohler
    name: Kastner & Öhler
    nameKo: 카스트너 운트 욀러
    kind: departmentStore
    lat: 47.0718
    lng: 15.4372
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Go up for the roof-terrace view", ko: "옥상 전망이 좋은 백화점"}
  - id: herrengasse
    name: Herrengasse
    nameKo: 헤렌가세
    kind: shoppingStreet
    lat: 47.06967
    lng: 15.4403
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "The main street, shared with trams", ko: "트램이 지나는 중심 쇼핑가"}
  - id: lendplatz-market
    name: Lendplatz Market
    nameKo: 렌트 광장 시장
    kind: market
    lat: 47.07489
    lng: 15.43099
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Farm produce and small bars", ko: "농산물과 작은 바가 모인 장터"}
