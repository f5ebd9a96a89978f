id: tartu
name: Tartu
nameKo: 타르투
localName: Tartu
country: EE
area: eastern
lat: 58.3801
lng: 26.7223
timezone: Europe/Tallinn
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: spring
description:
  en: A fountain of kissing students sums up this university town. The national museum rises from a Soviet runway.
  ko: 키스하는 학생 분수가 상징인 대학 도시예요. 옛 소련 활주로 위에 국립 박물관이 있어요.
activities:
  - {en: National Museum, ko: 국립 박물관}
  - {en: Toome Hill, ko: 토메 언덕}
nearby:
  - {name: Otepää, nameKo: 오테패, lat: 58.0583, lng: 26.4967, travelMinutes: 50}
connections:
  - id: tallinn-tartu-train
    mode: train
    operatorId: elron
    calls: {tallinn: 0, tartu: 125}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
  - id: tartu-riga-bus
    mode: bus
    operatorId: lux-express
    calls: {tartu: 0, riga: 225}
    fareEur: 20
    isApproximate: true
places:
  - id: town-hall-square
    name: Town Hall Square
    nameKo: 시청 광장
    kind: square
    lat: 58.38
    lng: 26.72178
    visitMinutes: 30
    description: {en: "The Kissing Students and a leaning house", ko: "키스하는 학생 분수의 광장"}
  - id: estonian-national-museum
    name: Estonian National Museum
    nameKo: 에스토니아 국립 박물관
    kind: museum
    lat: 58.39531
    lng: 26.74411
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "A glass ramp on a Soviet airfield", ko: "옛 활주로에서 솟은 박물관"}
  - id: tartu-cathedral
    name: Tartu Cathedral
    nameKo: 타르투 대성당 터
    kind: ruins
    lat: 58.38019
    lng: 26.715
    visitMinutes: 45
    description: {en: "Brick ruins with towers to climb", ko: "탑에 오를 수 있는 벽돌 폐허"}
  - id: st-johns-church
    name: St John's Church
    nameKo: 성 요한 교회
    kind: church
    lat: 58.38278
    lng: 26.72028
    visitMinutes: 20
    description: {en: "A thousand medieval terracotta figures", ko: "중세 테라코타 조각 천여 점"}
  - id: werner
    name: Werner
    nameKo: 베르너
    kind: cafe
    lat: 58.38053
    lng: 26.72112
    visitMinutes: 45
    description: {en: "The professors' cake shop since 1895", ko: "1895년부터 교수들이 찾던 카페"}
  - id: pussirohukelder
    name: Püssirohukelder
    nameKo: 화약고 펍
    kind: bar
    lat: 58.37921
    lng: 26.71907
    visitMinutes: 60
    description: {en: "A pub in a soaring gunpowder cellar", ko: "천장 높은 옛 화약고 맥줏집"}
  - id: tartu-market-hall
    name: Tartu Market Hall
    nameKo: 타르투 시장
    kind: market
    lat: 58.3793
    lng: 26.7288
    visitMinutes: 30
    description: {en: "Smoked meats behind a bronze pig", ko: "청동 돼지가 지키는 실내 시장"}
