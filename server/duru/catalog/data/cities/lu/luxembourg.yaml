id: luxembourg
name: Luxembourg
nameKo: 룩셈부르크
localName: Lëtzebuerg
aliases: [Luxembourg City, 룩셈부르그]
country: LU
area: western
lat: 49.6116
lng: 6.1319
timezone: Europe/Luxembourg
rank: 106
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history, nature]
scene: hill-town
palette: spring
description:
  en: A fortress capital balanced over green gorges. Every tram, bus and second-class train is free.
  ko: 초록 협곡 위에 세운 요새 도시예요. 트램과 버스, 기차 2등석이 모두 무료예요.
activities:
  - {en: Corniche walk, ko: 코르니슈 산책}
  - {en: Bock Casemates, ko: 보크 포대}
  - {en: Grund, ko: 그룬트}
nearby:
  - {name: Vianden, nameKo: 비안덴, lat: 49.934, lng: 6.206, travelMinutes: 70}
  - {name: Echternach, nameKo: 에히터나흐, lat: 49.8117, lng: 6.4217, travelMinutes: 50}
passInfo:
  mainStation: Luxembourg
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TGV to Paris needs a reservation; trains to Belgium and Germany do not.
    ko: 파리행 TGV는 예약이 필요하고 벨기에와 독일행 열차는 예약 없이 타요.
  benefits:
    en: Second class is free within Luxembourg, so it uses no pass day.
    ko: 룩셈부르크 안에서는 2등석이 무료라 패스 날짜를 쓰지 않아도 돼요.
