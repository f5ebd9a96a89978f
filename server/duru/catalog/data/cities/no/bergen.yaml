id: bergen
name: Bergen
nameKo: 베르겐
localName: Bergen
country: "NO"
area: northern
lat: 60.394
lng: 5.325
timezone: Europe/Oslo
rank: 112
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8]
suits: [solo, couple, family]
tastes: [nature, history, food]
scene: fjord
palette: autumn
description:
  en: Crooked wooden wharves sit between seven mountains. Fjord boats leave from beside the fish market.
  ko: 일곱 산에 둘러싸인 항구에 목조 상관이 늘어서 있어요. 피오르 여행의 관문이에요.
activities:
  - {en: Bryggen, ko: 브뤼겐}
  - {en: Fløyen funicular, ko: 플뢰엔 전망대}
  - {en: Fjord cruise, ko: 피오르 크루즈}
nearby:
  - {name: Voss, nameKo: 보스, lat: 60.629, lng: 6.417, travelMinutes: 75}
  - {name: Flåm, nameKo: 플롬, lat: 60.8628, lng: 7.1137, travelMinutes: 165}
passInfo:
  mainStation: Bergen
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reserve long-distance trains ahead; they fill up in summer.
    ko: 장거리 열차는 미리 예약하세요. 여름에는 자리가 빨리 차요.
