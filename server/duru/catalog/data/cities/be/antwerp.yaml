id: antwerp
name: Antwerp
nameKo: 안트베르펜
localName: Antwerpen
aliases: [앤트워프, 안트워프, Anvers]
country: BE
area: western
lat: 51.2205
lng: 4.4003
timezone: Europe/Brussels
rank: 105
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [art, shopping, history]
scene: cathedral
palette: golden
description:
  en: You arrive in a station built like a cathedral. Rubens, diamonds and fashion fill the rest of the day.
  ko: 대성당 같은 중앙역에서 여행이 시작돼요. 루벤스와 패션, 플랜더스의 개의 도시예요.
activities:
  - {en: Rubens altarpieces, ko: 루벤스 제단화}
  - {en: Central Station, ko: 중앙역}
  - {en: Fashion district, ko: 패션 거리}
nearby:
  - {name: Mechelen, nameKo: 메헬렌, lat: 51.028, lng: 4.48, travelMinutes: 20}
  - {name: Ghent, nameKo: 겐트, lat: 51.0543, lng: 3.722, travelMinutes: 55}
passInfo:
  mainStation: Antwerpen-Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar and TGV need a reservation; Belgian InterCity trains do not.
    ko: 유로스타와 TGV는 예약이 필요하고 벨기에 인터시티는 예약 없이 타요.
