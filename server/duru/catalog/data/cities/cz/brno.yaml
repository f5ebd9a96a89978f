id: brno
name: Brno
nameKo: 브르노
localName: Brno
country: CZ
area: central
lat: 49.1951
lng: 16.6083
timezone: Europe/Prague
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [art, food, nightlife, history]
scene: cathedral
palette: sunset
description:
  en: Moravia's student capital runs on coffee and cocktails. Book well ahead for the modernist Villa Tugendhat.
  ko: 카페와 칵테일 바가 많은 모라비아의 대학 도시예요. 투겐트하트 저택은 일찍 예약하세요.
activities:
  - {en: Villa Tugendhat, ko: 투겐트하트 저택}
  - {en: Špilberk Castle, ko: 슈필베르크성}
  - {en: Underground Brno, ko: 지하 탐험}
nearby:
  - {name: Macocha Abyss, nameKo: 마초하 협곡, lat: 49.3731, lng: 16.7297, travelMinutes: 70}
  - {name: Mikulov, nameKo: 미쿨로프, lat: 48.8064, lng: 16.6378, travelMinutes: 60}
passInfo:
  mainStation: Brno hlavní nádraží
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reservations are optional on most České dráhy trains; RegioJet requires one.
    ko: 체코 철도는 대부분 예약이 선택이고 레지오젯은 예약이 필요해요.
connections:
  - id: prague-vienna-train
    mode: train
    operatorId: cd
    service: Railjet
    calls: {prague: 0, brno: 153, vienna: 243}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: brno-budapest-train
    mode: train
    operatorId: cd
    service: EC
    calls: {brno: 0, bratislava: 88, budapest: 238}
    fareEur: 30
    isPassCovered: true
    isApproximate: true
places:
  - id: villa-tugendhat
    name: Villa Tugendhat
    nameKo: 투겐트하트 저택
    kind: museum
    lat: 49.20722
    lng: 16.61583
    visitMinutes: 90
    closedOn: [mon]
    bookAhead: true
    description: {en: "Mies's onyx wall and sinking windows", ko: "미스 반 데어 로에의 걸작 주택"}
  - id: spilberk-castle
    name: Špilberk Castle
    nameKo: 슈필베르크성
    kind: castle
    lat: 49.19444
    lng: 16.59889
    visitMinutes: 90
    description: {en: "The Habsburgs' feared prison", ko: "합스부르크의 감옥이던 언덕 요새"}
  - id: cathedral-of-st-peter-and-paul
    name: Cathedral of St Peter and Paul
    nameKo: 성 베드로와 바오로 대성당
    kind: church
    lat: 49.19097
    lng: 16.60736
    visitMinutes: 30
    description: {en: "Its noon bell rings at eleven", ko: "정오의 종을 11시에 치는 성당"}
  - id: st-james-ossuary
    name: St James Ossuary
    nameKo: 성 야고보 납골당
    kind: landmark
    lat: 49.19643
    lng: 16.60816
    visitMinutes: 30
    description: {en: "Remains of 50,000 under the square", ko: "광장 아래 5만 명의 유골"}
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    kind: viewpoint
    lat: 49.19306
    lng: 16.60833
    visitMinutes: 30
    description: {en: "A bent pinnacle and a stuffed 'dragon'", ko: "휘어진 첨탑과 악어 박제"}
  - id: pegas
    name: Pegas
    nameKo: 페가스
    kind: restaurant
    lat: 49.1962
    lng: 16.6071
    visitMinutes: 75
    description: {en: "A brewpub with wheat beer", ko: "밀맥주를 빚는 양조장 식당"}
  - id: stopkova-plzenska-pivnice
    name: Stopkova Plzeňská Pivnice
    nameKo: 스톱코바 맥줏집
    kind: restaurant
    lat: 49.19557
    lng: 16.60651
    visitMinutes: 75
    description: {en: "Pilsner and pork behind a painted front", ko: "벽화 건물의 필스너와 돼지 요리"}
  - id: cabbage-market
    name: Cabbage Market
    nameKo: 양배추 시장
    kind: market
    lat: 49.19261
    lng: 16.60881
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Produce sold here since the 1200s", ko: "13세기부터 이어 온 채소 시장"}