places:
  - id: bryggen
    name: Bryggen
    nameKo: 브뤼겐
    kind: district
    lat: 60.3975
    lng: 5.32333
    visitMinutes: 75
    description: {en: "Slip into the alleys behind the gables", ko: "한자 상인의 목조 건물과 뒷골목"}
  - id: floibanen
    name: Fløibanen
    nameKo: 플뢰이바넨 푸니쿨라
    kind: ride
    lat: 60.39636
    lng: 5.32842
    visitMinutes: 90
    description: {en: "A short funicular ride to the city view", ko: "전망대까지 금세 오르는 푸니쿨라"}
  - id: ulriken
    name: Ulriken
    nameKo: 울리켄산
    kind: viewpoint
    lat: 60.3775
    lng: 5.3869
    visitMinutes: 120
    description: {en: "A cable car up the highest of the seven hills", ko: "케이블카로 오르는 가장 높은 산"}
  - id: troldhaugen
    name: Troldhaugen
    nameKo: 그리그의 집
    kind: museum
    lat: 60.3196
    lng: 5.32948
    visitMinutes: 120
    description: {en: "Grieg's lakeside villa and composing hut", ko: "호숫가의 작곡 오두막"}
  - id: bergenhus-fortress
    name: Bergenhus Fortress
    nameKo: 베르겐후스 요새
    kind: castle
    lat: 60.39972
    lng: 5.3175
    visitMinutes: 45
    description: {en: "Free lawns and walls at the harbour mouth", ko: "항구 입구를 지키는 요새"}
  - id: kode
    name: KODE
    nameKo: 코데 미술관
    kind: gallery
    lat: 60.3908
    lng: 5.32453
    visitMinutes: 90
    description: {en: "A major Munch collection beside the pond", ko: "연못가에서 만나는 뭉크"}
  - id: rosenkrantz-tower
    name: Rosenkrantz Tower
    nameKo: 로센크란츠 탑
    kind: landmark
    lat: 60.39917
    lng: 5.31778
    visitMinutes: 40
    description: {en: "Narrow stairs from dungeon to roof", ko: "지하 감옥에서 옥상까지 올라요"}
  - id: st-marys-church
    name: St Mary's Church
    nameKo: 성모 마리아 교회
    kind: church
    lat: 60.39889
    lng: 5.32361
    visitMinutes: 20
    description: {en: "The oldest building in the city", ko: "베르겐에서 가장 오래된 건물"}
  - id: fantoft-stave-church
    name: Fantoft Stave Church
    nameKo: 판토프트 목조 교회
    kind: church
    lat: 60.33917
    lng: 5.35333
    visitMinutes: 45
    description: {en: "Dragon gables in the woods, rebuilt in 1997", ko: "숲속에 복원한 용머리 지붕 교회"}
  - id: bryggens-museum
    name: Bryggens Museum
    nameKo: 브뤼겐 박물관
    kind: museum
    lat: 60.39838
    lng: 5.32277
    visitMinutes: 60
    description: {en: "Runic messages dug from under the wharf", ko: "부두 밑에서 나온 룬 문자 유물"}
  - id: old-bergen-museum
    name: Old Bergen Museum
    nameKo: 올드 베르겐 박물관
    kind: museum
    lat: 60.41794
    lng: 5.31114
    visitMinutes: 90
    description: {en: "A street of wooden houses, staffed in summer", ko: "옛 목조 거리를 옮긴 야외 박물관"}
  - id: bergen-aquarium
    name: Bergen Aquarium
    nameKo: 베르겐 수족관
    kind: museum
    lat: 60.3997
    lng: 5.3038
    visitMinutes: 90
    description: {en: "Penguins and sea lions at the point", ko: "펭귄과 바다사자가 있는 수족관"}
  - id: nordnes
    name: Nordnes
    nameKo: 노르드네스
    kind: district
    lat: 60.39806
    lng: 5.30833
    visitMinutes: 45
    description: {en: "White wooden lanes on a quiet peninsula", ko: "하얀 목조 집이 모인 조용한 반도"}
  - id: st-johns-church
    name: St John's Church
    nameKo: 요한 교회
    kind: church
    lat: 60.3885
    lng: 5.3193
    visitMinutes: 20
    description: {en: "A red spire at the top of a long stair", ko: "긴 계단 위의 붉은 첨탑"}
  - id: lille-lungegardsvannet
    name: Lille Lungegårdsvannet
    nameKo: 릴레 룽에고르 호수
    kind: park
    lat: 60.3904
    lng: 5.3284
    visitMinutes: 20
    description: {en: "An octagonal pond with a mountain backdrop", ko: "산을 배경으로 한 팔각 연못"}
  - id: schotstuene
    name: Schøtstuene
    nameKo: 쇠트스투에네
    kind: museum
    lat: 60.39839
    lng: 5.32368
    visitMinutes: 45
    description: {en: "The Hanseatic merchants' assembly rooms", ko: "한자 상인들이 모이던 회관"}
  - id: university-museum
    name: University Museum
    nameKo: 베르겐 대학 박물관
    kind: museum
    lat: 60.38762
    lng: 5.32158
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Whale skeletons hang in the old hall", ko: "고래 골격이 걸린 자연사관"}
  - id: bergen-cathedral
    name: Bergen Cathedral
    nameKo: 베르겐 대성당
    kind: church
    lat: 60.39389
    lng: 5.33056
    visitMinutes: 20
    description: {en: "A cannonball from 1665 is stuck in the wall", ko: "벽에 1665년 포탄이 박힌 성당"}
  - id: leprosy-museum
    name: Leprosy Museum
    nameKo: 한센병 박물관
    kind: museum
    lat: 60.39144
    lng: 5.33262
    visitMinutes: 45
    description: {en: "A wooden hospital, open in summer", ko: "여름에 여는 옛 목조 병원"}
  - id: fish-market
    name: Fish Market
    nameKo: 베르겐 어시장
    kind: foodMarket
    lat: 60.39463
    lng: 5.32371
    visitMinutes: 60
    description: {en: "King crab and salmon; check prices first", ko: "킹크랩과 연어, 가격은 미리 확인"}
  - id: pingvinen
    name: Pingvinen
    nameKo: 핑비넨
    kind: restaurant
    lat: 60.39112
    lng: 5.32168
    visitMinutes: 75
    description: {en: "Fish gratin and meatballs in a cosy pub", ko: "아늑한 펍의 노르웨이 가정식"}
  - id: trekroneren
    name: Trekroneren
    nameKo: 트레크로네렌
    kind: restaurant
    lat: 60.39536
    lng: 5.32722
    visitMinutes: 15
    description: {en: "Reindeer hot dogs with lingonberry", ko: "링곤베리를 얹은 순록 핫도그"}
  - id: sostrene-hagelin
    name: Søstrene Hagelin
    kind: restaurant
    lat: 60.39376
    lng: 5.3241
    visitMinutes: 40
    description: {en: "Fishcakes and soup since 1929", ko: "1929년부터 이어온 어묵과 수프"}
  - id: enhjorningen
    name: Enhjørningen
    kind: restaurant
    lat: 60.39707
    lng: 5.32305
    visitMinutes: 90
    bookAhead: true
    description: {en: "Classic seafood on Bryggen's sloping floors", ko: "브뤼겐 목조 건물의 해산물 요리"}
  - id: bryggen-tracteursted
    name: Bryggen Tracteursted
    kind: restaurant
    lat: 60.3976
    lng: 5.32443
    visitMinutes: 90
    description: {en: "Norwegian small plates in a 1708 house", ko: "1708년 건물의 노르웨이 요리"}
  - id: galleriet
    name: Galleriet
    nameKo: 갈레리에
    kind: departmentStore
    lat: 60.39304
    lng: 5.32511
    visitMinutes: 60
    description: {en: "The central mall, handy when it rains", ko: "비 올 때 좋은 중심가 쇼핑몰"}
  - id: torgallmenningen
    name: Torgallmenningen
    nameKo: 토르갈메닝엔
    kind: shoppingStreet
    lat: 60.393
    lng: 5.324
    visitMinutes: 40
    description: {en: "The broad main square of shops", ko: "상점이 둘러싼 중심 광장"}
  - id: sundt
    name: Sundt
    nameKo: 순트 백화점
    kind: departmentStore
    lat: 60.39213
    lng: 5.32378
    visitMinutes: 45
    description: {en: "Fashion in a 1938 functionalist landmark", ko: "1938년 기능주의 건물의 백화점"}
  - id: bergen-storsenter
    name: Bergen Storsenter
    nameKo: 베르겐 스토르센터
    kind: departmentStore
    lat: 60.3891
    lng: 5.33216
    visitMinutes: 45
    description: {en: "Groceries and outdoor gear by the station", ko: "기차역 옆의 식료품과 아웃도어"}