places:
  - id: cathedral-of-our-lady
    name: Cathedral of Our Lady
    nameKo: 성모 마리아 대성당
    kind: church
    lat: 51.22027
    lng: 4.40025
    visitMinutes: 60
    description: {en: "The Rubens that Nello longed to see", ko: "네로가 보고 싶어 한 루벤스 그림"}
  - id: antwerp-central-station
    name: Antwerp Central Station
    nameKo: 안트베르펜 중앙역
    kind: landmark
    lat: 51.21694
    lng: 4.42111
    visitMinutes: 30
    description: {en: "A marble hall under a 75 m dome", ko: "거대한 돔 아래의 대리석 역사"}
  - id: grote-markt
    name: Grote Markt
    nameKo: 그로터 마르크트
    kind: square
    lat: 51.22111
    lng: 4.39972
    visitMinutes: 30
    description: {en: "Guild houses around the Brabo fountain", ko: "브라보 분수와 길드 하우스"}
  - id: mas
    name: MAS
    nameKo: MAS 박물관
    kind: museum
    lat: 51.22892
    lng: 4.40467
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Escalators climb to a free roof view", ko: "옥상 전망대가 무료인 붉은 탑"}
  - id: royal-museum-of-fine-arts
    name: Royal Museum of Fine Arts
    nameKo: 왕립 미술관
    kind: gallery
    lat: 51.20882
    lng: 4.39435
    visitMinutes: 120
    description: {en: "Rubens and Ensor in old and new halls", ko: "루벤스와 앙소르의 대작"}
  - id: plantin-moretus-museum
    name: Plantin-Moretus Museum
    nameKo: 플랑탱 모레투스 박물관
    kind: museum
    lat: 51.21829
    lng: 4.39816
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The oldest printing presses in the world", ko: "세계에서 가장 오래된 인쇄기"}
  - id: rubenshuis
    name: Rubenshuis
    nameKo: 루벤스의 집
    kind: museum
    lat: 51.21722
    lng: 4.40944
    visitMinutes: 60
    closedOn: [wed]
    description: {en: "The painter's garden and a visitor centre", ko: "화가의 정원과 체험 전시관"}
  - id: het-steen
    name: Het Steen
    nameKo: 스테인성
    kind: castle
    lat: 51.22278
    lng: 4.3975
    visitMinutes: 30
    description: {en: "A riverside castle with a roof terrace", ko: "옥상 테라스가 있는 강변 성"}
  - id: antwerp-city-hall
    name: Antwerp City Hall
    nameKo: 안트베르펜 시청사
    kind: landmark
    lat: 51.22139
    lng: 4.39944
    visitMinutes: 15
    description: {en: "A Renaissance front hung with flags", ko: "깃발로 덮인 르네상스 시청"}
  - id: momu
    name: MoMu
    nameKo: 모무 패션 박물관
    kind: museum
    lat: 51.217
    lng: 4.39957
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Belgian fashion, from the Antwerp Six on", ko: "앤트워프 식스와 벨기에 패션"}
  - id: st-charles-borromeo-church
    name: St Charles Borromeo Church
    nameKo: 성 카롤루스 보로메우스 성당
    kind: church
    lat: 51.22096
    lng: 4.40478
    visitMinutes: 20
    description: {en: "Baroque decoration directed by Rubens", ko: "루벤스가 장식을 맡은 바로크 성당"}
  - id: vlaeykensgang
    name: Vlaeykensgang
    nameKo: 플라이켄스강 골목
    kind: district
    lat: 51.22042
    lng: 4.39954
    visitMinutes: 15
    description: {en: "A hidden alley from 1591", ko: "1591년에 생긴 숨은 골목"}
  - id: port-house
    name: Port House
    nameKo: 항만청
    kind: landmark
    lat: 51.2411
    lng: 4.4072
    visitMinutes: 20
    description: {en: "Zaha Hadid's glass ship on a fire station", ko: "자하 하디드의 유리 배 건물"}
  - id: antwerp-zoo
    name: Antwerp Zoo
    nameKo: 안트베르펜 동물원
    kind: park
    lat: 51.21639
    lng: 4.42333
    visitMinutes: 150
    description: {en: "An 1843 zoo next to the station", ko: "중앙역 옆의 1843년 동물원"}
  - id: st-pauls-church
    name: St Paul's Church
    nameKo: 성 바울 성당
    kind: church
    lat: 51.2239
    lng: 4.4013
    visitMinutes: 30
    description: {en: "Flemish masters and a Calvary garden", ko: "플랑드르 명화와 조각 정원"}
  - id: middelheim-museum
    name: Middelheim Museum
    nameKo: 미델하임 조각 공원
    kind: park
    lat: 51.18139
    lng: 4.41347
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A free park of modern sculpture", ko: "무료 야외 조각 미술관"}
  - id: st-james-church
    name: St James' Church
    nameKo: 성 야고보 성당
    kind: church
    lat: 51.22021
    lng: 4.41056
    visitMinutes: 30
    description: {en: "Rubens is buried behind the altar", ko: "루벤스가 잠든 성당"}
  - id: snijders-and-rockox-house
    name: Snijders & Rockox House
    nameKo: 로콕스 저택
    kind: museum
    lat: 51.22167
    lng: 4.40611
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Flemish paintings in a mayor's home", ko: "옛 시장의 저택과 플랑드르 회화"}
  - id: groenplaats
    name: Groenplaats
    nameKo: 흐룬 광장
    kind: square
    lat: 51.21917
    lng: 4.40167
    visitMinutes: 20
    description: {en: "Rubens's statue under the cathedral spire", ko: "대성당을 등진 루벤스 동상"}
  - id: handelsbeurs
    name: Handelsbeurs
    nameKo: 옛 증권 거래소
    kind: landmark
    lat: 51.2195
    lng: 4.406
    visitMinutes: 20
    description: {en: "A neo-Gothic trading hall under glass", ko: "유리 지붕 아래의 고딕 회랑"}
  - id: vleeshuis
    name: Vleeshuis
    nameKo: 플레이스하위스
    kind: landmark
    lat: 51.22271
    lng: 4.39917
    visitMinutes: 15
    description: {en: "The butchers' hall, striped like bacon", ko: "베이컨 줄무늬의 정육 길드 회관"}
  - id: den-engel
    name: Den Engel
    kind: bar
    lat: 51.22163
    lng: 4.39965
    visitMinutes: 60
    description: {en: "A bolleke of local ale on the main square", ko: "광장에서 마시는 지역 에일"}
  - id: bourla
    name: Bourla
    kind: restaurant
    lat: 51.21617
    lng: 4.40832
    visitMinutes: 75
    description: {en: "A brasserie terrace beside the theatre", ko: "극장 옆 테라스 브라스리"}
  - id: hoffys
    name: Hoffy's
    kind: restaurant
    lat: 51.21278
    lng: 4.42002
    visitMinutes: 75
    description: {en: "Yiddish dishes in the diamond quarter", ko: "다이아몬드 지구의 유대 요리"}
  - id: elfde-gebod
    name: Elfde Gebod
    nameKo: 엘프더 헤보트
    kind: bar
    lat: 51.22072
    lng: 4.40147
    visitMinutes: 60
    description: {en: "Abbey beers among rows of saints' statues", ko: "성상에 둘러싸여 마시는 맥주"}
  - id: frituur-no-1
    name: Frituur No. 1
    nameKo: 프리튀르 넘버 원
    kind: restaurant
    lat: 51.22044
    lng: 4.39897
    visitMinutes: 20
    description: {en: "Late-night fries off the Grote Markt", ko: "밤늦게까지 여는 감자튀김집"}
  - id: de-koninck-brewery
    name: De Koninck Brewery
    nameKo: 더 코닝크 양조장
    kind: bar
    lat: 51.1995
    lng: 4.416
    visitMinutes: 90
    description: {en: "The city brewery, with cheese next door", ko: "치즈를 곁들이는 도시 양조장"}
  - id: aahaar
    name: Aahaar
    kind: restaurant
    lat: 51.21518
    lng: 4.41759
    visitMinutes: 60
    description: {en: "An Indian vegetarian buffet near the station", ko: "중앙역 근처 인도 채식 뷔페"}
  - id: meir
    name: Meir
    nameKo: 메이르 거리
    kind: shoppingStreet
    lat: 51.21806
    lng: 4.40861
    visitMinutes: 60
    description: {en: "Big brands behind ornate façades", ko: "화려한 건물의 대표 쇼핑 거리"}
  - id: stadsfeestzaal
    name: Stadsfeestzaal
    nameKo: 스타츠페이스트잘
    kind: departmentStore
    lat: 51.2176
    lng: 4.4111
    visitMinutes: 30
    description: {en: "A mall in a gold-leafed ballroom", ko: "금박 연회장을 고친 쇼핑몰"}
  - id: dries-van-noten
    name: Dries Van Noten
    nameKo: 드리스 반 노튼
    kind: store
    lat: 51.2165
    lng: 4.39942
    visitMinutes: 30
    description: {en: "The designer's home store, the Modepaleis", ko: "디자이너의 고향 본점"}
  - id: the-chocolate-line
    name: The Chocolate Line
    nameKo: 초콜릿 라인
    kind: store
    lat: 51.21778
    lng: 4.40861
    visitMinutes: 20
    description: {en: "Daring pralines in Napoleon's palace", ko: "옛 궁전에서 파는 이색 프랄린"}
