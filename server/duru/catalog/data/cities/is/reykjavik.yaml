id: reykjavik
name: Reykjavík
nameKo: 레이캬비크
localName: Reykjavík
aliases: [Reykjavik, 레이캬빅, 아이슬란드]
country: IS
area: northern
lat: 64.1466
lng: -21.9426
timezone: Atlantic/Reykjavik
rank: 52
nights: {min: 2, usual: 4, max: 5}
bestMonths: [2, 3, 6, 7, 8, 9, 10]
suits: [solo, couple, friends]
tastes: [nature, nightlife]
scene: arctic
palette: night
description:
  en: Bright tin roofs cluster under a basalt-shaped church. Geysers, falls and lagoons are a day out.
  ko: 알록달록한 지붕 위로 주상절리를 닮은 교회가 솟아 있어요. 폭포와 온천 여행의 출발점이에요.
activities:
  - {en: Golden Circle, ko: 골든 서클}
  - {en: Blue Lagoon, ko: 블루 라군}
  - {en: Northern lights, ko: 오로라}
nearby:
  - {name: Þingvellir, nameKo: 싱벨리르, lat: 64.2559, lng: -21.1299, travelMinutes: 45}
  - {name: Gullfoss, nameKo: 굴포스, lat: 64.3273, lng: -20.1194, travelMinutes: 100}
  - {name: Blue Lagoon, nameKo: 블루 라군, lat: 63.8792, lng: -22.4455, travelMinutes: 50}
places:
  - id: hallgrimskirkja
    name: Hallgrímskirkja
    nameKo: 할그림스키르캬
    kind: church
    lat: 64.14194
    lng: -21.92694
    visitMinutes: 45
    description: {en: "A lift climbs the tower for the roof view", ko: "색색의 지붕이 보이는 교회 탑"}
  - id: blue-lagoon
    name: Blue Lagoon
    nameKo: 블루 라군
    kind: spa
    lat: 63.8792
    lng: -22.44552
    visitMinutes: 240
    bookAhead: true
    isExcursion: true
    description: {en: "Milky water in lava; check eruption notices", ko: "용암 지대 온천, 화산 공지 확인"}
  - id: thingvellir
    name: Þingvellir
    nameKo: 싱벨리르 국립공원
    kind: nature
    lat: 64.25806
    lng: -21.125
    visitMinutes: 180
    isExcursion: true
    description: {en: "Walk the rift between two continents", ko: "두 대륙판 사이를 걸어요"}
  - id: gullfoss
    name: Gullfoss
    nameKo: 굴포스
    kind: nature
    lat: 64.32733
    lng: -20.1194
    visitMinutes: 120
    isExcursion: true
    description: {en: "A double fall into a narrow canyon", ko: "협곡으로 쏟아지는 2단 폭포"}
  - id: strokkur
    name: Strokkur
    nameKo: 스트로쿠르 간헐천
    kind: nature
    lat: 64.31268
    lng: -20.30075
    visitMinutes: 90
    isExcursion: true
    description: {en: "Erupts every five to ten minutes", ko: "5~10분마다 솟는 물기둥"}
  - id: harpa
    name: Harpa
    nameKo: 하르파
    kind: theatre
    lat: 64.15028
    lng: -21.9325
    visitMinutes: 60
    description: {en: "A concert hall of honeycomb glass", ko: "벌집 유리의 공연장"}
  - id: sun-voyager
    name: Sun Voyager
    nameKo: 선 보야저
    kind: landmark
    lat: 64.1476
    lng: -21.92231
    visitMinutes: 15
    description: {en: "A steel dream boat facing Mount Esja", ko: "바다를 향한 강철 배 조각"}
  - id: perlan
    name: Perlan
    nameKo: 페를란
    kind: museum
    lat: 64.12923
    lng: -21.91945
    visitMinutes: 120
    description: {en: "An indoor ice cave and an aurora show", ko: "실내 얼음 동굴과 오로라 쇼"}
  - id: tjornin
    name: Tjörnin
    nameKo: 트외르닌 호수
    kind: park
    lat: 64.14453
    lng: -21.94263
    visitMinutes: 30
    description: {en: "Swans beside the city hall", ko: "시청 옆 백조의 호수"}
  - id: national-museum-of-iceland
    name: National Museum of Iceland
    nameKo: 아이슬란드 국립 박물관
    kind: museum
    lat: 64.1419
    lng: -21.94811
    visitMinutes: 90
    description: {en: "From the Viking settlers to today", ko: "바이킹 정착부터 오늘까지"}
  - id: videy
    name: Viðey
    nameKo: 비데이섬
    kind: nature
    lat: 64.16609
    lng: -21.85378
    visitMinutes: 150
    description: {en: "Birds and Yoko Ono's tower of light", ko: "오노 요코의 빛의 탑이 있는 섬"}
  - id: baejarins-beztu-pylsur
    name: Bæjarins Beztu Pylsur
    nameKo: 바이야린스 베즈튀
    kind: restaurant
    lat: 64.14821
    lng: -21.9377
    visitMinutes: 15
    description: {en: "Lamb hot dogs since 1937", ko: "1937년부터 파는 양고기 핫도그"}
  - id: messinn
    name: Messinn
    nameKo: 메신
    kind: restaurant
    lat: 64.14662
    lng: -21.93777
    visitMinutes: 75
    description: {en: "Arctic char served in the pan", ko: "팬째 나오는 북극 곤들매기"}
  - id: laugavegur
    name: Laugavegur
    nameKo: 라우가베구르 거리
    kind: shoppingStreet
    lat: 64.1461
    lng: -21.931
    visitMinutes: 60
    description: {en: "Wool sweaters and outdoor brands", ko: "양모 스웨터와 아웃도어 매장"}
  - id: kolaportid
    name: Kolaportið
    nameKo: 콜라포르티드 벼룩시장
    kind: market
    lat: 64.14889
    lng: -21.93861
    visitMinutes: 45
    closedOn: [mon, tue, wed, thu, fri]
    description: {en: "A weekend market with shark to taste", ko: "삭힌 상어도 맛보는 주말 시장"}
