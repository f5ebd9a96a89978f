id: marseille
name: Marseille
nameKo: 마르세유
localName: Marseille
aliases: [마르세이유, Marseilles]
country: FR
area: southern
lat: 43.2965
lng: 5.374
timezone: Europe/Paris
rank: 84
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [beach, food, history, nature]
scene: harbour
palette: sunset
description:
  en: France's oldest port is loud, salty and full of light. White limestone coves begin at the city's edge.
  ko: 햇살과 활기가 넘치는 프랑스에서 가장 오래된 항구예요. 하얀 절벽의 칼랑크가 바로 곁에 있어요.
activities:
  - {en: Old Port, ko: 구항구}
  - {en: Calanques, ko: 칼랑크}
  - {en: Bouillabaisse, ko: 부야베스}
nearby:
  - {name: Cassis, nameKo: 카시스, lat: 43.2148, lng: 5.5381, travelMinutes: 40}
  - {name: Aix-en-Provence, nameKo: 엑상프로방스, lat: 43.5283, lng: 5.4474, travelMinutes: 40}
passInfo:
  mainStation: Marseille Saint-Charles
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: old-port
    name: Old Port
    nameKo: 구항구
    kind: district
    lat: 43.29464
    lng: 5.37414
    visitMinutes: 60
    description: {en: "Fishing boats beside a mirrored canopy", ko: "거울 지붕과 고깃배가 있는 항구"}
  - id: notre-dame-de-la-garde
    name: Notre-Dame de la Garde
    nameKo: 노트르담 드 라 가르드
    kind: church
    lat: 43.28395
    lng: 5.37123
    visitMinutes: 60
    description: {en: "A golden Virgin above the whole bay", ko: "도시와 바다를 굽어보는 황금 성모"}
  - id: mucem
    name: Mucem
    nameKo: 뮈셈
    kind: museum
    lat: 43.29694
    lng: 5.36114
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "A concrete lace cube on the sea", ko: "바다 위 콘크리트 레이스 박물관"}
  - id: le-panier
    name: Le Panier
    nameKo: 르 파니에
    kind: district
    lat: 43.29806
    lng: 5.36778
    visitMinutes: 60
    description: {en: "The oldest quarter, full of murals", ko: "벽화가 가득한 가장 오래된 동네"}
  - id: marseille-cathedral
    name: Marseille Cathedral
    nameKo: 마조르 대성당
    kind: church
    lat: 43.2998
    lng: 5.36493
    visitMinutes: 30
    description: {en: "Striped Byzantine domes by the docks", ko: "부둣가의 줄무늬 대성당"}
  - id: calanque-de-sugiton
    name: Calanque de Sugiton
    nameKo: 쉬지통 칼랑크
    kind: nature
    lat: 43.21056
    lng: 5.45556
    visitMinutes: 240
    isExcursion: true
    description: {en: "Hike to a turquoise cove; reserve in summer", ko: "걸어가는 옥빛 만, 여름엔 예약제"}
  - id: chateau-dif
    name: Château d'If
    nameKo: 이프성
    kind: castle
    lat: 43.27986
    lng: 5.32514
    visitMinutes: 150
    description: {en: "The Count of Monte Cristo's island prison", ko: "몬테크리스토 백작의 감옥 섬"}
  - id: palais-longchamp
    name: Palais Longchamp
    nameKo: 롱샹 궁
    kind: palace
    lat: 43.3043
    lng: 5.3945
    visitMinutes: 45
    description: {en: "A colonnaded fountain celebrating water", ko: "물을 기념해 지은 분수 궁전"}
  - id: vallon-des-auffes
    name: Vallon des Auffes
    nameKo: 발롱 데 조프
    kind: district
    lat: 43.285
    lng: 5.35139
    visitMinutes: 60
    description: {en: "A pocket fishing port under a viaduct", ko: "다리 아래 숨은 작은 어항"}
  - id: fort-saint-jean
    name: Fort Saint-Jean
    nameKo: 생장 요새
    kind: castle
    lat: 43.29472
    lng: 5.3625
    visitMinutes: 45
    closedOn: [tue]
    description: {en: "Free gardens and a footbridge to Mucem", ko: "뮈셈과 다리로 이어진 요새 정원"}
  - id: cosquer-mediterranee
    name: Cosquer Méditerranée
    nameKo: 코스케 동굴 전시관
    kind: museum
    lat: 43.2972
    lng: 5.36199
    visitMinutes: 90
    bookAhead: true
    description: {en: "Ride through a replica painted sea cave", ko: "해저 선사 동굴을 재현한 전시"}
  - id: la-vieille-charite
    name: La Vieille Charité
    nameKo: 비에유 샤리테
    kind: landmark
    lat: 43.30021
    lng: 5.36777
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Pink arcades around an oval chapel", ko: "분홍 회랑이 두른 옛 구빈원"}
  - id: abbey-of-saint-victor
    name: Abbey of Saint-Victor
    nameKo: 생빅토르 수도원
    kind: church
    lat: 43.29028
    lng: 5.36556
    visitMinutes: 30
    description: {en: "A fortress church over early Christian crypts", ko: "초기 기독교 지하 묘 위의 성당"}
  - id: palais-du-pharo
    name: Palais du Pharo
    nameKo: 파로 궁
    kind: viewpoint
    lat: 43.29417
    lng: 5.35806
    visitMinutes: 30
    description: {en: "Lawns with the best view of the port mouth", ko: "항구 입구가 잘 보이는 잔디 언덕"}
  - id: cite-radieuse
    name: Cité Radieuse
    nameKo: 시테 라디외즈
    kind: landmark
    lat: 43.2612
    lng: 5.3964
    visitMinutes: 60
    description: {en: "Le Corbusier's vertical village and its roof", ko: "르코르뷔지에의 집합 주택"}
  - id: cours-julien
    name: Cours Julien
    nameKo: 쿠르 쥘리앵
    kind: district
    lat: 43.294
    lng: 5.38302
    visitMinutes: 45
    description: {en: "Graffiti, terraces and small venues", ko: "그라피티와 테라스의 거리"}
  - id: plage-des-catalans
    name: Plage des Catalans
    nameKo: 카탈랑 해변
    kind: beach
    lat: 43.29071
    lng: 5.35543
    visitMinutes: 90
    description: {en: "The closest sand to the Old Port", ko: "구항구에서 가장 가까운 모래 해변"}
  - id: parc-borely
    name: Parc Borély
    nameKo: 보렐리 공원
    kind: park
    lat: 43.25944
    lng: 5.38028
    visitMinutes: 60
    description: {en: "Formal gardens behind the Prado beaches", ko: "프라도 해변 뒤의 프랑스식 정원"}
  - id: musee-cantini
    name: Musée Cantini
    nameKo: 캉티니 미술관
    kind: gallery
    lat: 43.29225
    lng: 5.37817
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Fauves and Surrealists in a town mansion", ko: "저택에서 보는 야수파와 초현실주의"}
  - id: marseille-history-museum
    name: Marseille History Museum
    nameKo: 마르세유 역사 박물관
    kind: museum
    lat: 43.29778
    lng: 5.37556
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Greek ships beside the ancient harbour", ko: "고대 항구 터와 그리스 난파선"}
  - id: chez-fonfon
    name: Chez Fonfon
    nameKo: 셰 퐁퐁
    kind: restaurant
    lat: 43.28554
    lng: 5.35143
    visitMinutes: 120
    bookAhead: true
    description: {en: "Bouillabaisse in the Vallon des Auffes", ko: "작은 어항에서 먹는 부야베스"}
  - id: four-des-navettes
    name: Four des Navettes
    nameKo: 푸르 데 나베트
    kind: bakery
    lat: 43.2907
    lng: 5.3664
    visitMinutes: 20
    description: {en: "Orange-blossom biscuits since 1781", ko: "1781년부터 구운 오렌지꽃 과자"}
  - id: la-boite-a-sardine
    name: La Boîte à Sardine
    kind: restaurant
    lat: 43.29919
    lng: 5.38605
    visitMinutes: 75
    description: {en: "The day's catch in a cheerful fish shop", ko: "그날 잡은 생선을 내는 식당"}
  - id: chez-yassine
    name: Chez Yassine
    kind: restaurant
    lat: 43.29566
    lng: 5.37885
    visitMinutes: 45
    description: {en: "Cheap Tunisian brik and soup in Noailles", ko: "저렴한 튀니지 가정식"}
  - id: la-caravelle
    name: La Caravelle
    kind: bar
    lat: 43.2965
    lng: 5.37205
    visitMinutes: 60
    description: {en: "Pastis on a tiny balcony over the port", ko: "항구 발코니에서 마시는 파스티스"}
  - id: chez-michel
    name: Chez Michel
    kind: restaurant
    lat: 43.29074
    lng: 5.35606
    visitMinutes: 120
    bookAhead: true
    description: {en: "A family bouillabaisse house since 1946", ko: "1946년부터 이어온 부야베스"}
  - id: maison-empereur
    name: Maison Empereur
    nameKo: 메종 앙프뢰르
    kind: store
    lat: 43.29533
    lng: 5.37911
    visitMinutes: 45
    description: {en: "Soap and housewares in an 1827 hardware shop", ko: "1827년 잡화점의 마르세유 비누"}
  - id: noailles-market
    name: Noailles Market
    nameKo: 노아유 시장
    kind: market
    lat: 43.29642
    lng: 5.38
    visitMinutes: 40
    description: {en: "Spices, mint and flatbreads of North Africa", ko: "북아프리카 향신료의 시장"}
  - id: rue-saint-ferreol
    name: Rue Saint-Ferréol
    nameKo: 생페레올 거리
    kind: shoppingStreet
    lat: 43.29313
    lng: 5.37853
    visitMinutes: 60
    description: {en: "The main pedestrian fashion street", ko: "대표 보행자 패션 거리"}
  - id: les-docks-village
    name: Les Docks Village
    nameKo: 레 독
    kind: departmentStore
    lat: 43.30709
    lng: 5.36643
    visitMinutes: 60
    description: {en: "Boutiques in restored port warehouses", ko: "항구 창고를 고친 부티크 상가"}