places:
  - id: chemin-de-la-corniche
    name: Chemin de la Corniche
    nameKo: 코르니슈 길
    kind: viewpoint
    lat: 49.61
    lng: 6.1345
    visitMinutes: 40
    description: {en: "A rampart walk above the river valley", ko: "계곡 위 성벽을 따라 걷는 길"}
  - id: bock-casemates
    name: Bock Casemates
    nameKo: 보크 포대
    kind: ruins
    lat: 49.61184
    lng: 6.13697
    visitMinutes: 60
    bookAhead: true
    description: {en: "Gun tunnels cut through the cliff", ko: "절벽을 뚫어 만든 지하 요새"}
  - id: grund
    name: Grund
    nameKo: 그룬트
    kind: district
    lat: 49.60778
    lng: 6.13681
    visitMinutes: 60
    description: {en: "The riverside village at the foot of the walls", ko: "성벽 아래의 강변 마을"}
  - id: grand-ducal-palace
    name: Grand Ducal Palace
    nameKo: 대공 궁전
    kind: palace
    lat: 49.61089
    lng: 6.13283
    visitMinutes: 30
    description: {en: "Open for tours in summer only", ko: "여름에만 내부를 공개하는 궁전"}
  - id: notre-dame-cathedral
    name: Notre-Dame Cathedral
    nameKo: 노트르담 대성당
    kind: church
    lat: 49.60967
    lng: 6.13156
    visitMinutes: 30
    description: {en: "Three slim spires and the ducal crypt", ko: "가느다란 첨탑 셋의 대성당"}
  - id: adolphe-bridge
    name: Adolphe Bridge
    nameKo: 아돌프 다리
    kind: landmark
    lat: 49.60831
    lng: 6.12707
    visitMinutes: 20
    description: {en: "A stone arch with a walkway slung beneath", ko: "아래에 보행로를 매단 석조 아치"}
  - id: pfaffenthal-lift
    name: Pfaffenthal Lift
    nameKo: 파펜탈 엘리베이터
    kind: viewpoint
    lat: 49.61553
    lng: 6.13058
    visitMinutes: 20
    description: {en: "A free glass lift down into the valley", ko: "계곡으로 내려가는 무료 유리 승강기"}
  - id: place-darmes
    name: Place d'Armes
    nameKo: 다름 광장
    kind: square
    lat: 49.61137
    lng: 6.12896
    visitMinutes: 20
    description: {en: "Café terraces around a bandstand", ko: "야외 무대를 둘러싼 카페 광장"}
  - id: gelle-fra
    name: Gëlle Fra
    nameKo: 황금 여인상
    kind: landmark
    lat: 49.60944
    lng: 6.12889
    visitMinutes: 15
    description: {en: "A war memorial above the Pétrusse gorge", ko: "협곡을 내려다보는 헌법 광장의 탑"}
  - id: place-guillaume-ii
    name: Place Guillaume II
    nameKo: 기욤 2세 광장
    kind: square
    lat: 49.61083
    lng: 6.13028
    visitMinutes: 20
    description: {en: "Town hall square, with a market twice a week", ko: "장이 서는 시청 앞 광장"}
  - id: mudam
    name: Mudam
    nameKo: 무담 현대 미술관
    kind: gallery
    lat: 49.61709
    lng: 6.1399
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "I. M. Pei's glass pavilion on a fort", ko: "요새 위에 세운 유리 미술관"}
  - id: neumunster-abbey
    name: Neumünster Abbey
    nameKo: 노이뮌스터 수도원
    kind: landmark
    lat: 49.61028
    lng: 6.13639
    visitMinutes: 30
    description: {en: "Abbey, then prison, now an arts centre", ko: "감옥을 거쳐 문화 공간이 된 수도원"}
  - id: national-museum
    name: National Museum
    nameKo: 국립 박물관
    kind: museum
    lat: 49.61194
    lng: 6.13306
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A Roman mosaic in floors cut from rock", ko: "암반 속 전시실의 로마 모자이크"}
  - id: letzebuerg-city-museum
    name: Lëtzebuerg City Museum
    nameKo: 시립 역사 박물관
    kind: museum
    lat: 49.6099
    lng: 6.1335
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A room-sized lift passes through the ages", ko: "방만 한 승강기로 오가는 역사관"}
  - id: fort-thungen
    name: Fort Thüngen
    nameKo: 튕겐 요새
    kind: castle
    lat: 49.61639
    lng: 6.13889
    visitMinutes: 45
    description: {en: "Three round towers topped with acorns", ko: "도토리 장식을 얹은 세 개의 탑"}
  - id: st-michaels-church
    name: St Michael's Church
    nameKo: 성 미카엘 성당
    kind: church
    lat: 49.61139
    lng: 6.13472
    visitMinutes: 15
    description: {en: "The city's oldest place of worship", ko: "도시에서 가장 오래된 성당 터"}
  - id: philharmonie-luxembourg
    name: Philharmonie Luxembourg
    nameKo: 필하모니
    kind: theatre
    lat: 49.61849
    lng: 6.14209
    visitMinutes: 20
    description: {en: "A concert hall ringed by 823 white columns", ko: "흰 기둥 823개가 두른 공연장"}
  - id: villa-vauban
    name: Villa Vauban
    nameKo: 빌라 보방
    kind: gallery
    lat: 49.61306
    lng: 6.1225
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Dutch masters in a park villa", ko: "공원 속 저택의 네덜란드 회화"}
  - id: american-cemetery
    name: American Cemetery
    nameKo: 미군 묘지
    kind: landmark
    lat: 49.61167
    lng: 6.18556
    visitMinutes: 45
    description: {en: "General Patton lies with his soldiers", ko: "패튼 장군이 병사들과 잠든 곳"}
  - id: petrusse-casemates
    name: Pétrusse Casemates
    nameKo: 페트뤼스 포대
    kind: ruins
    lat: 49.60943
    lng: 6.12993
    visitMinutes: 45
    bookAhead: true
    description: {en: "Guided tours of the second tunnel system", ko: "가이드와 걷는 또 하나의 지하 요새"}
  - id: chocolate-house
    name: Chocolate House
    nameKo: 초콜릿 하우스
    kind: cafe
    lat: 49.61071
    lng: 6.1325
    visitMinutes: 45
    description: {en: "Stir a chocolate spoon, facing the palace", ko: "궁전 앞에서 녹여 먹는 초콜릿 스푼"}
  - id: brasserie-du-cercle
    name: Brasserie du Cercle
    kind: restaurant
    lat: 49.6116
    lng: 6.12984
    visitMinutes: 75
    description: {en: "Luxembourg dishes on the Place d'Armes", ko: "다름 광장의 룩셈부르크 요리"}
  - id: mosconi
    name: Mosconi
    kind: restaurant
    lat: 49.60898
    lng: 6.1358
    visitMinutes: 120
    bookAhead: true
    description: {en: "Refined pasta by the river in the Grund", ko: "그룬트 강변의 파스타 코스"}
  - id: clairefontaine
    name: Clairefontaine
    kind: restaurant
    lat: 49.6098
    lng: 6.1332
    visitMinutes: 90
    bookAhead: true
    description: {en: "French fine dining among the ministries", ko: "관청가의 프렌치 파인 다이닝"}
  - id: kamakura
    name: Kamakura
    kind: restaurant
    lat: 49.60892
    lng: 6.13607
    visitMinutes: 75
    description: {en: "A long-standing Japanese table in the Grund", ko: "그룬트의 오래된 일식당"}
  - id: oberweis
    name: Oberweis
    nameKo: 오베르바이스
    kind: cafe
    lat: 49.61214
    lng: 6.13127
    visitMinutes: 45
    description: {en: "Cakes from the court's pastry supplier", ko: "대공가에 납품하는 제과점"}
  - id: grand-rue
    name: Grand-Rue
    nameKo: 그랑 뤼
    kind: shoppingStreet
    lat: 49.61208
    lng: 6.12932
    visitMinutes: 60
    description: {en: "The pedestrian street of the upper town", ko: "윗마을의 보행자 쇼핑 거리"}
  - id: rue-philippe-ii
    name: Rue Philippe II
    nameKo: 필리프 2세 거리
    kind: shoppingStreet
    lat: 49.61123
    lng: 6.12803
    visitMinutes: 30
    description: {en: "The luxury houses, side by side", ko: "명품 매장이 나란한 길"}
  - id: galeries-lafayette
    name: Galeries Lafayette
    nameKo: 갤러리 라파예트
    kind: departmentStore
    lat: 49.612
    lng: 6.12638
    visitMinutes: 60
    description: {en: "A Foster-designed store by the tram stop", ko: "트램 정류장 앞의 백화점"}
  - id: avenue-de-la-gare
    name: Avenue de la Gare
    nameKo: 역전 거리
    kind: shoppingStreet
    lat: 49.60221
    lng: 6.13326
    visitMinutes: 40
    description: {en: "Everyday brands on the way to the station", ko: "역으로 가는 길의 대중 브랜드"}
