id: salzburg
name: Salzburg
nameKo: 잘츠부르크
localName: Salzburg
aliases: [짤츠부르크, 잘쯔부르크]
country: AT
area: central
lat: 47.8
lng: 13.0445
timezone: Europe/Vienna
rank: 20
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [history, art, romance]
scene: castle
palette: spring
description:
  en: Mozart's baroque home town sits under a white fortress. You will know its gardens from The Sound of Music.
  ko: 하얀 요새 아래 펼쳐진 모차르트의 고향이에요. 사운드 오브 뮤직의 정원도 그대로 남아 있어요.
activities:
  - {en: Hohensalzburg Fortress, ko: 호엔잘츠부르크성}
  - {en: Mirabell Gardens, ko: 미라벨 정원}
  - {en: Mozart's birthplace, ko: 모차르트 생가}
nearby:
  - {name: St. Gilgen, nameKo: 장크트길겐, lat: 47.7667, lng: 13.3644, travelMinutes: 50}
  - {name: Berchtesgaden, nameKo: 베르히테스가덴, lat: 47.6318, lng: 13.0022, travelMinutes: 50}
  - {name: Hallstatt, nameKo: 할슈타트, lat: 47.5622, lng: 13.6493, travelMinutes: 135}
passInfo:
  mainStation: Salzburg Hbf
  passes: [eurailGlobal, eurailOneCountry, germanRail]
  reservations:
    en: Railjet reservations are optional in Austria; Nightjet needs one, and trains to Italy charge a supplement.
    ko: 오스트리아 안에서 레일젯은 예약이 선택이에요. 나이트젯은 예약이, 이탈리아행은 추가 요금이 필요해요.
places:
  - id: hohensalzburg-fortress
    name: Hohensalzburg Fortress
    nameKo: 호엔잘츠부르크성
    kind: castle
    lat: 47.795
    lng: 13.0473
    visitMinutes: 120
    description: {en: "A funicular climbs to the unconquered fort", ko: "푸니쿨라로 오르는 900년 된 요새"}
  - id: mirabell-palace-and-gardens
    name: Mirabell Palace and Gardens
    nameKo: 미라벨 궁전과 정원
    kind: park
    lat: 47.8055
    lng: 13.042
    visitMinutes: 60
    description: {en: "The Do-Re-Mi steps, facing the fortress", ko: "도레미 송을 부르던 계단과 정원"}
  - id: mozarts-birthplace
    name: Mozart's Birthplace
    nameKo: 모차르트 생가
    kind: museum
    lat: 47.8
    lng: 13.04333
    visitMinutes: 60
    description: {en: "The yellow house, with his child's violin", ko: "어린 시절 바이올린이 있는 노란 집"}
  - id: salzburg-cathedral
    name: Salzburg Cathedral
    nameKo: 잘츠부르크 대성당
    kind: church
    lat: 47.79778
    lng: 13.04694
    visitMinutes: 40
    description: {en: "The font where Mozart was baptised", ko: "모차르트가 세례받은 성당"}
  - id: hellbrunn-palace
    name: Hellbrunn Palace
    nameKo: 헬브룬 궁전
    kind: palace
    lat: 47.76222
    lng: 13.06083
    visitMinutes: 150
    description: {en: "Trick fountains that soak you; not in winter", ko: "장난 분수의 여름 궁전, 겨울엔 쉬어요"}
  - id: st-peters-abbey
    name: St Peter's Abbey
    nameKo: 성 페터 수도원
    kind: church
    lat: 47.7969
    lng: 13.0458
    visitMinutes: 45
    description: {en: "A flowered cemetery and cliff catacombs", ko: "꽃으로 꾸민 묘지와 절벽 카타콤"}
  - id: monchsberg
    name: Mönchsberg
    nameKo: 묀히스베르크
    kind: viewpoint
    lat: 47.80077
    lng: 13.0383
    visitMinutes: 60
    description: {en: "Take the lift for domes and fortress together", ko: "구시가와 요새가 한눈에 보이는 언덕"}
  - id: residenzplatz
    name: Residenzplatz
    nameKo: 레지덴츠 광장
    kind: square
    lat: 47.7984
    lng: 13.0464
    visitMinutes: 20
    description: {en: "Horse carriages round a baroque fountain", ko: "마차가 오가는 바로크 분수 광장"}
  - id: salzburg-residenz
    name: Salzburg Residenz
    nameKo: 레지덴츠 궁전
    kind: palace
    lat: 47.7983
    lng: 13.0458
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "State rooms of the prince-archbishops", ko: "대주교가 살던 화려한 궁전"}
  - id: mozart-residence
    name: Mozart Residence
    nameKo: 모차르트의 집
    kind: museum
    lat: 47.80261
    lng: 13.04381
    visitMinutes: 60
    description: {en: "The family's later home and his fortepiano", ko: "청년 모차르트가 살던 집"}
  - id: marko-feingold-steg
    name: Marko-Feingold-Steg
    nameKo: 마카르트 다리
    kind: landmark
    lat: 47.80172
    lng: 13.04226
    visitMinutes: 15
    description: {en: "A footbridge of padlocks and river views", ko: "사랑의 자물쇠가 걸린 보행교"}
  - id: untersberg
    name: Untersberg
    nameKo: 운터스베르크
    kind: ride
    lat: 47.7265
    lng: 13.0425
    visitMinutes: 180
    isExcursion: true
    description: {en: "A cable car to 1,776 m, reached by city bus", ko: "시내버스로 가는 알프스 케이블카"}
  - id: kapuzinerberg
    name: Kapuzinerberg
    nameKo: 카푸치너베르크
    kind: viewpoint
    lat: 47.8019
    lng: 13.0468
    visitMinutes: 60
    description: {en: "A short, steep climb to quiet views", ko: "조금만 오르면 나오는 한적한 전망"}
  - id: nonnberg-abbey
    name: Nonnberg Abbey
    nameKo: 논베르크 수녀원
    kind: church
    lat: 47.79611
    lng: 13.05167
    visitMinutes: 30
    description: {en: "The real Maria's convent", ko: "사운드 오브 뮤직 마리아의 수녀원"}
  - id: leopoldskron-palace
    name: Leopoldskron Palace
    nameKo: 레오폴츠크론 궁전
    kind: landmark
    lat: 47.7883
    lng: 13.0386
    visitMinutes: 40
    description: {en: "See the von Trapp terrace across the pond", ko: "호수 건너에서 보는 트랩 대령의 집"}
  - id: kapitelplatz
    name: Kapitelplatz
    nameKo: 카피텔 광장
    kind: square
    lat: 47.79707
    lng: 13.04672
    visitMinutes: 15
    description: {en: "A man on a golden ball, and giant chess", ko: "황금 공 위의 남자와 대형 체스판"}
  - id: mozartplatz
    name: Mozartplatz
    nameKo: 모차르트 광장
    kind: square
    lat: 47.79886
    lng: 13.04746
    visitMinutes: 15
    description: {en: "His statue has stood here since 1842", ko: "1842년에 세운 모차르트 동상"}
  - id: kollegienkirche
    name: Kollegienkirche
    nameKo: 대학 성당
    kind: church
    lat: 47.7992
    lng: 13.0431
    visitMinutes: 15
    description: {en: "All-white baroque by Fischer von Erlach", ko: "내부가 온통 하얀 바로크 성당"}
  - id: haus-der-natur
    name: Haus der Natur
    nameKo: 자연 과학관
    kind: museum
    lat: 47.8017
    lng: 13.0392
    visitMinutes: 120
    description: {en: "Aquarium and science labs for a rainy day", ko: "비 오는 날 좋은 수족관과 과학관"}
  - id: hangar-7
    name: Hangar-7
    nameKo: 행거 7
    kind: museum
    lat: 47.7937
    lng: 13.0073
    visitMinutes: 60
    description: {en: "Red Bull's planes and F1 cars, free", ko: "레드불의 비행기와 F1 경주차"}
  - id: great-festival-hall
    name: Great Festival Hall
    nameKo: 대축제 극장
    localName: Großes Festspielhaus
    kind: theatre
    lat: 47.7986
    lng: 13.0411
    visitMinutes: 60
    description: {en: "Backstage tours of the Festival's stages", ko: "잘츠부르크 음악제의 주 무대"}
  - id: augustiner-brau
    name: Augustiner Bräu
    nameKo: 아우구스티너 맥주
    kind: bar
    lat: 47.80527
    lng: 13.03387
    visitMinutes: 90
    description: {en: "Rinse a stone mug and fill it from the barrel", ko: "도자기 잔에 받아 마시는 수도원 맥주"}
  - id: cafe-tomaselli
    name: Café Tomaselli
    nameKo: 카페 토마셀리
    kind: cafe
    lat: 47.7992
    lng: 13.045
    visitMinutes: 45
    description: {en: "A coffee house that Mozart knew", ko: "모차르트도 드나든 오래된 카페"}
  - id: cafe-furst
    name: Café Fürst
    nameKo: 퓌르스트
    kind: dessert
    lat: 47.7991
    lng: 13.0455
    visitMinutes: 25
    description: {en: "The first Mozartkugel, in silver and blue", ko: "은박에 싼 원조 모차르트 초콜릿"}
  - id: st-peter-stiftskulinarium
    name: St. Peter Stiftskulinarium
    nameKo: 성 페터 슈티프츠쿨리나리움
    kind: restaurant
    lat: 47.79698
    lng: 13.04416
    visitMinutes: 120
    bookAhead: true
    description: {en: "An abbey inn with Mozart dinner concerts", ko: "디너 콘서트가 열리는 수도원 식당"}
  - id: barenwirt
    name: Bärenwirt
    nameKo: 베렌비르트
    kind: restaurant
    lat: 47.8059
    lng: 13.03577
    visitMinutes: 75
    description: {en: "Fried chicken and Salzburger Nockerl", ko: "오스트리아식 치킨과 노케를"}
  - id: cafe-bazar
    name: Café Bazar
    nameKo: 카페 바자르
    kind: cafe
    lat: 47.8019
    lng: 13.0439
    visitMinutes: 45
    description: {en: "A riverside terrace facing the old town", ko: "구시가를 마주 보는 강변 테라스"}
  - id: getreidegasse
    name: Getreidegasse
    nameKo: 게트라이데 거리
    kind: shoppingStreet
    lat: 47.8
    lng: 13.04278
    visitMinutes: 60
    description: {en: "Every shop hangs a wrought-iron sign", ko: "가게마다 철제 간판이 걸린 거리"}
  - id: linzer-gasse
    name: Linzer Gasse
    nameKo: 린처 거리
    kind: shoppingStreet
    lat: 47.8031
    lng: 13.0467
    visitMinutes: 45
    description: {en: "Local shops on the quieter bank", ko: "강 건너편의 현지인 상점가"}
  - id: grunmarkt
    name: Grünmarkt
    nameKo: 그륀마르크트
    kind: market
    lat: 47.79938
    lng: 13.04307
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Giant pretzels, cheese and flowers", ko: "커다란 프레첼과 치즈를 파는 장터"}
  - id: zuckerlwerkstatt
    name: Zuckerlwerkstatt
    nameKo: 추커를베르크슈타트
    kind: store
    lat: 47.79889
    lng: 13.04344
    visitMinutes: 20
    closedOn: [sun]
    description: {en: "Watch boiled sweets being pulled by hand", ko: "수제 사탕 만드는 모습을 보는 가게"}
