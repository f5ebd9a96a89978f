id: ankara
name: Ankara
nameKo: 앙카라
localName: Ankara
country: TR
area: southern
lat: 39.9208
lng: 32.8541
timezone: Europe/Istanbul
rank: 350
nights: {min: 1, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo]
tastes: [history]
scene: metropolis
palette: autumn
description:
  en: Atatürk's vast mausoleum dominates the capital. Hittite treasures fill an old bazaar below the citadel.
  ko: 아타튀르크의 거대한 영묘가 있는 수도예요. 성채 아래 박물관엔 히타이트 유물이 가득해요.
activities:
  - {en: Anıtkabir, ko: 아타튀르크 영묘}
  - {en: Anatolian museum, ko: 아나톨리아 문명 박물관}
  - {en: Citadel, ko: 앙카라성}
nearby:
  - {name: Beypazarı, nameKo: 베이파자르, lat: 40.1675, lng: 31.9211, travelMinutes: 90}
passInfo:
  mainStation: Ankara Gar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: YHT high-speed trains and sleepers need a reservation.
    ko: YHT 고속 열차와 침대 열차는 예약이 필요해요.
connections:
  - id: istanbul-ankara-train
    mode: train
    operatorId: tcdd
    service: YHT
    calls: {istanbul: 0, ankara: 255}
    fareEur: 20
    isPassCovered: true
    reservationEur: 3
    isApproximate: true
  - id: ankara-bursa-bus
    mode: bus
    operatorId: kamil-koc
    calls: {ankara: 0, bursa: 330}
    fareEur: 17
    isApproximate: true
  - id: ankara-safranbolu-bus
    mode: bus
    operatorId: metro-turizm
    calls: {ankara: 0, safranbolu: 200}
    fareEur: 12
    isApproximate: true
  - id: ankara-cappadocia-bus
    mode: bus
    operatorId: metro-turizm
    calls: {ankara: 0, cappadocia: 285}
    fareEur: 15
    isApproximate: true
places:
  - id: anitkabir
    name: Anıtkabir
    nameKo: 아타튀르크 영묘
    kind: landmark
    lat: 39.925
    lng: 32.83694
    visitMinutes: 90
    description: {en: "The founder's tomb and its honour guard", ko: "국부의 묘와 위병 교대식"}
  - id: museum-of-anatolian-civilizations
    name: Museum of Anatolian Civilizations
    nameKo: 아나톨리아 문명 박물관
    kind: museum
    lat: 39.93833
    lng: 32.86194
    visitMinutes: 120
    description: {en: "From Çatalhöyük to the Hittites", ko: "신석기부터 히타이트까지"}
  - id: ankara-castle
    name: Ankara Castle
    nameKo: 앙카라성
    kind: castle
    lat: 39.94167
    lng: 32.865
    visitMinutes: 60
    description: {en: "Unfenced walls over the red roofs", ko: "붉은 지붕이 내려다보이는 성채"}
  - id: korea-park
    name: Korea Park
    nameKo: 한국 공원
    kind: landmark
    lat: 39.93901
    lng: 32.84162
    visitMinutes: 20
    description: {en: "A pagoda for Turks killed in the Korean War", ko: "한국전 참전 용사를 기리는 탑"}
  - id: kocatepe-mosque
    name: Kocatepe Mosque
    nameKo: 코자테페 모스크
    kind: church
    lat: 39.91667
    lng: 32.86056
    visitMinutes: 30
    description: {en: "Ottoman in style, finished in 1987", ko: "1987년에 완공한 거대한 사원"}
  - id: ethnography-museum
    name: Ethnography Museum
    nameKo: 민족학 박물관
    kind: museum
    lat: 39.93267
    lng: 32.85489
    visitMinutes: 60
    description: {en: "Seljuk woodwork and Anatolian carpets", ko: "셀주크 목공예와 양탄자"}
  - id: tarihi-cicek-lokantasi
    name: Tarihi Çiçek Lokantası
    nameKo: 치체크 로칸타스
    kind: restaurant
    lat: 39.9249
    lng: 32.8522
    visitMinutes: 75
    description: {en: "Ankara lamb and rice", ko: "앙카라식 양고기 밥"}
  - id: karum
    name: Karum
    nameKo: 카룸
    kind: departmentStore
    lat: 39.90041
    lng: 32.86348
    visitMinutes: 45
    description: {en: "Small boutiques near Kuğulu Park", ko: "쿠울루 공원 옆 부티크 쇼핑몰"}
