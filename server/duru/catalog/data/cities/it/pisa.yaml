id: pisa
name: Pisa
nameKo: 피사
localName: Pisa
country: IT
area: southern
lat: 43.719
lng: 10.4
timezone: Europe/Rome
rank: 69
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, art]
scene: cathedral
palette: noon
description:
  en: The tower really does lean, beside a white cathedral on a lawn. Half a day covers it and the riverside.
  ko: 잔디 광장 위 사탑은 사진보다 더 기울어 보여요. 피렌체에서 반나절이면 다녀와요.
activities:
  - {en: Leaning Tower, ko: 피사의 사탑}
  - {en: Cathedral, ko: 피사 대성당}
  - {en: Arno walk, ko: 아르노 강변}
nearby:
  - {name: Lucca, nameKo: 루카, lat: 43.8435, lng: 10.504, travelMinutes: 30}
passInfo:
  mainStation: Pisa Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
places:
  - id: leaning-tower
    name: Leaning Tower
    nameKo: 피사의 사탑
    kind: landmark
    lat: 43.72301
    lng: 10.39662
    visitMinutes: 60
    bookAhead: true
    description: {en: "Timed climb; no children under eight", ko: "예약하고 오르는 기운 탑"}
  - id: pisa-cathedral
    name: Pisa Cathedral
    nameKo: 피사 대성당
    kind: church
    lat: 43.72329
    lng: 10.3955
    visitMinutes: 40
    description: {en: "Striped marble and Pisano's pulpit", ko: "줄무늬 대리석과 피사노의 설교단"}
  - id: baptistery
    name: Baptistery
    nameKo: 산 조반니 세례당
    kind: church
    lat: 43.72327
    lng: 10.3942
    visitMinutes: 30
    description: {en: "Staff sing to show off the echo", ko: "메아리 시연을 들려주는 세례당"}
  - id: camposanto
    name: Camposanto
    nameKo: 캄포산토
    kind: landmark
    lat: 43.724
    lng: 10.39495
    visitMinutes: 30
    description: {en: "Cloister with the Triumph of Death", ko: "죽음의 승리 벽화가 있는 회랑"}
  - id: knights-square
    name: Knights' Square
    nameKo: 카발리에리 광장
    kind: square
    lat: 43.71944
    lng: 10.4
    visitMinutes: 20
    description: {en: "Vasari's patterned university façade", ko: "바사리가 꾸민 명문 대학 광장"}
  - id: santa-maria-della-spina
    name: Santa Maria della Spina
    nameKo: 산타 마리아 델라 스피나 성당
    kind: church
    lat: 43.71524
    lng: 10.39673
    visitMinutes: 15
    description: {en: "A tiny spiky chapel on the Arno", ko: "아르노강 변의 작은 고딕 성당"}
  - id: botanic-garden
    name: Botanic Garden
    nameKo: 피사 식물원
    kind: park
    lat: 43.71984
    lng: 10.39718
    visitMinutes: 45
    description: {en: "Founded in 1544, steps from the tower", ko: "사탑 옆 1544년 대학 식물원"}
  - id: tuttomondo
    name: Tuttomondo
    nameKo: 키스 해링 벽화
    kind: landmark
    lat: 43.71111
    lng: 10.3975
    visitMinutes: 10
    description: {en: "Keith Haring's mural near the station", ko: "기차역 근처 키스 해링의 대작"}
  - id: san-matteo-museum
    name: San Matteo Museum
    nameKo: 산 마테오 미술관
    kind: gallery
    lat: 43.7152
    lng: 10.40775
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Painted crosses and a Masaccio", ko: "중세 십자가와 마사초의 그림"}
  - id: gelateria-de-coltelli
    name: Gelateria De' Coltelli
    nameKo: 데 콜텔리
    kind: dessert
    lat: 43.7167
    lng: 10.39839
    visitMinutes: 20
    description: {en: "Seasonal gelato on the riverbank", ko: "강변의 제철 젤라토"}
  - id: il-montino
    name: Il Montino
    nameKo: 일 몬티노
    kind: restaurant
    lat: 43.71813
    lng: 10.40159
    visitMinutes: 30
    description: {en: "Chickpea cecina and pizza slices", ko: "병아리콩 부침 체치나"}
  - id: l-ostellino
    name: L'Ostellino
    kind: restaurant
    lat: 43.72017
    lng: 10.39742
    visitMinutes: 30
    description: {en: "Big Tuscan sandwiches near the tower", ko: "사탑 근처 푸짐한 파니니"}
  - id: borgo-stretto
    name: Borgo Stretto
    nameKo: 보르고 스트레토
    kind: shoppingStreet
    lat: 43.71743
    lng: 10.40224
    visitMinutes: 40
    description: {en: "Arcaded shops north of the river", ko: "회랑 아래 이어지는 상점가"}
