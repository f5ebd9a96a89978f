id: copenhagen
name: Copenhagen
nameKo: 코펜하겐
localName: København
country: DK
area: northern
lat: 55.678
lng: 12.576
timezone: Europe/Copenhagen
rank: 48
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [food, art, shopping]
scene: harbour
palette: noon
description:
  en: Bicycles, bakeries and design shops surround a harbour clean enough to swim in. Tivoli glows at night.
  ko: 자전거와 빵집, 디자인 숍이 일상인 항구 도시예요. 밤에는 티볼리 공원에 불이 켜져요.
activities:
  - {en: Nyhavn, ko: 뉘하운}
  - {en: Tivoli, ko: 티볼리 공원}
  - {en: Design shops, ko: 디자인 숍}
nearby:
  - {name: Louisiana Museum, nameKo: 루이지애나 미술관, lat: 55.9694, lng: 12.5431, travelMinutes: 45}
  - {name: Helsingør, nameKo: 헬싱외르, lat: 56.036, lng: 12.613, travelMinutes: 45}
  - {name: Malmö, nameKo: 말뫼, lat: 55.605, lng: 13.001, travelMinutes: 40}
passInfo:
  mainStation: København H
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains to Stockholm, and to Hamburg in summer, need a reservation; domestic trains do not.
    ko: 스톡홀름행과 여름철 함부르크행은 예약이 필요하고 국내선은 예약 없이 타요.
