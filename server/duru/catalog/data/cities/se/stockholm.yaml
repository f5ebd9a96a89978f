id: stockholm
name: Stockholm
nameKo: 스톡홀름
localName: Stockholm
country: SE
area: northern
lat: 59.3275
lng: 18.0675
timezone: Europe/Stockholm
rank: 49
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [history, art, shopping, nature]
scene: harbour
palette: golden
description:
  en: Fourteen islands are joined by bridges and ferries. Break the museum days with coffee and a bun.
  ko: 열네 개의 섬을 다리와 배로 오가는 도시예요. 커피와 시나몬 번으로 피카를 즐겨 보세요.
activities:
  - {en: Gamla Stan, ko: 감라스탄}
  - {en: Vasa Museum, ko: 바사 박물관}
  - {en: Metro art, ko: 지하철 예술}
nearby:
  - {name: Uppsala, nameKo: 웁살라, lat: 59.8586, lng: 17.6389, travelMinutes: 40}
  - {name: Vaxholm, nameKo: 박스홀름, lat: 59.4023, lng: 18.3532, travelMinutes: 60}
passInfo:
  mainStation: Stockholm Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
places:
  - id: gamla-stan
    name: Gamla Stan
    nameKo: 감라스탄
    kind: district
    lat: 59.325
    lng: 18.07083
    visitMinutes: 90
    description: {en: "The medieval island of ochre lanes", ko: "노란 골목이 얽힌 중세의 섬"}
  - id: vasa-museum
    name: Vasa Museum
    nameKo: 바사 박물관
    kind: museum
    lat: 59.32807
    lng: 18.09139
    visitMinutes: 90
    description: {en: "A whole warship that sank in 1628", ko: "1628년에 가라앉은 전함 그대로"}
  - id: stockholm-city-hall
    name: Stockholm City Hall
    nameKo: 스톡홀름 시청사
    kind: landmark
    lat: 59.32754
    lng: 18.05416
    visitMinutes: 60
    description: {en: "The Nobel banquet halls, by guided tour", ko: "노벨상 만찬장을 투어로 봐요"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 스톡홀름 왕궁
    kind: palace
    lat: 59.32667
    lng: 18.07167
    visitMinutes: 90
    description: {en: "State rooms and a midday guard parade", ko: "정오 무렵의 근위병 교대식"}
  - id: skansen
    name: Skansen
    nameKo: 스칸센
    kind: museum
    lat: 59.32445
    lng: 18.101
    visitMinutes: 180
    description: {en: "Old Swedish farms, with elk and bears", ko: "옛 농가와 북유럽 동물의 민속촌"}
  - id: fotografiska
    name: Fotografiska
    nameKo: 포토그라피스카
    kind: gallery
    lat: 59.31797
    lng: 18.08485
    visitMinutes: 90
    description: {en: "Late-opening photo shows and a harbour view", ko: "밤늦게까지 여는 사진 미술관"}
  - id: abba-the-museum
    name: ABBA The Museum
    nameKo: 아바 박물관
    kind: museum
    lat: 59.325
    lng: 18.09639
    visitMinutes: 90
    bookAhead: true
    description: {en: "Costumes, and a stage to sing on", ko: "무대 의상을 보고 노래도 불러요"}
  - id: nobel-prize-museum
    name: Nobel Prize Museum
    nameKo: 노벨상 박물관
    kind: museum
    lat: 59.32522
    lng: 18.07083
    visitMinutes: 60
    description: {en: "Laureates' keepsakes and signed café chairs", ko: "수상자의 기증품과 서명한 의자"}
  - id: monteliusvagen
    name: Monteliusvägen
    nameKo: 몬텔리우스베겐
    kind: viewpoint
    lat: 59.32071
    lng: 18.06034
    visitMinutes: 30
    description: {en: "A cliff path facing City Hall at sunset", ko: "시청사 너머 노을을 보는 절벽 길"}
  - id: drottningholm-palace
    name: Drottningholm Palace
    nameKo: 드로트닝홀름 궁전
    kind: palace
    lat: 59.32169
    lng: 17.88638
    visitMinutes: 210
    isExcursion: true
    description: {en: "The royal home, reachable by lake steamer", ko: "배를 타고 가는 왕실 거처"}
  - id: t-centralen
    name: T-Centralen
    nameKo: T-센트랄렌역
    kind: landmark
    lat: 59.3314
    lng: 18.0603
    visitMinutes: 20
    description: {en: "Blue vines painted on a cave-like platform", ko: "푸른 덩굴을 그린 동굴 승강장"}
  - id: moderna-museet
    name: Moderna Museet
    nameKo: 현대 미술관
    kind: gallery
    lat: 59.32639
    lng: 18.08361
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Picasso and Dalí on a quiet island", ko: "조용한 섬의 피카소와 달리"}
  - id: nationalmuseum
    name: Nationalmuseum
    nameKo: 국립 미술관
    kind: gallery
    lat: 59.32861
    lng: 18.07806
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Carl Larsson and five centuries of design", ko: "칼 라르손과 스웨덴 디자인"}
  - id: storkyrkan
    name: Storkyrkan
    nameKo: 스톡홀름 대성당
    kind: church
    lat: 59.32583
    lng: 18.07056
    visitMinutes: 30
    description: {en: "A wooden St George fights his dragon", ko: "용과 싸우는 성 게오르기우스 상"}
  - id: nordic-museum
    name: Nordic Museum
    nameKo: 북방 민족 박물관
    kind: museum
    lat: 59.32917
    lng: 18.09333
    visitMinutes: 90
    description: {en: "Everyday Nordic life in a palatial hall", ko: "궁전 같은 건물의 북유럽 생활사"}
  - id: riddarholmen-church
    name: Riddarholmen Church
    nameKo: 리다르홀름 교회
    kind: church
    lat: 59.32472
    lng: 18.06472
    visitMinutes: 30
    description: {en: "Royal tombs under a cast-iron spire", ko: "철제 첨탑 아래의 왕실 묘"}
  - id: kungstradgarden
    name: Kungsträdgården
    nameKo: 왕의 정원
    kind: park
    lat: 59.33194
    lng: 18.07111
    visitMinutes: 30
    description: {en: "Cherry blossom in April, skating in winter", ko: "봄에는 벚꽃, 겨울에는 스케이트"}
  - id: junibacken
    name: Junibacken
    nameKo: 유니바켄
    kind: museum
    lat: 59.32944
    lng: 18.08889
    visitMinutes: 120
    description: {en: "Ride a train through Pippi's stories", ko: "삐삐의 동화 속을 달리는 기차"}
  - id: skogskyrkogarden
    name: Skogskyrkogården
    nameKo: 숲의 묘지
    kind: park
    lat: 59.27556
    lng: 18.09944
    visitMinutes: 75
    description: {en: "A World Heritage cemetery among pines", ko: "세계유산이 된 소나무 숲 묘지"}
  - id: royal-armoury
    name: Royal Armoury
    nameKo: 왕실 무기고
    kind: museum
    lat: 59.32667
    lng: 18.07306
    visitMinutes: 45
    description: {en: "Coronation coaches in the palace cellars", ko: "왕궁 지하의 황금 마차"}
  - id: swedish-history-museum
    name: Swedish History Museum
    nameKo: 스웨덴 역사 박물관
    kind: museum
    lat: 59.33472
    lng: 18.09028
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A vault of gold and Viking finds", ko: "황금의 방과 바이킹 유물"}
  - id: millesgarden
    name: Millesgården
    nameKo: 밀레스 조각 공원
    kind: gallery
    lat: 59.35861
    lng: 18.12139
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Bronzes flying on columns above the water", ko: "기둥 위를 나는 청동 조각"}
  - id: grona-lund
    name: Gröna Lund
    nameKo: 그뢰나 룬드
    kind: amusement
    lat: 59.32306
    lng: 18.09611
    visitMinutes: 180
    description: {en: "Waterside coasters and summer concerts", ko: "물가의 놀이공원과 여름 공연"}
  - id: ostermalms-saluhall
    name: Östermalms Saluhall
    nameKo: 외스테르말름 시장
    kind: foodMarket
    lat: 59.33597
    lng: 18.0777
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Shrimp toast in an 1888 brick hall", ko: "1888년 벽돌 시장의 새우 토스트"}
  - id: vete-katten
    name: Vete-Katten
    nameKo: 베테카텐
    kind: cafe
    lat: 59.334
    lng: 18.0585
    visitMinutes: 45
    description: {en: "Princess cake and buns since 1928", ko: "1928년부터 이어온 피카 명소"}
  - id: pelikan
    name: Pelikan
    nameKo: 펠리칸
    kind: restaurant
    lat: 59.3107
    lng: 18.0769
    visitMinutes: 75
    description: {en: "Meatballs in a high-ceilinged beer hall", ko: "옛 비어홀에서 먹는 미트볼"}
  - id: chokladkoppen
    name: Chokladkoppen
    nameKo: 쇼클라드코펜
    kind: cafe
    lat: 59.32496
    lng: 18.0703
    visitMinutes: 45
    description: {en: "Bowls of hot chocolate on Stortorget", ko: "광장에서 마시는 사발 핫초콜릿"}
  - id: hotorgshallen
    name: Hötorgshallen
    nameKo: 회토리에트 시장
    kind: foodMarket
    lat: 59.33441
    lng: 18.06252
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Go downstairs for the fish soup", ko: "지하 시장의 생선 수프"}
  - id: prinsen
    name: Prinsen
    kind: restaurant
    lat: 59.33443
    lng: 18.0733
    visitMinutes: 75
    description: {en: "Swedish classics in an 1897 artists' haunt", ko: "1897년에 문을 연 스웨덴 요리점"}
  - id: gondolen
    name: Gondolen
    nameKo: 곤돌렌
    kind: restaurant
    lat: 59.31959
    lng: 18.07313
    visitMinutes: 90
    bookAhead: true
    description: {en: "Dinner in a bridge high above Slussen", ko: "공중 다리에 매달린 전망 식당"}
  - id: nk
    name: NK
    nameKo: NK 백화점
    kind: departmentStore
    lat: 59.33308
    lng: 18.06981
    visitMinutes: 60
    description: {en: "The grand store for Swedish glass and fashion", ko: "스웨덴 유리와 패션의 백화점"}
  - id: drottninggatan
    name: Drottninggatan
    nameKo: 드로트닝가탄
    kind: shoppingStreet
    lat: 59.33194
    lng: 18.06333
    visitMinutes: 60
    description: {en: "The long pedestrian high street", ko: "길게 뻗은 보행자 쇼핑 거리"}
  - id: designtorget
    name: Designtorget
    nameKo: 디자인토리에트
    kind: store
    lat: 59.33229
    lng: 18.06557
    visitMinutes: 30
    description: {en: "Clever small gifts by Swedish designers", ko: "스웨덴 디자이너의 재치 있는 소품"}
  - id: acne-studios
    name: Acne Studios
    nameKo: 아크네 스튜디오
    kind: store
    lat: 59.33321
    lng: 18.07381
    visitMinutes: 30
    description: {en: "The label's flagship in its home city", ko: "고향에서 만나는 플래그십 매장"}
  - id: ahlens-city
    name: Åhléns City
    nameKo: 올렌스 시티
    kind: departmentStore
    lat: 59.33232
    lng: 18.06157
    visitMinutes: 60
    description: {en: "Everyday Nordic homeware by the station", ko: "중앙역 옆 실속형 백화점"}
