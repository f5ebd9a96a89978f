id: nuremberg
name: Nuremberg
nameKo: 뉘른베르크
localName: Nürnberg
aliases: [뉘렌베르크, Nuernberg]
country: DE
area: central
lat: 49.4539
lng: 11.0775
timezone: Europe/Berlin
rank: 100
nights: {min: 0, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: castle
palette: night
description:
  en: An imperial castle crowns the walled old town. Come for finger-sized sausages and the famous Christmas market.
  ko: 성벽 안 구시가 꼭대기에 황제의 성이 있어요. 손가락 소시지와 크리스마스 마켓으로 유명해요.
activities:
  - {en: Imperial Castle, ko: 카이저부르크}
  - {en: Christmas market, ko: 크리스마스 마켓}
  - {en: Bratwurst, ko: 뉘른베르크 소시지}
nearby:
  - {name: Bamberg, nameKo: 밤베르크, lat: 49.8917, lng: 10.8868, travelMinutes: 40}
  - {name: Rothenburg ob der Tauber, nameKo: 로텐부르크, lat: 49.377, lng: 10.179, travelMinutes: 75}
  - {name: Regensburg, nameKo: 레겐스부르크, lat: 49.0195, lng: 12.0975, travelMinutes: 60}
passInfo:
  mainStation: Nürnberg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: imperial-castle
    name: Imperial Castle
    nameKo: 카이저부르크
    kind: castle
    lat: 49.4579
    lng: 11.0759
    visitMinutes: 90
    description: {en: "The Deep Well and a tower over the roofs", ko: "깊은 우물과 전망 탑이 있는 황제의 성"}
  - id: hauptmarkt
    name: Hauptmarkt
    nameKo: 중앙 광장
    kind: square
    lat: 49.4539
    lng: 11.0769
    visitMinutes: 30
    description: {en: "Site of the Christkindlesmarkt", ko: "크리스마스 마켓이 열리는 광장"}
  - id: schoner-brunnen
    name: Schöner Brunnen
    nameKo: 아름다운 분수
    kind: landmark
    lat: 49.45423
    lng: 11.07704
    visitMinutes: 10
    description: {en: "Turn the brass ring for luck", ko: "황금 고리를 돌리며 소원을 빌어요"}
  - id: frauenkirche
    name: Frauenkirche
    nameKo: 성모 교회
    kind: church
    lat: 49.45403
    lng: 11.07819
    visitMinutes: 20
    description: {en: "Seven electors circle the emperor at noon", ko: "정오에 시계 인형이 황제를 돌아요"}
  - id: st-lorenz-church
    name: St Lorenz Church
    nameKo: 성 로렌츠 교회
    kind: church
    lat: 49.451
    lng: 11.0787
    visitMinutes: 30
    description: {en: "Veit Stoss's Annunciation hangs in mid-air", ko: "공중에 매달린 수태고지 조각"}
  - id: albrecht-durers-house
    name: Albrecht Dürer's House
    nameKo: 뒤러의 집
    kind: museum
    lat: 49.4572
    lng: 11.0739
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "His home and printing workshop", ko: "화가 뒤러가 살던 집과 판화 공방"}
  - id: germanisches-nationalmuseum
    name: Germanisches Nationalmuseum
    nameKo: 게르만 국립 박물관
    kind: museum
    lat: 49.44833
    lng: 11.07556
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Dürer and the oldest surviving globe", ko: "현존하는 가장 오래된 지구본"}
  - id: nazi-party-rally-grounds
    name: Nazi Party Rally Grounds
    nameKo: 나치 전당 대회장
    kind: museum
    lat: 49.4339
    lng: 11.1128
    visitMinutes: 120
    description: {en: "The unfinished Congress Hall, explained", ko: "미완의 거대 회의장과 기록관"}
  - id: nuremberg-trials-memorial
    name: Nuremberg Trials Memorial
    nameKo: 뉘른베르크 재판 기념관
    kind: museum
    lat: 49.45483
    lng: 11.04646
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "Courtroom 600, where the trials were held", ko: "전범 재판이 열린 600호 법정"}
  - id: weissgerbergasse
    name: Weißgerbergasse
    nameKo: 바이스게르버 골목
    kind: district
    lat: 49.4552
    lng: 11.073
    visitMinutes: 20
    description: {en: "The best row of half-timbered houses", ko: "목조 가옥이 가장 잘 남은 골목"}
  - id: st-sebald-church
    name: St Sebald Church
    nameKo: 성 제발트 교회
    kind: church
    lat: 49.45531
    lng: 11.07648
    visitMinutes: 30
    description: {en: "A bronze shrine carried by snails", ko: "달팽이가 받친 청동 성인 묘"}
  - id: hangmans-bridge
    name: Hangman's Bridge
    nameKo: 사형 집행인의 다리
    localName: Henkersteg
    kind: landmark
    lat: 49.45338
    lng: 11.07333
    visitMinutes: 15
    description: {en: "A covered footbridge by the wine store", ko: "강 위의 지붕 덮인 나무다리"}
  - id: holy-spirit-hospital
    name: Holy Spirit Hospital
    nameKo: 성령 양로원
    localName: Heilig-Geist-Spital
    kind: landmark
    lat: 49.45278
    lng: 11.07917
    visitMinutes: 10
    description: {en: "Arches built right over the river", ko: "강 위에 걸쳐 지은 중세 양로원"}
  - id: toy-museum
    name: Toy Museum
    nameKo: 장난감 박물관
    kind: museum
    lat: 49.45454
    lng: 11.07438
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Tin toys and dolls' houses of the toy city", ko: "양철 장난감과 인형의 집"}
  - id: db-museum
    name: DB Museum
    nameKo: 독일 철도 박물관
    kind: museum
    lat: 49.4451
    lng: 11.0747
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Ludwig II's royal railway carriage", ko: "루트비히 2세의 전용 객차"}
  - id: rock-cut-cellars
    name: Rock-Cut Cellars
    nameKo: 암반 맥주 저장고
    localName: Historische Felsengänge
    kind: landmark
    lat: 49.45626
    lng: 11.07579
    visitMinutes: 75
    bookAhead: true
    description: {en: "Beer tunnels that became air-raid shelters", ko: "방공호로도 쓰인 지하 맥주 창고"}
  - id: neues-museum
    name: Neues Museum
    nameKo: 신 미술관
    kind: gallery
    lat: 49.4478
    lng: 11.08
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Gerhard Richter behind a curved glass wall", ko: "유리 벽 너머의 리히터 작품"}
  - id: tiergartnertorplatz
    name: Tiergärtnertorplatz
    nameKo: 티어게르트너 광장
    kind: square
    lat: 49.4575
    lng: 11.0743
    visitMinutes: 20
    description: {en: "Locals sit on the cobbles with a beer", ko: "돌바닥에 앉아 맥주 마시는 광장"}
  - id: marriage-carousel
    name: Marriage Carousel
    nameKo: 결혼 회전목마 분수
    localName: Ehekarussell
    kind: landmark
    lat: 49.4506
    lng: 11.071
    visitMinutes: 10
    description: {en: "A blunt bronze story of married life", ko: "결혼 생활을 풍자한 청동 분수"}
  - id: st-johns-cemetery
    name: St John's Cemetery
    nameKo: 성 요하네스 묘지
    localName: Johannisfriedhof
    kind: park
    lat: 49.45859
    lng: 11.06121
    visitMinutes: 30
    description: {en: "Roses cover the graves, Dürer's among them", ko: "장미로 덮인 뒤러의 묘지"}
  - id: nuremberg-zoo
    name: Nuremberg Zoo
    nameKo: 뉘른베르크 동물원
    kind: amusement
    lat: 49.44737
    lng: 11.14482
    visitMinutes: 180
    description: {en: "Enclosures in old sandstone quarries", ko: "옛 채석장 숲에 꾸민 동물원"}
  - id: fembohaus
    name: Fembohaus
    nameKo: 펨보하우스
    kind: museum
    lat: 49.45655
    lng: 11.07717
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "City history in a merchant's mansion", ko: "상인 저택에서 보는 도시 역사"}
  - id: bratwursthausle
    name: Bratwursthäusle
    nameKo: 브라트부르스트호이슬레
    kind: restaurant
    lat: 49.45493
    lng: 11.07677
    visitMinutes: 50
    description: {en: "Beech-grilled sausages on pewter plates", ko: "주석 접시에 내는 숯불 소시지"}
  - id: zum-gulden-stern
    name: Zum Gulden Stern
    nameKo: 춤 굴덴 슈테른
    kind: restaurant
    lat: 49.4486
    lng: 11.0698
    visitMinutes: 75
    description: {en: "A sausage kitchen dating from 1419", ko: "1419년부터 이어 온 소시지 식당"}
  - id: albrecht-durer-stube
    name: Albrecht-Dürer-Stube
    nameKo: 알브레히트 뒤러 슈투베
    kind: restaurant
    lat: 49.45622
    lng: 11.07429
    visitMinutes: 75
    bookAhead: true
    description: {en: "Schäufele, the Franconian pork shoulder", ko: "바삭한 돼지 어깨 구이 쇼이펠레"}
  - id: hausbrauerei-altstadthof
    name: Hausbrauerei Altstadthof
    nameKo: 알트슈타트호프 양조장
    kind: bar
    lat: 49.4567
    lng: 11.0752
    visitMinutes: 60
    description: {en: "Nuremberg red beer below the castle", ko: "성 아래에서 빚는 붉은 맥주"}
  - id: wanderer
    name: Wanderer
    nameKo: 반더러
    kind: bar
    lat: 49.45747
    lng: 11.07414
    visitMinutes: 45
    description: {en: "Franconian beers to drink on the square", ko: "광장에 들고 나가 마시는 지역 맥주"}
  - id: brezen-kolb
    name: Brezen Kolb
    nameKo: 브레첸 콜프
    kind: bakery
    lat: 49.45089
    lng: 11.07732
    visitMinutes: 20
    description: {en: "Buttered pretzels, the local breakfast", ko: "버터를 바른 명물 프레첼"}
  - id: handwerkerhof
    name: Handwerkerhof
    nameKo: 수공예인 광장
    kind: market
    lat: 49.4474
    lng: 11.0811
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Craft huts inside the walls by the station", ko: "역 앞 성벽 안의 공예 마을"}
  - id: karolinenstrasse
    name: Karolinenstraße
    nameKo: 카롤리넨 거리
    kind: shoppingStreet
    lat: 49.4508
    lng: 11.0755
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The main shopping street from St Lorenz", ko: "로렌츠 교회 앞 중심 쇼핑가"}
  - id: kaiserstrasse
    name: Kaiserstraße
    nameKo: 카이저 거리
    kind: shoppingStreet
    lat: 49.4521
    lng: 11.0757
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "The smarter boutiques near the river", ko: "강 가까이의 고급 부티크 거리"}
  - id: trodelmarkt
    name: Trödelmarkt
    nameKo: 트뢰델마르크트
    kind: shoppingStreet
    lat: 49.4531
    lng: 11.0745
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Small shops on an island in the Pegnitz", ko: "강 가운데 섬의 작은 가게들"}
