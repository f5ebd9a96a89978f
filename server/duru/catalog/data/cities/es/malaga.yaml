id: malaga
name: Málaga
nameKo: 말라가
localName: Málaga
country: ES
area: southern
lat: 36.7206
lng: -4.4205
timezone: Europe/Madrid
rank: 64
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [beach, art, food]
scene: harbour
palette: noon
description:
  en: Picasso's birthplace pairs a Moorish fortress with a palm-lined port. Sardines grill on the beach.
  ko: 피카소가 태어난 햇살 가득한 항구예요. 성벽에 올랐다가 해변에서 정어리구이를 맛봐요.
activities:
  - {en: Alcazaba, ko: 알카사바}
  - {en: Picasso Museum, ko: 피카소 미술관}
  - {en: Malagueta beach, ko: 말라게타 해변}
nearby:
  - {name: Nerja, nameKo: 네르하, lat: 36.7455, lng: -3.8765, travelMinutes: 70}
  - {name: Mijas, nameKo: 미하스, lat: 36.596, lng: -4.637, travelMinutes: 60}
  - {name: Ronda, nameKo: 론다, lat: 36.7423, lng: -5.1664, travelMinutes: 120}
passInfo:
  mainStation: Málaga María Zambrano
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
places:
  - id: alcazaba
    name: Alcazaba
    nameKo: 알카사바
    kind: castle
    lat: 36.72118
    lng: -4.41575
    visitMinutes: 90
    description: {en: "Moorish courts and gardens above the port", ko: "항구를 굽어보는 이슬람 요새"}
  - id: picasso-museum
    name: Picasso Museum
    nameKo: 피카소 미술관
    kind: gallery
    lat: 36.72177
    lng: -4.41847
    visitMinutes: 90
    bookAhead: true
    description: {en: "Works from the artist's own family", ko: "가족이 간직해 온 피카소 작품"}
  - id: malaga-cathedral
    name: Málaga Cathedral
    nameKo: 말라가 대성당
    kind: church
    lat: 36.72004
    lng: -4.42012
    visitMinutes: 45
    description: {en: "Nicknamed one-armed for its missing tower", ko: "탑 하나가 미완성인 대성당"}
  - id: gibralfaro
    name: Gibralfaro
    nameKo: 히브랄파로 성
    kind: viewpoint
    lat: 36.72322
    lng: -4.41164
    visitMinutes: 75
    description: {en: "Ramparts over the bullring and the sea", ko: "투우장과 바다가 보이는 성벽"}
  - id: la-malagueta
    name: La Malagueta
    nameKo: 말라게타 해변
    kind: beach
    lat: 36.7172
    lng: -4.40981
    visitMinutes: 120
    description: {en: "The town beach, ten minutes on foot", ko: "도심에서 걸어가는 해변"}
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 36.72119
    lng: -4.41687
    visitMinutes: 25
    closedOn: [mon]
    description: {en: "Free ruins at the Alcazaba's foot", ko: "알카사바 아래 무료 유적"}
  - id: picasso-s-birthplace
    name: Picasso's Birthplace
    nameKo: 피카소 생가
    kind: museum
    lat: 36.7241
    lng: -4.41756
    visitMinutes: 40
    description: {en: "The family flat on Plaza de la Merced", ko: "피카소가 태어난 광장 옆 집"}
  - id: centre-pompidou-malaga
    name: Centre Pompidou Málaga
    nameKo: 퐁피두 센터 말라가
    kind: gallery
    lat: 36.7191
    lng: -4.41263
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Modern art under a coloured cube", ko: "색유리 큐브 아래 현대 미술"}
  - id: muelle-uno
    name: Muelle Uno
    nameKo: 무에예 우노
    kind: district
    lat: 36.71683
    lng: -4.41367
    visitMinutes: 60
    description: {en: "Harbour promenade for the sunset", ko: "노을 보기 좋은 항구 산책로"}
  - id: carmen-thyssen-museum
    name: Carmen Thyssen Museum
    nameKo: 카르멘 티센 미술관
    kind: gallery
    lat: 36.72139
    lng: -4.42278
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Andalusia as 19th-century painters saw it", ko: "19세기 그림 속 안달루시아"}
  - id: museum-of-malaga
    name: Museum of Málaga
    nameKo: 말라가 박물관
    kind: museum
    lat: 36.7199
    lng: -4.41713
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Art and archaeology in the customs palace", ko: "옛 세관의 미술과 고고학"}
  - id: plaza-de-la-merced
    name: Plaza de la Merced
    nameKo: 메르세드 광장
    kind: square
    lat: 36.7233
    lng: -4.41751
    visitMinutes: 20
    description: {en: "Share a bench with a bronze Picasso", ko: "피카소 동상과 나란히 앉는 벤치"}
  - id: la-concepcion-garden
    name: La Concepción Garden
    nameKo: 라 콘셉시온 식물원
    kind: park
    lat: 36.7617
    lng: -4.42641
    visitMinutes: 100
    closedOn: [mon]
    description: {en: "Subtropical jungle with a wisteria arbour", ko: "등나무 터널이 있는 아열대 정원"}
  - id: caminito-del-rey
    name: Caminito del Rey
    nameKo: 왕의 오솔길
    kind: nature
    lat: 36.9159
    lng: -4.7728
    visitMinutes: 330
    closedOn: [mon]
    bookAhead: true
    isExcursion: true
    description: {en: "A boardwalk pinned to a gorge wall", ko: "협곡 절벽에 매단 잔도"}
  - id: automobile-and-fashion-museum
    name: Automobile & Fashion Museum
    nameKo: 자동차 패션 박물관
    kind: museum
    lat: 36.69988
    lng: -4.43851
    visitMinutes: 75
    description: {en: "Classic cars paired with couture", ko: "클래식 카와 오트 쿠튀르"}
  - id: plaza-de-la-constitucion
    name: Plaza de la Constitución
    nameKo: 헌법 광장
    kind: square
    lat: 36.7213
    lng: -4.42221
    visitMinutes: 15
    description: {en: "The old town's central square", ko: "라리오스 거리 끝 중심 광장"}
  - id: el-palo-beach
    name: El Palo Beach
    nameKo: 엘 팔로 해변
    kind: beach
    lat: 36.71807
    lng: -4.35938
    visitMinutes: 120
    description: {en: "Sardines grilled in boats on the sand", ko: "배 위 화덕에 굽는 정어리 꼬치"}
  - id: puerta-oscura-gardens
    name: Puerta Oscura Gardens
    nameKo: 푸에르타 오스쿠라 정원
    kind: park
    lat: 36.72085
    lng: -4.4148
    visitMinutes: 25
    description: {en: "Terraces on the way up to Gibralfaro", ko: "성으로 오르는 길의 계단 정원"}
  - id: interactive-music-museum
    name: Interactive Music Museum
    nameKo: 음악 박물관
    kind: museum
    lat: 36.7234
    lng: -4.41967
    visitMinutes: 60
    description: {en: "Instruments you are asked to play", ko: "직접 연주해 보는 악기 박물관"}
  - id: el-pimpi
    name: El Pimpi
    nameKo: 엘 핌피
    kind: restaurant
    lat: 36.72174
    lng: -4.41791
    visitMinutes: 75
    bookAhead: true
    description: {en: "Sweet wine among signed barrels", ko: "명사들이 서명한 와인 통의 주점"}
  - id: casa-aranda
    name: Casa Aranda
    nameKo: 카사 아란다
    kind: cafe
    lat: 36.72112
    lng: -4.42385
    visitMinutes: 30
    description: {en: "Churros for breakfast since 1932", ko: "1932년부터 튀긴 아침 추로스"}
  - id: antigua-casa-de-guardia
    name: Antigua Casa de Guardia
    nameKo: 안티구아 카사 데 과르디아
    kind: bar
    lat: 36.71781
    lng: -4.42331
    visitMinutes: 30
    description: {en: "Málaga wine from the cask since 1840", ko: "통에서 따라 주는 말라가 와인"}
  - id: meson-lo-gueno
    name: Mesón Lo Güeno
    kind: restaurant
    lat: 36.71927
    lng: -4.42205
    visitMinutes: 75
    description: {en: "Long tapas list just off Larios", ko: "라리오스 옆 오래된 타파스집"}
  - id: la-campana
    name: La Campana
    kind: bar
    lat: 36.72189
    lng: -4.41958
    visitMinutes: 45
    description: {en: "Fried anchovies at a crowded counter", ko: "서서 먹는 멸치튀김"}
  - id: meson-iberico
    name: Mesón Ibérico
    kind: restaurant
    lat: 36.71468
    lng: -4.42391
    visitMinutes: 75
    description: {en: "Iberian ham and market seafood", ko: "이베리코 하몬과 해산물"}
  - id: el-chinitas
    name: El Chinitas
    kind: restaurant
    lat: 36.72039
    lng: -4.42118
    visitMinutes: 75
    description: {en: "Local classics in a tiled dining room", ko: "타일로 꾸민 향토 요리 식당"}
  - id: calle-larios
    name: Calle Larios
    nameKo: 라리오스 거리
    kind: shoppingStreet
    lat: 36.71983
    lng: -4.42162
    visitMinutes: 60
    description: {en: "Marble-paved main shopping street", ko: "대리석이 깔린 중심 쇼핑가"}
  - id: atarazanas-market
    name: Atarazanas Market
    nameKo: 아타라사나스 시장
    kind: market
    lat: 36.71843
    lng: -4.42406
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Almonds and fish behind a Moorish gate", ko: "스테인드글라스가 있는 중앙 시장"}
  - id: calle-nueva
    name: Calle Nueva
    nameKo: 누에바 거리
    kind: shoppingStreet
    lat: 36.71999
    lng: -4.42279
    visitMinutes: 40
    description: {en: "Shoe shops parallel to Larios", ko: "라리오스 옆 신발 가게 골목"}
  - id: el-corte-ingles
    name: El Corte Inglés
    nameKo: 엘 코르테 잉글레스
    kind: departmentStore
    lat: 36.71795
    lng: -4.42896
    visitMinutes: 60
    description: {en: "Department store with a gourmet rooftop", ko: "옥상 식품관이 있는 백화점"}