places:
  - id: nyhavn
    name: Nyhavn
    nameKo: 뉘하운
    kind: district
    lat: 55.67987
    lng: 12.59041
    visitMinutes: 45
    description: {en: "Painted quay houses where canal boats leave", ko: "운하 투어가 떠나는 색색의 부두"}
  - id: tivoli-gardens
    name: Tivoli Gardens
    nameKo: 티볼리 공원
    kind: amusement
    lat: 55.67361
    lng: 12.56833
    visitMinutes: 180
    description: {en: "An 1843 fun park; closed between seasons", ko: "1843년의 놀이공원, 시즌제 운영"}
  - id: the-little-mermaid
    name: The Little Mermaid
    nameKo: 인어공주 동상
    kind: landmark
    lat: 55.69286
    lng: 12.59926
    visitMinutes: 20
    description: {en: "Andersen's heroine on a harbour rock", ko: "바닷가 바위 위의 안데르센 주인공"}
  - id: rosenborg-castle
    name: Rosenborg Castle
    nameKo: 로센보르성
    kind: castle
    lat: 55.68566
    lng: 12.57748
    visitMinutes: 90
    description: {en: "Crown jewels in a Renaissance summer house", ko: "왕관 보석이 있는 르네상스 성"}
  - id: amalienborg
    name: Amalienborg
    nameKo: 아말리엔보르 궁전
    kind: palace
    lat: 55.68403
    lng: 12.59333
    visitMinutes: 60
    description: {en: "The guard changes daily at noon", ko: "매일 정오의 근위병 교대식"}
  - id: christiansborg-palace
    name: Christiansborg Palace
    nameKo: 크리스티안스보르 궁전
    kind: palace
    lat: 55.67583
    lng: 12.57889
    visitMinutes: 90
    description: {en: "State rooms and a free tower view", ko: "왕실 접견실과 무료 전망탑"}
  - id: round-tower
    name: Round Tower
    nameKo: 라운드 타워
    kind: viewpoint
    lat: 55.68137
    lng: 12.57579
    visitMinutes: 40
    description: {en: "A spiral ramp instead of stairs", ko: "계단 대신 나선 경사로로 올라요"}
  - id: ny-carlsberg-glyptotek
    name: Ny Carlsberg Glyptotek
    nameKo: 글립토테크 미술관
    kind: gallery
    lat: 55.6725
    lng: 12.57194
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Rodin and Gauguin around a palm court", ko: "야자수 정원을 품은 미술관"}
  - id: louisiana-museum
    name: Louisiana Museum
    nameKo: 루이지애나 미술관
    kind: gallery
    lat: 55.96944
    lng: 12.54306
    visitMinutes: 240
    closedOn: [mon]
    isExcursion: true
    description: {en: "Sculpture lawns on the edge of the sea", ko: "바다를 마주한 조각 정원 미술관"}
  - id: church-of-our-saviour
    name: Church of Our Saviour
    nameKo: 구세주 교회
    kind: church
    lat: 55.67278
    lng: 12.59389
    visitMinutes: 60
    bookAhead: true
    description: {en: "The stairs wind up the outside of the spire", ko: "첨탑 바깥을 도는 나선 계단"}
  - id: designmuseum-danmark
    name: Designmuseum Danmark
    nameKo: 디자인 박물관
    kind: museum
    lat: 55.68638
    lng: 12.59335
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The story of the Danish chair", ko: "덴마크 의자의 모든 것"}
  - id: freetown-christiania
    name: Freetown Christiania
    nameKo: 크리스티아니아
    kind: district
    lat: 55.67359
    lng: 12.59971
    visitMinutes: 60
    description: {en: "A self-built commune on the old ramparts", ko: "주민이 직접 지은 자치 마을"}
  - id: marble-church
    name: Marble Church
    nameKo: 프레데릭 교회
    kind: church
    lat: 55.685
    lng: 12.58944
    visitMinutes: 20
    description: {en: "A huge green dome behind the palace", ko: "왕궁 뒤의 거대한 초록 돔"}
  - id: kastellet
    name: Kastellet
    nameKo: 카스텔레 요새
    kind: park
    lat: 55.69161
    lng: 12.59357
    visitMinutes: 40
    description: {en: "Star-shaped ramparts with a windmill", ko: "풍차가 있는 별 모양 요새"}
  - id: national-museum-of-denmark
    name: National Museum of Denmark
    nameKo: 덴마크 국립 박물관
    kind: museum
    lat: 55.67472
    lng: 12.57472
    visitMinutes: 120
    description: {en: "Viking silver and the Sun Chariot", ko: "바이킹 유물과 태양 마차"}
  - id: national-gallery-of-denmark
    name: National Gallery of Denmark
    nameKo: 덴마크 국립 미술관
    kind: gallery
    lat: 55.68889
    lng: 12.57861
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Hammershøi's quiet rooms and fine Matisses", ko: "함메르쇠이와 마티스"}
  - id: black-diamond
    name: Black Diamond
    nameKo: 블랙 다이아몬드
    kind: landmark
    lat: 55.67383
    lng: 12.58221
    visitMinutes: 30
    description: {en: "The Royal Library's glittering harbour wing", ko: "물가에서 빛나는 왕립 도서관"}
  - id: grundtvigs-church
    name: Grundtvig's Church
    nameKo: 그룬트비 교회
    kind: church
    lat: 55.71658
    lng: 12.53361
    visitMinutes: 30
    description: {en: "A pipe organ of a façade in yellow brick", ko: "파이프 오르간을 닮은 벽돌 교회"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 코펜하겐 식물원
    kind: park
    lat: 55.68694
    lng: 12.57389
    visitMinutes: 45
    description: {en: "Spiral stairs inside an 1874 palm house", ko: "나선 계단이 있는 유리 온실"}
  - id: city-hall-square
    name: City Hall Square
    nameKo: 시청 광장
    kind: square
    lat: 55.67528
    lng: 12.57028
    visitMinutes: 20
    description: {en: "Andersen's statue gazes at Tivoli", ko: "티볼리를 바라보는 안데르센 동상"}
  - id: thorvaldsens-museum
    name: Thorvaldsens Museum
    nameKo: 토르발센 미술관
    kind: museum
    lat: 55.67669
    lng: 12.57827
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "White marbles against deep-coloured walls", ko: "짙은 색 벽 앞의 하얀 조각"}
  - id: gefion-fountain
    name: Gefion Fountain
    nameKo: 게피온 분수
    kind: landmark
    lat: 55.68931
    lng: 12.59763
    visitMinutes: 10
    description: {en: "A goddess ploughs with four oxen", ko: "황소 네 마리를 모는 여신"}
  - id: christianshavn
    name: Christianshavn
    nameKo: 크리스티안스하운
    kind: district
    lat: 55.67361
    lng: 12.59306
    visitMinutes: 60
    description: {en: "Houseboats on a quiet Dutch-style canal", ko: "하우스보트가 뜬 조용한 운하"}
  - id: assistens-cemetery
    name: Assistens Cemetery
    nameKo: 아시스텐스 묘지
    kind: park
    lat: 55.69111
    lng: 12.54889
    visitMinutes: 45
    description: {en: "Andersen's grave, in a park for picnics", ko: "안데르센이 잠든 공원 묘지"}
  - id: torvehallerne
    name: Torvehallerne
    nameKo: 토르브할렌
    kind: foodMarket
    lat: 55.68388
    lng: 12.56957
    visitMinutes: 60
    description: {en: "Open sandwiches and coffee in two glass halls", ko: "스뫼레브뢰와 커피의 유리 시장"}
  - id: conditori-la-glace
    name: Conditori La Glace
    nameKo: 라 글라스
    kind: cafe
    lat: 55.67859
    lng: 12.57359
    visitMinutes: 45
    description: {en: "Layer cakes since 1870", ko: "1870년부터 이어온 케이크 가게"}
  - id: sankt-peders-bageri
    name: Sankt Peders Bageri
    nameKo: 상크트 페데르스 베이커리
    kind: bakery
    lat: 55.67913
    lng: 12.56921
    visitMinutes: 20
    description: {en: "Giant cinnamon snails on Wednesdays", ko: "수요일의 대형 시나몬 롤"}
  - id: reffen
    name: Reffen
    nameKo: 레펜
    kind: foodMarket
    lat: 55.69323
    lng: 12.61119
    visitMinutes: 90
    description: {en: "Waterside street food, mainly in summer", ko: "여름에 좋은 물가의 야외 푸드 마켓"}
  - id: schonnemann
    name: Schønnemann
    nameKo: 쇠네만
    kind: restaurant
    lat: 55.68282
    lng: 12.57602
    visitMinutes: 90
    bookAhead: true
    description: {en: "Herring and aquavit lunches since 1877", ko: "1877년부터 이어온 청어 점심"}
  - id: ruby
    name: Ruby
    kind: bar
    lat: 55.67669
    lng: 12.57662
    visitMinutes: 60
    description: {en: "Cocktails in an unmarked canal apartment", ko: "간판 없는 운하 옆 칵테일 바"}
  - id: perchs-tea-room
    name: Perch's Tea Room
    nameKo: 페르크스 티룸
    kind: cafe
    lat: 55.68069
    lng: 12.57887
    visitMinutes: 60
    bookAhead: true
    description: {en: "Scones above the royal tea merchant", ko: "왕실 납품 찻집의 스콘"}
  - id: stroget
    name: Strøget
    nameKo: 스트뢰에
    kind: shoppingStreet
    lat: 55.67834
    lng: 12.57709
    visitMinutes: 60
    description: {en: "Over a kilometre of car-free shopping", ko: "1km 넘게 이어지는 보행자 거리"}
  - id: illums-bolighus
    name: Illums Bolighus
    nameKo: 일룸스 볼리후스
    kind: departmentStore
    lat: 55.6789
    lng: 12.57861
    visitMinutes: 60
    description: {en: "Four floors of Nordic home design", ko: "네 개 층의 북유럽 리빙 디자인"}
  - id: royal-copenhagen
    name: Royal Copenhagen
    nameKo: 로얄 코펜하겐
    kind: store
    lat: 55.67895
    lng: 12.57904
    visitMinutes: 30
    description: {en: "Hand-painted blue porcelain flagship", ko: "손으로 그린 푸른 도자기 본점"}
  - id: magasin-du-nord
    name: Magasin du Nord
    nameKo: 마가신 백화점
    kind: departmentStore
    lat: 55.6793
    lng: 12.5847
    visitMinutes: 60
    description: {en: "Danish fashion and a basement food hall", ko: "덴마크 패션과 지하 식품관"}
  - id: georg-jensen
    name: Georg Jensen
    nameKo: 조지 젠슨
    kind: store
    lat: 55.67899
    lng: 12.5793
    visitMinutes: 30
    description: {en: "Sculptural silver and tableware", ko: "조각 같은 은제품과 식기"}
