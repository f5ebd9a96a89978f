id: spiez
name: Spiez
nameKo: 슈피츠
localName: Spiez
aliases: [스피츠]
country: CH
area: alps
lat: 46.6884
lng: 7.6822
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, romance, nature]
scene: alpine-lake
palette: golden
description:
  en: A castle and vineyards curl around a bay on Lake Thun. The view starts right outside the station.
  ko: 툰 호수의 작은 만을 고성과 포도밭이 감싸고 있어요. 역을 나서는 순간부터 절경이에요.
activities:
  - {en: Spiez Castle, ko: 슈피츠성}
  - {en: Lake cruise, ko: 툰 호수 유람선}
nearby:
  - {name: Interlaken, nameKo: 인터라켄, lat: 46.6863, lng: 7.8632, travelMinutes: 20}
  - {name: Thun, nameKo: 툰, lat: 46.759, lng: 7.629, travelMinutes: 10}
  - {name: Kandersteg, nameKo: 칸더슈테크, lat: 46.4947, lng: 7.6733, travelMinutes: 28}
passInfo:
  mainStation: Spiez
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: Both passes cover the boats on Lake Thun and Lake Brienz.
    ko: 두 패스 모두 툰 호수와 브리엔츠 호수 유람선을 탈 수 있어요.
connections:
  - id: montreux-interlaken-train
    mode: train
    operatorId: mob
    service: GoldenPass Express
    calls: {montreux: 0, spiez: 170, interlaken: 195}
    fareEur: 61
    isPassCovered: true
    isApproximate: true
places:
  - id: spiez-castle
    name: Spiez Castle
    nameKo: 슈피츠성
    kind: castle
    lat: 46.68942
    lng: 7.68742
    visitMinutes: 75
    description: {en: "A tower above the bay and vineyards", ko: "만과 포도밭이 보이는 성탑"}
  - id: niesen
    name: Niesen
    nameKo: 니젠
    kind: ride
    lat: 46.64611
    lng: 7.6525
    visitMinutes: 210
    isExcursion: true
    description: {en: "A funicular up the Swiss pyramid", ko: "피라미드 모양 산을 오르는 푸니쿨라"}
  - id: lake-thun
    name: Lake Thun
    nameKo: 툰 호수
    kind: nature
    lat: 46.68333
    lng: 7.71667
    visitMinutes: 120
    description: {en: "Boats leave from below the castle", ko: "성 아래에서 타는 유람선"}
  - id: sigriswil-bridge
    name: Sigriswil Bridge
    nameKo: 지그리스빌 다리
    kind: viewpoint
    lat: 46.7178
    lng: 7.708
    visitMinutes: 150
    isExcursion: true
    description: {en: "The suspension bridge in Crash Landing on You", ko: "사랑의 불시착에 나온 구름다리"}
  - id: oberhofen-castle
    name: Oberhofen Castle
    nameKo: 오버호펜성
    kind: castle
    lat: 46.72972
    lng: 7.66861
    visitMinutes: 90
    description: {en: "Cross by boat to the lakeside turret", ko: "배로 건너가는 호수 위의 성"}
  - id: seegarten-marina
    name: Seegarten Marina
    nameKo: 제가르텐 마리나
    kind: restaurant
    lat: 46.68871
    lng: 7.68701
    visitMinutes: 75
    description: {en: "Perch and pizza at the harbour", ko: "항구에서 먹는 호수 생선과 피자"}
