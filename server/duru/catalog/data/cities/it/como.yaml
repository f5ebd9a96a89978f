id: como
name: Como
nameKo: 코모
localName: Como
aliases: [Lake Como, 꼬모, 코모 호수]
country: IT
area: southern
lat: 45.8115
lng: 9.083
timezone: Europe/Rome
rank: 74
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, nature, villages]
scene: alpine-lake
palette: spring
description:
  en: The gateway to a lake of villas and terraced gardens. Ferries zigzag north to Bellagio and Varenna.
  ko: 알프스 자락 호숫가에 우아한 빌라가 늘어서 있어요. 페리를 타고 작은 마을을 돌아봐요.
activities:
  - {en: Lake ferry, ko: 호수 페리}
  - {en: Brunate funicular, ko: 브루나테 푸니쿨라}
  - {en: Villa gardens, ko: 빌라 정원}
nearby:
  - {name: Bellagio, nameKo: 벨라조, lat: 45.9875, lng: 9.2617, travelMinutes: 50}
  - {name: Lugano, nameKo: 루가노, lat: 46.0101, lng: 8.96, travelMinutes: 35}
passInfo:
  mainStation: Como San Giovanni
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EuroCity trains to Switzerland need a reservation; regional trains to Milan do not.
    ko: 스위스행 유로시티는 예약이 필요하고 밀라노행 지역 열차는 예약 없이 타요.
places:
  - id: como-cathedral
    name: Como Cathedral
    nameKo: 코모 대성당
    kind: church
    lat: 45.8118
    lng: 9.08366
    visitMinutes: 30
    description: {en: "Gothic front under a baroque dome", ko: "고딕 정면에 얹은 바로크 돔"}
  - id: brunate-funicular
    name: Brunate Funicular
    nameKo: 브루나테 푸니쿨라
    kind: ride
    lat: 45.81767
    lng: 9.08286
    visitMinutes: 75
    description: {en: "Seven minutes up to the lake panorama", ko: "7분이면 닿는 호수 전망"}
  - id: villa-del-balbianello
    name: Villa del Balbianello
    nameKo: 빌라 델 발비아넬로
    kind: palace
    lat: 45.9651
    lng: 9.2025
    visitMinutes: 240
    closedOn: [mon, wed]
    bookAhead: true
    isExcursion: true
    description: {en: "The Star Wars villa on its promontory", ko: "스타워즈를 찍은 호숫가 빌라"}
  - id: villa-olmo
    name: Villa Olmo
    nameKo: 빌라 올모
    kind: park
    lat: 45.81896
    lng: 9.06537
    visitMinutes: 45
    description: {en: "Free gardens at the end of the lake walk", ko: "호반 산책로 끝 무료 정원"}
  - id: volta-lighthouse
    name: Volta Lighthouse
    nameKo: 볼타 등대
    kind: viewpoint
    lat: 45.82606
    lng: 9.10046
    visitMinutes: 60
    description: {en: "Alpine views above Brunate", ko: "알프스까지 보이는 산 위 등대"}
  - id: tempio-voltiano
    name: Tempio Voltiano
    nameKo: 볼타 기념관
    kind: museum
    lat: 45.8148
    lng: 9.07522
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Honours the inventor of the battery", ko: "전지를 발명한 볼타의 기념관"}
  - id: life-electric
    name: Life Electric
    nameKo: 라이프 일렉트릭
    kind: landmark
    lat: 45.81539
    lng: 9.08025
    visitMinutes: 20
    description: {en: "Libeskind's sculpture at the pier's end", ko: "방파제 끝 호수 위 조형물"}
  - id: sant-abbondio
    name: Sant'Abbondio
    nameKo: 산타본디오 성당
    kind: church
    lat: 45.80245
    lng: 9.0805
    visitMinutes: 30
    description: {en: "Romanesque church with a painted apse", ko: "푸른 벽화의 로마네스크 성당"}
  - id: san-fedele
    name: San Fedele
    nameKo: 산 페델레 성당
    kind: church
    lat: 45.80974
    lng: 9.08426
    visitMinutes: 20
    description: {en: "On the old town's prettiest square", ko: "목조 가옥 광장의 옛 성당"}
  - id: il-solito-posto
    name: Il Solito Posto
    kind: restaurant
    lat: 45.80967
    lng: 9.08186
    visitMinutes: 75
    description: {en: "Lake fish in an old-town dining room", ko: "구시가에서 먹는 호수 생선"}
  - id: il-birrificio-di-como
    name: Il Birrificio di Como
    kind: bar
    lat: 45.78948
    lng: 9.08272
    visitMinutes: 45
    description: {en: "House-brewed beer and grills", ko: "직접 빚은 맥주와 그릴 요리"}
  - id: via-vitani
    name: Via Vitani
    nameKo: 비타니 거리
    kind: shoppingStreet
    lat: 45.81115
    lng: 9.08096
    visitMinutes: 30
    description: {en: "Small boutiques on a medieval lane", ko: "중세 골목의 작은 부티크"}
