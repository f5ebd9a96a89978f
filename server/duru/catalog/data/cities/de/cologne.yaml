id: cologne
name: Cologne
nameKo: 쾰른
localName: Köln
aliases: [Koeln]
country: DE
area: central
lat: 50.9384
lng: 6.9599
timezone: Europe/Berlin
rank: 98
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: cathedral
palette: dusk
description:
  en: The twin spires fill the sky as you leave the station. Evenings go by in small glasses of Kölsch.
  ko: 역을 나서자마자 대성당의 두 첨탑이 하늘을 채워요. 저녁에는 쾰슈 맥주 한 잔이 제격이에요.
activities:
  - {en: Cologne Cathedral, ko: 쾰른 대성당}
  - {en: Kölsch beer, ko: 쾰슈 맥주}
  - {en: Chocolate Museum, ko: 초콜릿 박물관}
nearby:
  - {name: Bonn, nameKo: 본, lat: 50.7353, lng: 7.1022, travelMinutes: 25}
  - {name: Düsseldorf, nameKo: 뒤셀도르프, lat: 51.2254, lng: 6.7763, travelMinutes: 25}
  - {name: Aachen, nameKo: 아헨, lat: 50.7753, lng: 6.0839, travelMinutes: 40}
passInfo:
  mainStation: Köln Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE trains need no reservation; Eurostar to Brussels and Paris does.
    ko: ICE는 예약 없이 타고 브뤼셀·파리행 유로스타는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: cologne-cathedral
    name: Cologne Cathedral
    nameKo: 쾰른 대성당
    kind: church
    lat: 50.94139
    lng: 6.95833
    visitMinutes: 90
    description: {en: "632 years to build; 533 steps to climb", ko: "632년에 걸쳐 지은 고딕 성당"}
  - id: hohenzollern-bridge
    name: Hohenzollern Bridge
    nameKo: 호엔촐레른 다리
    kind: landmark
    lat: 50.94139
    lng: 6.96556
    visitMinutes: 30
    description: {en: "Love locks all the way across the Rhine", ko: "사랑의 자물쇠로 뒤덮인 철교"}
  - id: museum-ludwig
    name: Museum Ludwig
    nameKo: 루트비히 미술관
    kind: gallery
    lat: 50.94083
    lng: 6.96028
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Pop art and a huge Picasso collection", ko: "팝 아트와 방대한 피카소 컬렉션"}
  - id: chocolate-museum
    name: Chocolate Museum
    nameKo: 초콜릿 박물관
    kind: museum
    lat: 50.9322
    lng: 6.96427
    visitMinutes: 90
    description: {en: "Wafers dipped in a golden fountain", ko: "초콜릿 분수에 찍어 주는 웨하스"}
  - id: kolntriangle
    name: KölnTriangle
    nameKo: 쾰른 트라이앵글
    kind: viewpoint
    lat: 50.9404
    lng: 6.97167
    visitMinutes: 40
    description: {en: "Bridge and cathedral from the far bank", ko: "다리와 대성당을 한 장에 담는 곳"}
  - id: great-st-martin-church
    name: Great St Martin Church
    nameKo: 성 마르틴 대교회
    kind: church
    lat: 50.93849
    lng: 6.96184
    visitMinutes: 20
    description: {en: "Rises behind the Fish Market's painted houses", ko: "색색의 집 뒤로 솟은 로마네스크 탑"}
  - id: kolumba
    name: Kolumba
    nameKo: 콜룸바 미술관
    kind: gallery
    lat: 50.93842
    lng: 6.95428
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Zumthor's museum over a bombed church", ko: "폐허 위에 지은 춤토르의 건축"}
  - id: farina-fragrance-museum
    name: Farina Fragrance Museum
    nameKo: 파리나 향수 박물관
    kind: museum
    lat: 50.93774
    lng: 6.95792
    visitMinutes: 45
    bookAhead: true
    description: {en: "Where eau de Cologne began in 1709", ko: "오드콜로뉴가 처음 태어난 집"}
  - id: alter-markt
    name: Alter Markt
    nameKo: 알터 마르크트
    kind: square
    lat: 50.9386
    lng: 6.96002
    visitMinutes: 20
    description: {en: "Brewery terraces and carnival's heart", ko: "맥줏집 테라스가 모인 옛 광장"}
  - id: cologne-city-hall
    name: Cologne City Hall
    nameKo: 쾰른 시청
    kind: landmark
    lat: 50.938
    lng: 6.9593
    visitMinutes: 15
    description: {en: "A Renaissance loggia and a tower of statues", ko: "조각상으로 덮인 탑과 회랑"}
  - id: rheinauhafen
    name: Rheinauhafen
    nameKo: 라이나우 항구
    kind: district
    lat: 50.92861
    lng: 6.96417
    visitMinutes: 45
    description: {en: "Three crane-shaped towers on the old docks", ko: "크레인 모양 빌딩이 선 옛 항구"}
  - id: el-de-haus
    name: EL-DE Haus
    nameKo: 나치 기록관
    kind: museum
    lat: 50.94055
    lng: 6.95001
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Gestapo cells with prisoners' inscriptions", ko: "수감자의 글이 남은 게슈타포 감옥"}
  - id: st-gereons-basilica
    name: St Gereon's Basilica
    nameKo: 성 게레온 성당
    kind: church
    lat: 50.94323
    lng: 6.94597
    visitMinutes: 20
    description: {en: "A ten-sided dome on Roman walls", ko: "로마 시대 벽 위의 십각형 돔"}
  - id: cologne-cable-car
    name: Cologne Cable Car
    nameKo: 라인강 케이블카
    kind: ride
    lat: 50.95358
    lng: 6.97705
    visitMinutes: 30
    description: {en: "Glide over the Rhine, spring to autumn", ko: "봄부터 가을까지 강을 건너요"}
  - id: belgian-quarter
    name: Belgian Quarter
    nameKo: 벨기에 지구
    localName: Belgisches Viertel
    kind: district
    lat: 50.9385
    lng: 6.9349
    visitMinutes: 60
    description: {en: "Boutiques and evenings on Brüsseler Platz", ko: "편집숍과 카페가 모인 동네"}
  - id: museum-schnutgen
    name: Museum Schnütgen
    nameKo: 슈뉘트겐 박물관
    kind: museum
    lat: 50.93471
    lng: 6.95144
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Medieval ivories in a Romanesque church", ko: "옛 교회 안의 중세 미술"}
  - id: flora
    name: Flora
    nameKo: 플로라 식물원
    kind: park
    lat: 50.95932
    lng: 6.97194
    visitMinutes: 60
    description: {en: "A glass palace among camellias", ko: "동백과 유리 궁전이 있는 정원"}
  - id: augustusburg-palace
    name: Augustusburg Palace
    nameKo: 아우구스투스부르크 궁전
    kind: palace
    lat: 50.82837
    lng: 6.90801
    visitMinutes: 180
    closedOn: [mon]
    isExcursion: true
    description: {en: "Brühl's rococo staircase, 15 minutes away", ko: "로코코 계단이 화려한 브륄의 궁전"}
  - id: cologne-zoo
    name: Cologne Zoo
    nameKo: 쾰른 동물원
    kind: amusement
    lat: 50.95833
    lng: 6.97333
    visitMinutes: 180
    description: {en: "Known for its elephant park", ko: "넓은 코끼리 공원이 있는 동물원"}
  - id: basilica-of-st-ursula
    name: Basilica of St Ursula
    nameKo: 성 우르술라 성당
    kind: church
    lat: 50.94567
    lng: 6.95421
    visitMinutes: 30
    description: {en: "A golden chamber patterned with bones", ko: "유골로 벽을 장식한 황금의 방"}
  - id: hahnen-gate
    name: Hahnen Gate
    nameKo: 하넨 성문
    localName: Hahnentorburg
    kind: landmark
    lat: 50.9364
    lng: 6.94016
    visitMinutes: 10
    description: {en: "Kings rode in through this twin-towered gate", ko: "왕들이 입성하던 쌍탑 성문"}
  - id: fruh-am-dom
    name: Früh am Dom
    nameKo: 프뤼 암 돔
    kind: restaurant
    lat: 50.9399
    lng: 6.95701
    visitMinutes: 75
    description: {en: "Kölsch keeps coming until you cover the glass", ko: "잔을 덮을 때까지 쾰슈가 나와요"}
  - id: gaffel-am-dom
    name: Gaffel am Dom
    nameKo: 가펠 암 돔
    kind: restaurant
    lat: 50.9419
    lng: 6.95682
    visitMinutes: 75
    description: {en: "A big, loud beer hall by the station", ko: "중앙역 앞 활기찬 맥주 홀"}
  - id: brauerei-paffgen
    name: Brauerei Päffgen
    nameKo: 페프겐 양조장
    kind: bar
    lat: 50.94073
    lng: 6.94207
    visitMinutes: 60
    description: {en: "Kölsch from the barrel, brewed on site", ko: "직접 빚어 나무통에서 따르는 쾰슈"}
  - id: brauerei-zur-malzmuhle
    name: Brauerei zur Malzmühle
    nameKo: 말츠뮐레
    kind: restaurant
    lat: 50.9347
    lng: 6.96049
    visitMinutes: 75
    description: {en: "Sauerbraten at an 1858 family brewery", ko: "1858년 양조장의 자우어브라텐"}
  - id: lommerzheim
    name: Lommerzheim
    nameKo: 로머츠하임
    kind: restaurant
    lat: 50.93864
    lng: 6.97363
    visitMinutes: 75
    closedOn: [tue]
    description: {en: "Pork chops as thick as a fist", ko: "주먹만큼 두꺼운 돼지갈비 구이"}
  - id: cafe-reichard
    name: Café Reichard
    nameKo: 카페 라이하르트
    kind: cafe
    lat: 50.941
    lng: 6.95587
    visitMinutes: 45
    description: {en: "Cake with a full view of the cathedral", ko: "대성당을 정면으로 보는 케이크 카페"}
  - id: peters-brauhaus
    name: Peters Brauhaus
    nameKo: 페터스 브라우하우스
    kind: restaurant
    lat: 50.93924
    lng: 6.96061
    visitMinutes: 75
    description: {en: "Rhenish food under a stained-glass ceiling", ko: "색유리 천장 아래의 라인 지방 요리"}
  - id: schildergasse
    name: Schildergasse
    nameKo: 실더가세
    kind: shoppingStreet
    lat: 50.93653
    lng: 6.9532
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "One of Germany's busiest shopping streets", ko: "독일에서 손꼽히게 붐비는 쇼핑가"}
  - id: 4711-house
    name: "4711 House"
    nameKo: "4711 본점"
    kind: store
    lat: 50.9381
    lng: 6.9523
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "A fountain runs with the cologne", ko: "향수가 흐르는 분수가 있는 매장"}
  - id: ehrenstrasse
    name: Ehrenstraße
    nameKo: 에렌 거리
    kind: shoppingStreet
    lat: 50.9384
    lng: 6.94226
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Younger labels and vintage", ko: "젊은 브랜드와 빈티지 가게"}
  - id: mittelstrasse
    name: Mittelstraße
    nameKo: 미텔 거리
    kind: shoppingStreet
    lat: 50.93691
    lng: 6.94218
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Upmarket boutiques off Neumarkt", ko: "노이마르크트 옆 고급 부티크"}
