id: cappadocia
name: Cappadocia
nameKo: 카파도키아
localName: Kapadokya
aliases: [괴레메, Göreme, Goreme]
country: TR
area: southern
lat: 38.6431
lng: 34.8289
timezone: Europe/Istanbul
rank: 53
nights: {min: 2, usual: 3, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, romance, history]
scene: cliffs
palette: sunrise
description:
  en: Balloons rise over valleys of rock chimneys at dawn. Sleep in a cave hotel and explore cities dug underground.
  ko: 새벽이면 기암 계곡 위로 열기구가 떠올라요. 동굴 호텔에서 자고 지하 도시를 탐험해요.
activities:
  - {en: Balloon flight, ko: 열기구 투어}
  - {en: Underground city, ko: 지하 도시}
  - {en: Rose Valley, ko: 로즈 밸리}
nearby:
  - {name: Avanos, nameKo: 아바노스, lat: 38.715, lng: 34.8467, travelMinutes: 15}
  - {name: Ürgüp, nameKo: 위르귀프, lat: 38.6296, lng: 34.912, travelMinutes: 15}
places:
  - id: goreme-open-air-museum
    name: Göreme Open-Air Museum
    nameKo: 괴레메 야외 박물관
    kind: museum
    lat: 38.64005
    lng: 34.84538
    visitMinutes: 120
    description: {en: "Frescoed churches cut into the rock", ko: "바위를 파서 만든 벽화 교회들"}
  - id: sunrise-point
    name: Sunrise Point
    nameKo: 괴레메 선라이즈 포인트
    kind: viewpoint
    lat: 38.65492
    lng: 34.82824
    visitMinutes: 60
    description: {en: "Watch the balloons lift off at dawn", ko: "새벽 열기구를 보는 마을 뒤 언덕"}
  - id: derinkuyu-underground-city
    name: Derinkuyu Underground City
    nameKo: 데린쿠유 지하 도시
    kind: ruins
    lat: 38.3734
    lng: 34.73503
    visitMinutes: 150
    isExcursion: true
    description: {en: "Eight levels of tunnels, low and narrow", ko: "지하 8층까지 내려가는 피난 도시"}
  - id: uchisar-castle
    name: Uçhisar Castle
    nameKo: 우치히사르성
    kind: viewpoint
    lat: 38.6303
    lng: 34.8053
    visitMinutes: 60
    description: {en: "A hollowed rock, the highest lookout", ko: "가장 높은 곳에 솟은 바위 요새"}
  - id: pasabag
    name: Paşabağ
    nameKo: 파샤바 계곡
    kind: nature
    lat: 38.6778
    lng: 34.8547
    visitMinutes: 60
    description: {en: "Mushroom rocks, nicknamed Smurf Village", ko: "스머프 마을이라 불리는 버섯 바위"}
  - id: rose-valley
    name: Rose Valley
    nameKo: 로즈 밸리
    kind: nature
    lat: 38.65608
    lng: 34.84945
    visitMinutes: 120
    description: {en: "The cliffs turn pink at sunset", ko: "해 질 녘 분홍빛으로 물드는 계곡"}
  - id: love-valley
    name: Love Valley
    nameKo: 러브 밸리
    kind: nature
    lat: 38.6585
    lng: 34.82412
    visitMinutes: 75
    description: {en: "Tall stone pillars under the balloon route", ko: "열기구가 지나는 돌기둥 계곡"}
  - id: pigeon-valley
    name: Pigeon Valley
    nameKo: 비둘기 계곡
    kind: nature
    lat: 38.63969
    lng: 34.82244
    visitMinutes: 90
    description: {en: "A walk past dovecotes to Uçhisar", ko: "비둘기집 바위 사이를 걷는 길"}
  - id: ihlara-valley
    name: Ihlara Valley
    nameKo: 으흘라라 계곡
    kind: nature
    lat: 38.2575
    lng: 34.29528
    visitMinutes: 240
    isExcursion: true
    description: {en: "A riverside canyon walk on the Green Tour", ko: "그린 투어로 걷는 초록 협곡"}
  - id: dark-church
    name: Dark Church
    nameKo: 어둠의 교회
    kind: church
    lat: 38.6387
    lng: 34.84627
    visitMinutes: 20
    description: {en: "The best-kept frescoes, on a separate ticket", ko: "색이 가장 선명하게 남은 벽화"}
  - id: kaymakli-underground-city
    name: Kaymaklı Underground City
    nameKo: 카이마클르 지하 도시
    kind: ruins
    lat: 38.46
    lng: 34.75227
    visitMinutes: 120
    isExcursion: true
    description: {en: "Stables, kitchens and rolling stone doors", ko: "돌문과 부엌이 남은 지하 도시"}
  - id: guray-museum
    name: Güray Museum
    nameKo: 귀라이 도자기 박물관
    kind: museum
    lat: 38.71044
    lng: 34.83492
    visitMinutes: 60
    description: {en: "Avanos pottery in underground halls", ko: "지하 동굴의 아바노스 도자기"}
  - id: dibek
    name: Dibek
    nameKo: 디베크
    kind: restaurant
    lat: 38.64256
    lng: 34.82907
    visitMinutes: 90
    bookAhead: true
    description: {en: "Pottery kebab, eaten on floor cushions", ko: "좌식으로 먹는 항아리 케밥"}
  - id: topdeck-cave
    name: Topdeck Cave
    nameKo: 톱덱 케이브
    kind: restaurant
    lat: 38.64176
    lng: 34.82766
    visitMinutes: 75
    bookAhead: true
    description: {en: "A family's cooking in a small cave", ko: "작은 동굴에서 먹는 가정식"}
  - id: kebapzade
    name: Kebapzade
    nameKo: 케밥자데
    kind: restaurant
    lat: 38.64442
    lng: 34.83173
    visitMinutes: 75
    description: {en: "Charcoal kebabs with plenty of meze", ko: "밑반찬이 푸짐한 숯불 케밥"}
  - id: galerie-ikman
    name: Galerie Ikman
    nameKo: 갤러리 이크만
    kind: store
    lat: 38.6446
    lng: 34.8325
    visitMinutes: 30
    description: {en: "The courtyard hung with carpets; photos cost", ko: "사진 명소가 된 카펫 가게"}
