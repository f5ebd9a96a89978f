id: munich
name: Munich
nameKo: 뮌헨
localName: München
aliases: [Muenchen]
country: DE
area: central
lat: 48.1374
lng: 11.5755
timezone: Europe/Berlin
rank: 16
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [food, art, history, nightlife]
scene: cathedral
palette: noon
description:
  en: Bavaria's capital pairs beer gardens with royal art collections. Castles and the Alps are a day trip away.
  ko: 비어 가든과 왕실 미술관이 있는 바이에른의 중심이에요. 알프스와 고성도 당일로 다녀와요.
activities:
  - {en: Marienplatz, ko: 마리엔 광장}
  - {en: Beer halls, ko: 비어홀}
  - {en: BMW Welt, ko: BMW 벨트}
nearby:
  - {name: Füssen, nameKo: 퓌센, lat: 47.5696, lng: 10.7004, travelMinutes: 120}
  - {name: Garmisch-Partenkirchen, nameKo: 가르미슈파르텐키르헨, lat: 47.4921, lng: 11.0958, travelMinutes: 80}
  - {name: Salzburg, nameKo: 잘츠부르크, lat: 47.8, lng: 13.0445, travelMinutes: 95}
passInfo:
  mainStation: München Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE reservations are optional; night trains and the TGV need one, and trains to Italy charge a supplement.
    ko: ICE는 예약이 선택이에요. 야간열차와 TGV는 예약이, 이탈리아행은 추가 요금이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: marienplatz
    name: Marienplatz
    nameKo: 마리엔 광장
    kind: square
    lat: 48.13722
    lng: 11.57528
    visitMinutes: 30
    description: {en: "The centre of town since 1158", ko: "1158년부터 이어진 뮌헨의 중심"}
  - id: new-town-hall
    name: New Town Hall
    nameKo: 신시청사
    localName: Neues Rathaus
    kind: landmark
    lat: 48.13778
    lng: 11.57583
    visitMinutes: 40
    description: {en: "The Glockenspiel dances at 11 and noon", ko: "11시와 정오에 시계 인형이 춤춰요"}
  - id: munich-residenz
    name: Munich Residenz
    nameKo: 레지덴츠
    kind: palace
    lat: 48.14105
    lng: 11.57871
    visitMinutes: 150
    description: {en: "The Antiquarium and the Bavarian crowns", ko: "바이에른 왕가의 궁전과 보물관"}
  - id: nymphenburg-palace
    name: Nymphenburg Palace
    nameKo: 님펜부르크 궁전
    localName: Schloss Nymphenburg
    kind: palace
    lat: 48.15806
    lng: 11.50361
    visitMinutes: 150
    description: {en: "Canals, swans and the Gallery of Beauties", ko: "백조가 떠다니는 왕가의 여름 궁전"}
  - id: english-garden
    name: English Garden
    nameKo: 영국 정원
    localName: Englischer Garten
    kind: park
    lat: 48.15278
    lng: 11.59194
    visitMinutes: 90
    description: {en: "Meadows, streams and beer gardens", ko: "개울과 비어 가든이 있는 도심 공원"}
  - id: alte-pinakothek
    name: Alte Pinakothek
    nameKo: 알테 피나코테크
    kind: gallery
    lat: 48.14829
    lng: 11.56999
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Dürer's self-portrait and a hall of Rubens", ko: "뒤러의 자화상과 루벤스 대작"}
  - id: bmw-welt
    name: BMW Welt
    nameKo: BMW 벨트
    kind: museum
    lat: 48.17736
    lng: 11.55655
    visitMinutes: 60
    description: {en: "Sit in the new models for free", ko: "신차에 앉아 볼 수 있는 무료 전시장"}
  - id: frauenkirche
    name: Frauenkirche
    nameKo: 프라우엔 교회
    kind: church
    lat: 48.13858
    lng: 11.57362
    visitMinutes: 30
    description: {en: "Twin onion domes and the Devil's footprint", ko: "양파 돔 쌍탑과 악마의 발자국"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 페터 교회
    localName: Peterskirche
    kind: viewpoint
    lat: 48.13647
    lng: 11.57601
    visitMinutes: 40
    description: {en: "Some 300 steps to the best Marienplatz view", ko: "마리엔 광장이 가장 잘 보이는 종탑"}
  - id: deutsches-museum
    name: Deutsches Museum
    nameKo: 독일 박물관
    kind: museum
    lat: 48.13
    lng: 11.58333
    visitMinutes: 180
    description: {en: "Aircraft, robots and hands-on science", ko: "비행기부터 로봇까지, 거대한 과학관"}
  - id: allianz-arena
    name: Allianz Arena
    nameKo: 알리안츠 아레나
    kind: landmark
    lat: 48.2188
    lng: 11.6247
    visitMinutes: 120
    bookAhead: true
    description: {en: "FC Bayern's stadium tour and museum", ko: "바이에른 뮌헨 홈구장 투어"}
  - id: bmw-museum
    name: BMW Museum
    nameKo: BMW 박물관
    kind: museum
    lat: 48.17667
    lng: 11.55917
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "A century of cars in a silver bowl", ko: "BMW 100년의 명차를 모은 곳"}
  - id: asam-church
    name: Asam Church
    nameKo: 아잠 교회
    localName: Asamkirche
    kind: church
    lat: 48.13521
    lng: 11.56951
    visitMinutes: 20
    description: {en: "A tiny nave crammed with baroque", ko: "작은 공간을 가득 채운 바로크 장식"}
  - id: odeonsplatz
    name: Odeonsplatz
    nameKo: 오데온 광장
    kind: square
    lat: 48.14222
    lng: 11.5775
    visitMinutes: 20
    description: {en: "An Italian-style square with stone lions", ko: "이탈리아풍 회랑과 사자상의 광장"}
  - id: eisbach-wave
    name: Eisbach Wave
    nameKo: 아이스바흐 파도
    localName: Eisbachwelle
    kind: landmark
    lat: 48.14349
    lng: 11.58776
    visitMinutes: 20
    description: {en: "The river-surfing spot by the park gate", ko: "공원 입구의 도심 서핑 명소"}
  - id: olympiapark
    name: Olympiapark
    nameKo: 올림픽 공원
    kind: park
    lat: 48.17
    lng: 11.55167
    visitMinutes: 90
    description: {en: "Tent roofs from 1972 and a sunset hill", ko: "1972년 올림픽의 천막 지붕과 언덕"}
  - id: pinakothek-der-moderne
    name: Pinakothek der Moderne
    nameKo: 모던 피나코테크
    kind: gallery
    lat: 48.14716
    lng: 11.5723
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Modern art and design around a rotunda", ko: "현대 미술과 디자인을 한 건물에"}
  - id: lenbachhaus
    name: Lenbachhaus
    nameKo: 렌바흐하우스
    kind: gallery
    lat: 48.14694
    lng: 11.56361
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Kandinsky and the Blue Rider group", ko: "칸딘스키와 청기사파의 본거지"}
  - id: dachau-memorial
    name: Dachau Memorial
    nameKo: 다하우 수용소 추모관
    localName: KZ-Gedenkstätte Dachau
    kind: museum
    lat: 48.2703
    lng: 11.4683
    visitMinutes: 210
    isExcursion: true
    description: {en: "The first permanent Nazi concentration camp", ko: "나치의 첫 정규 강제 수용소 터"}
  - id: theatine-church
    name: Theatine Church
    nameKo: 테아티너 교회
    localName: Theatinerkirche
    kind: church
    lat: 48.14194
    lng: 11.57639
    visitMinutes: 20
    description: {en: "Yellow outside, pure white stucco within", ko: "노란 외관과 새하얀 내부"}
  - id: hofgarten
    name: Hofgarten
    nameKo: 호프가르텐
    kind: park
    lat: 48.14278
    lng: 11.58
    visitMinutes: 30
    description: {en: "Buskers play in the central pavilion", ko: "정자에서 거리 연주가 흐르는 정원"}
  - id: st-michaels-church
    name: St Michael's Church
    nameKo: 성 미하엘 교회
    localName: Michaelskirche
    kind: church
    lat: 48.13884
    lng: 11.57038
    visitMinutes: 20
    description: {en: "Ludwig II lies in the crypt", ko: "루트비히 2세가 잠든 교회"}
  - id: karlsplatz
    name: Karlsplatz
    nameKo: 카를 광장
    kind: square
    lat: 48.1392
    lng: 11.5658
    visitMinutes: 15
    description: {en: "A fountain and the old town's west gate", ko: "분수와 성문이 있는 구시가 입구"}
  - id: national-theatre
    name: National Theatre
    nameKo: 바이에른 국립 오페라 극장
    localName: Nationaltheater
    kind: theatre
    lat: 48.13972
    lng: 11.57889
    visitMinutes: 180
    bookAhead: true
    description: {en: "Wagner's Tristan had its premiere here", ko: "바그너의 트리스탄이 초연된 무대"}
  - id: konigsplatz
    name: Königsplatz
    nameKo: 쾨니히 광장
    kind: square
    lat: 48.14556
    lng: 11.56528
    visitMinutes: 20
    description: {en: "Ludwig I's Athens on the Isar", ko: "그리스 신전 양식 건물의 광장"}
  - id: glyptothek
    name: Glyptothek
    nameKo: 글립토테크
    kind: museum
    lat: 48.14656
    lng: 11.56582
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "The Barberini Faun in bare brick halls", ko: "고대 그리스·로마 조각 전문관"}
  - id: museum-brandhorst
    name: Museum Brandhorst
    nameKo: 브란트호르스트 미술관
    kind: gallery
    lat: 48.1481
    lng: 11.5742
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Twombly and Warhol behind coloured rods", ko: "톰블리와 워홀을 모은 미술관"}
  - id: cuvillies-theatre
    name: Cuvilliés Theatre
    nameKo: 퀴빌리에 극장
    kind: theatre
    lat: 48.1409
    lng: 11.58002
    visitMinutes: 30
    description: {en: "A red-and-gold rococo jewel box", ko: "붉은색과 금빛의 로코코 극장"}
  - id: theresienwiese
    name: Theresienwiese
    nameKo: 테레지엔비제
    kind: park
    lat: 48.1333
    lng: 11.55
    visitMinutes: 60
    description: {en: "The Oktoberfest grounds, empty otherwise", ko: "옥토버페스트가 열리는 넓은 터"}
  - id: monopteros
    name: Monopteros
    nameKo: 모노프테로스
    kind: viewpoint
    lat: 48.1499
    lng: 11.5909
    visitMinutes: 20
    description: {en: "A hilltop temple facing the city's spires", ko: "시내 첨탑이 보이는 공원 언덕 정자"}
  - id: nazi-documentation-centre
    name: Nazi Documentation Centre
    nameKo: 나치 기록 센터
    localName: NS-Dokumentationszentrum
    kind: museum
    lat: 48.14528
    lng: 11.5675
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "How the party rose in this city", ko: "나치가 뮌헨에서 자란 과정을 기록"}
  - id: haus-der-kunst
    name: Haus der Kunst
    nameKo: 하우스 데어 쿤스트
    kind: gallery
    lat: 48.14411
    lng: 11.58594
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Large contemporary shows by the park", ko: "공원 옆 대형 현대 미술 전시관"}
  - id: bavarian-national-museum
    name: Bavarian National Museum
    nameKo: 바이에른 국립 박물관
    kind: museum
    lat: 48.1432
    lng: 11.591
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Riemenschneider carvings and nativity scenes", ko: "중세 목조각과 성탄 구유 컬렉션"}
  - id: siegestor
    name: Siegestor
    nameKo: 개선문
    kind: landmark
    lat: 48.15235
    lng: 11.58214
    visitMinutes: 15
    description: {en: "A victory arch rededicated to peace", ko: "평화의 문구를 새긴 개선문"}
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    kind: landmark
    lat: 48.1368
    lng: 11.577
    visitMinutes: 20
    description: {en: "A Gothic tower with a toy museum", ko: "장난감 박물관이 든 고딕 탑"}
  - id: gartnerplatz
    name: Gärtnerplatz
    nameKo: 게르트너 광장
    kind: district
    lat: 48.1317
    lng: 11.576
    visitMinutes: 45
    description: {en: "A flowered circle of cafés and boutiques", ko: "카페와 부티크가 모인 원형 광장"}
  - id: angel-of-peace
    name: Angel of Peace
    nameKo: 평화의 천사상
    kind: viewpoint
    lat: 48.1414
    lng: 11.5969
    visitMinutes: 20
    description: {en: "A gold angel above the river at sunset", ko: "이자르강 위로 노을 지는 황금 천사"}
  - id: egyptian-museum
    name: Egyptian Museum
    nameKo: 이집트 미술관
    kind: museum
    lat: 48.1473
    lng: 11.5685
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Pharaohs in underground concrete halls", ko: "지하 전시실의 고대 이집트 조각"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 뮌헨 식물원
    kind: park
    lat: 48.16313
    lng: 11.49995
    visitMinutes: 90
    description: {en: "Glasshouses next to Nymphenburg", ko: "님펜부르크 옆 온실과 정원"}
  - id: hellabrunn-zoo
    name: Hellabrunn Zoo
    nameKo: 헬라브룬 동물원
    kind: amusement
    lat: 48.09722
    lng: 11.55417
    visitMinutes: 180
    description: {en: "Animals grouped by continent on the Isar", ko: "대륙별로 꾸민 강변 동물원"}
  - id: schleissheim-palace
    name: Schleissheim Palace
    nameKo: 슐라이스하임 궁전
    kind: palace
    lat: 48.24861
    lng: 11.56833
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Grand baroque halls with few visitors", ko: "한적하게 둘러보는 바로크 대궁전"}
  - id: herrenchiemsee
    name: Herrenchiemsee
    nameKo: 헤렌킴제 궁전
    kind: palace
    lat: 47.86043
    lng: 12.4022
    visitMinutes: 300
    isExcursion: true
    description: {en: "Ludwig II's Versailles on a lake island", ko: "호수 섬에 지은 또 하나의 베르사유"}
  - id: andechs-abbey
    name: Andechs Abbey
    nameKo: 안덱스 수도원
    kind: church
    lat: 47.97466
    lng: 11.18245
    visitMinutes: 240
    isExcursion: true
    description: {en: "A pilgrim hill where monks brew strong beer", ko: "수도사의 맥주로 유명한 순례 언덕"}
  - id: hofbrauhaus
    name: Hofbräuhaus
    nameKo: 호프브로이하우스
    kind: bar
    lat: 48.1376
    lng: 11.5802
    visitMinutes: 90
    description: {en: "Litre mugs and a brass band", ko: "브라스 밴드와 1리터 맥주잔"}
  - id: augustiner-keller
    name: Augustiner-Keller
    nameKo: 아우구스티너 켈러
    kind: bar
    lat: 48.1435
    lng: 11.5521
    visitMinutes: 90
    description: {en: "Beer from wooden barrels under chestnuts", ko: "밤나무 아래에서 마시는 나무통 맥주"}
  - id: augustiner-stammhaus
    name: Augustiner Stammhaus
    nameKo: 아우구스티너 본점
    kind: restaurant
    lat: 48.1383
    lng: 11.5688
    visitMinutes: 75
    description: {en: "Roast pork in an Art Nouveau hall", ko: "아르누보 홀에서 먹는 돼지 구이"}
  - id: schneider-brauhaus
    name: Schneider Bräuhaus
    nameKo: 슈나이더 브로이하우스
    kind: restaurant
    lat: 48.1365
    lng: 11.5785
    visitMinutes: 75
    description: {en: "White sausage and wheat beer before noon", ko: "오전에 먹는 흰 소시지와 밀맥주"}
  - id: cafe-frischhut
    name: Café Frischhut
    nameKo: 카페 프리슈후트
    kind: bakery
    lat: 48.13489
    lng: 11.57455
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Schmalznudel doughnuts, fried as you watch", ko: "눈앞에서 튀겨 주는 바이에른 도넛"}
  - id: ratskeller
    name: Ratskeller
    nameKo: 라츠켈러
    kind: restaurant
    lat: 48.13739
    lng: 11.57606
    visitMinutes: 75
    description: {en: "Painted vaults under the town hall", ko: "신시청사 지하의 아치 천장 식당"}
  - id: chinese-tower-beer-garden
    name: Chinese Tower Beer Garden
    nameKo: 중국탑 비어 가든
    kind: bar
    lat: 48.15256
    lng: 11.59209
    visitMinutes: 60
    description: {en: "Thousands of seats around a pagoda", ko: "영국 정원 탑 둘레의 비어 가든"}
  - id: augustiner-klosterwirt
    name: Augustiner Klosterwirt
    nameKo: 아우구스티너 클로스터비르트
    kind: restaurant
    lat: 48.13845
    lng: 11.57227
    visitMinutes: 75
    description: {en: "Pork knuckle beside the Frauenkirche", ko: "프라우엔 교회 옆 학세 맛집"}
  - id: andechser-am-dom
    name: Andechser am Dom
    nameKo: 안덱서 암 돔
    kind: restaurant
    lat: 48.13824
    lng: 11.57377
    visitMinutes: 75
    description: {en: "Monastery beer in the cathedral's shadow", ko: "시내에서 마시는 안덱스 수도원 맥주"}
  - id: nurnberger-bratwurst-glockl
    name: Nürnberger Bratwurst Glöckl
    nameKo: 브라트부르스트 글뢰클
    kind: restaurant
    lat: 48.13819
    lng: 11.57414
    visitMinutes: 75
    description: {en: "Small sausages grilled over beech wood", ko: "너도밤나무 불에 구운 소시지"}
  - id: cafe-luitpold
    name: Café Luitpold
    nameKo: 카페 루이트폴트
    kind: cafe
    lat: 48.14297
    lng: 11.57476
    visitMinutes: 45
    description: {en: "Pralines and layer cake since 1888", ko: "1888년부터 만든 프랄린과 케이크"}
  - id: spatenhaus-an-der-oper
    name: Spatenhaus an der Oper
    nameKo: 슈파텐하우스
    kind: restaurant
    lat: 48.13983
    lng: 11.57731
    visitMinutes: 75
    description: {en: "Polished Bavarian food facing the opera", ko: "오페라 극장 앞 정갈한 향토 요리"}
  - id: wirtshaus-in-der-au
    name: Wirtshaus in der Au
    nameKo: 비르츠하우스 인 데어 아우
    kind: restaurant
    lat: 48.1291
    lng: 11.5865
    visitMinutes: 75
    description: {en: "Dumplings of every kind", ko: "독일식 경단 크뇌델 전문점"}
  - id: lowenbraukeller
    name: Löwenbräukeller
    nameKo: 뢰벤브로이켈러
    kind: bar
    lat: 48.1484
    lng: 11.5585
    visitMinutes: 60
    description: {en: "A turreted beer hall from 1883", ko: "1883년에 문을 연 대형 비어홀"}
  - id: hirschgarten
    name: Hirschgarten
    nameKo: 히르슈가르텐
    kind: bar
    lat: 48.1496
    lng: 11.5111
    visitMinutes: 90
    description: {en: "A huge beer garden with a deer park", ko: "사슴 공원이 딸린 초대형 비어 가든"}
  - id: munchner-suppenkuche
    name: Münchner Suppenküche
    nameKo: 뮌히너 주펜퀴헤
    kind: restaurant
    lat: 48.13578
    lng: 11.57233
    visitMinutes: 25
    closedOn: [sun]
    description: {en: "Hot soup at a market stand", ko: "시장에서 먹는 따끈한 수프"}
  - id: beim-sedlmayr
    name: Beim Sedlmayr
    nameKo: 바임 제들마이어
    kind: restaurant
    lat: 48.13495
    lng: 11.57843
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Old Munich dishes among regulars", ko: "단골 많은 옛 뮌헨식 식당"}
  - id: kreutzkamm
    name: Kreutzkamm
    nameKo: 크로이츠캄
    kind: cafe
    lat: 48.13957
    lng: 11.57531
    visitMinutes: 45
    description: {en: "Baumkuchen and stollen specialists", ko: "바움쿠헨과 슈톨렌 전문 제과점"}
  - id: schumanns-bar
    name: Schumann's Bar
    nameKo: 슈만스 바
    kind: bar
    lat: 48.14402
    lng: 11.57869
    visitMinutes: 60
    description: {en: "A classic cocktail bar on the Hofgarten", ko: "호프가르텐 옆 정통 칵테일 바"}
  - id: wirtshaus-fraunhofer
    name: Wirtshaus Fraunhofer
    nameKo: 프라운호퍼
    kind: restaurant
    lat: 48.13072
    lng: 11.57261
    visitMinutes: 75
    description: {en: "A wood-panelled tavern with a small stage", ko: "작은 극장이 딸린 오래된 주점"}
  - id: prinz-myshkin
    name: Prinz Myshkin
    nameKo: 프린츠 미슈킨
    kind: restaurant
    lat: 48.1359
    lng: 11.5708
    visitMinutes: 75
    description: {en: "Vegetarian cooking under white vaults", ko: "하얀 아치 아래의 채식 식당"}
  - id: paulaner-am-nockherberg
    name: Paulaner am Nockherberg
    nameKo: 파울라너 암 노크헤르베르크
    kind: bar
    lat: 48.1213
    lng: 11.583
    visitMinutes: 60
    description: {en: "Home of the spring strong-beer festival", ko: "봄 흑맥주 축제가 열리는 양조장"}
  - id: viktualienmarkt
    name: Viktualienmarkt
    nameKo: 빅투알리엔 시장
    kind: market
    lat: 48.1353
    lng: 11.5761
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Cheese, honey and fruit around a maypole", ko: "치즈와 꿀, 과일을 파는 노천 시장"}
  - id: kaufingerstrasse
    name: Kaufingerstraße
    nameKo: 카우핑거 거리
    kind: shoppingStreet
    lat: 48.13768
    lng: 11.57322
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The busiest pedestrian shopping street", ko: "뮌헨에서 가장 붐비는 쇼핑 거리"}
  - id: dallmayr
    name: Dallmayr
    nameKo: 달마이어
    kind: store
    lat: 48.13832
    lng: 11.57727
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "The royal delicatessen, known for coffee", ko: "커피로 유명한 왕실 식료품점"}
  - id: maximilianstrasse
    name: Maximilianstraße
    nameKo: 막시밀리안 거리
    kind: shoppingStreet
    lat: 48.1381
    lng: 11.5858
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Luxury flagships on a royal avenue", ko: "왕의 대로에 늘어선 명품 매장"}
  - id: oberpollinger
    name: Oberpollinger
    nameKo: 오버폴링거
    kind: departmentStore
    lat: 48.13911
    lng: 11.56774
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "An upmarket store with a roof terrace", ko: "옥상 테라스가 있는 고급 백화점"}
  - id: ludwig-beck
    name: Ludwig Beck
    nameKo: 루트비히 베크
    kind: departmentStore
    lat: 48.137
    lng: 11.5766
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Fashion and a famous music floor", ko: "음반 매장으로 이름난 백화점"}
  - id: sendlinger-strasse
    name: Sendlinger Straße
    nameKo: 젠들링거 거리
    kind: shoppingStreet
    lat: 48.13534
    lng: 11.57058
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Smaller shops on the way to the Asam Church", ko: "아잠 교회로 가는 아담한 상점가"}
  - id: theatinerstrasse
    name: Theatinerstraße
    nameKo: 테아티너 거리
    kind: shoppingStreet
    lat: 48.1406
    lng: 11.57637
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Boutiques and the Fünf Höfe arcades", ko: "부티크와 퓐프 회페 아케이드"}
  - id: manufactum
    name: Manufactum
    nameKo: 마누팍툼
    kind: store
    lat: 48.1387
    lng: 11.57766
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Durable German household goods", ko: "오래 쓰는 독일 생활용품"}
  - id: sport-schuster
    name: Sport Schuster
    nameKo: 슈포르트 슈스터
    kind: store
    lat: 48.13667
    lng: 11.57432
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Floors of gear for the Alps", ko: "알프스 갈 장비를 갖춘 아웃도어 매장"}
  - id: leopoldstrasse
    name: Leopoldstraße
    nameKo: 레오폴트 거리
    kind: shoppingStreet
    lat: 48.15523
    lng: 11.58371
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Schwabing's poplar-lined shopping avenue", ko: "슈바빙의 가로수 쇼핑 거리"}
