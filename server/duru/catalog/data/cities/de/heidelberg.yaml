id: heidelberg
name: Heidelberg
nameKo: 하이델베르크
localName: Heidelberg
aliases: [하이델베르그]
country: DE
area: central
lat: 49.4106
lng: 8.7064
timezone: Europe/Berlin
rank: 45
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, family]
tastes: [history, romance]
scene: castle
palette: golden
description:
  en: A red sandstone ruin watches over Germany's oldest university. Philosophers' Walk faces it across the Neckar.
  ko: 붉은 고성이 독일에서 가장 오래된 대학 도시를 내려다봐요. 강 건너 철학자의 길도 걸어 보세요.
activities:
  - {en: Heidelberg Castle, ko: 하이델베르크성}
  - {en: Philosophers' Walk, ko: 철학자의 길}
  - {en: Old Bridge, ko: 카를 테오도어 다리}
nearby:
  - {name: Speyer, nameKo: 슈파이어, lat: 49.3173, lng: 8.4376, travelMinutes: 50}
  - {name: Schwetzingen, nameKo: 슈베칭겐, lat: 49.3822, lng: 8.5823, travelMinutes: 30}
passInfo:
  mainStation: Heidelberg Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
places:
  - id: heidelberg-castle
    name: Heidelberg Castle
    nameKo: 하이델베르크성
    kind: castle
    lat: 49.41056
    lng: 8.71583
    visitMinutes: 120
    description: {en: "Renaissance ruins and a giant wine barrel", ko: "거대한 와인 통이 있는 붉은 고성"}
  - id: old-bridge
    name: Old Bridge
    nameKo: 카를 테오도어 다리
    kind: landmark
    lat: 49.4143
    lng: 8.70955
    visitMinutes: 30
    description: {en: "Twin gate towers and a brass monkey", ko: "쌍탑 문과 원숭이상이 있는 다리"}
  - id: philosophers-walk
    name: Philosophers' Walk
    nameKo: 철학자의 길
    localName: Philosophenweg
    kind: viewpoint
    lat: 49.415
    lng: 8.70028
    visitMinutes: 75
    description: {en: "Castle and bridge from the sunny bank", ko: "강 건너에서 성을 바라보는 산책로"}
  - id: church-of-the-holy-spirit
    name: Church of the Holy Spirit
    nameKo: 성령 교회
    kind: church
    lat: 49.41208
    lng: 8.70975
    visitMinutes: 30
    description: {en: "A tower to climb, with stalls at its feet", ko: "광장 한가운데의 교회와 전망 탑"}
  - id: student-prison
    name: Student Prison
    nameKo: 학생 감옥
    localName: Studentenkarzer
    kind: museum
    lat: 49.41111
    lng: 8.70667
    visitMinutes: 30
    description: {en: "Cells covered in proud graffiti", ko: "학생들의 낙서로 가득한 감옥"}
  - id: marktplatz
    name: Marktplatz
    nameKo: 마르크트 광장
    kind: square
    lat: 49.4122
    lng: 8.71028
    visitMinutes: 20
    description: {en: "Café tables round the Hercules fountain", ko: "헤라클레스 분수와 노천카페"}
  - id: konigstuhl
    name: Königstuhl
    nameKo: 쾨니히슈툴
    kind: viewpoint
    lat: 49.3981
    lng: 8.72611
    visitMinutes: 120
    description: {en: "A 1907 wooden funicular to the summit", ko: "나무 푸니쿨라로 오르는 산 정상"}
  - id: kornmarkt
    name: Kornmarkt
    nameKo: 코른마르크트
    kind: square
    lat: 49.412
    lng: 8.7115
    visitMinutes: 15
    description: {en: "The Madonna with the castle above her", ko: "성모상 뒤로 성이 보이는 광장"}
  - id: german-pharmacy-museum
    name: German Pharmacy Museum
    nameKo: 독일 약학 박물관
    kind: museum
    lat: 49.41092
    lng: 8.71582
    visitMinutes: 45
    description: {en: "Old apothecary shops inside the castle", ko: "성 안에 재현한 옛 약국"}
  - id: old-university
    name: Old University
    nameKo: 구 대학
    kind: museum
    lat: 49.4108
    lng: 8.70639
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "The wood-panelled Great Hall", ko: "목조 장식이 화려한 대강당"}
  - id: haus-zum-ritter
    name: Haus zum Ritter
    nameKo: 기사의 집
    kind: landmark
    lat: 49.4117
    lng: 8.7094
    visitMinutes: 10
    description: {en: "The 1592 house that survived the fires", ko: "전쟁의 불길을 피한 1592년 저택"}
  - id: university-library
    name: University Library
    nameKo: 대학 도서관
    kind: landmark
    lat: 49.4097
    lng: 8.7059
    visitMinutes: 20
    description: {en: "An ornate front, home of the Codex Manesse", ko: "중세 필사본을 소장한 화려한 도서관"}
  - id: jesuit-church
    name: Jesuit Church
    nameKo: 예수회 교회
    kind: church
    lat: 49.4111
    lng: 8.70778
    visitMinutes: 15
    description: {en: "A bright white baroque interior", ko: "하얗고 환한 바로크 내부"}
  - id: castle-gardens
    name: Castle Gardens
    nameKo: 성 정원
    localName: Schlossgarten
    kind: park
    lat: 49.4107
    lng: 8.71876
    visitMinutes: 40
    description: {en: "The terrace with Goethe's favourite view", ko: "괴테가 거닐던 전망 테라스"}
  - id: kurpfalzisches-museum
    name: Kurpfälzisches Museum
    nameKo: 팔츠 선제후 박물관
    kind: museum
    lat: 49.4114
    lng: 8.70278
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A Riemenschneider altar in a baroque house", ko: "리멘슈나이더의 목조 제단"}
  - id: schwetzingen-palace
    name: Schwetzingen Palace
    nameKo: 슈베칭겐 궁전
    kind: palace
    lat: 49.38353
    lng: 8.56593
    visitMinutes: 180
    isExcursion: true
    description: {en: "Formal gardens with a pink mosque", ko: "분홍 모스크가 있는 정원 궁전"}
  - id: st-michaels-monastery
    name: St Michael's Monastery
    nameKo: 성 미하엘 수도원 터
    kind: ruins
    lat: 49.4258
    lng: 8.70611
    visitMinutes: 60
    description: {en: "Ninth-century ruins on the Heiligenberg", ko: "하일리겐베르크 정상의 옛 수도원"}
  - id: karlstor
    name: Karlstor
    nameKo: 카를 문
    kind: landmark
    lat: 49.4142
    lng: 8.71806
    visitMinutes: 10
    description: {en: "A triumphal arch at the east end of town", ko: "구시가 동쪽 끝의 개선문"}
  - id: neuburg-abbey
    name: Neuburg Abbey
    nameKo: 노이부르크 수도원
    kind: church
    lat: 49.4189
    lng: 8.74083
    visitMinutes: 60
    description: {en: "A Benedictine farm up the Neckar", ko: "강 상류의 베네딕도회 수도원"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 페터 교회
    kind: church
    lat: 49.4094
    lng: 8.70583
    visitMinutes: 15
    description: {en: "The old town's oldest church", ko: "구시가에서 가장 오래된 교회"}
  - id: zum-roten-ochsen
    name: Zum Roten Ochsen
    nameKo: 춤 로텐 옥센
    kind: restaurant
    lat: 49.4126
    lng: 8.7142
    visitMinutes: 75
    description: {en: "A student tavern with an evening pianist", ko: "황태자의 첫사랑으로 알려진 주점"}
  - id: vetters-alt-heidelberger-brauhaus
    name: Vetter's Alt Heidelberger Brauhaus
    nameKo: 페터 양조장
    kind: restaurant
    lat: 49.4127
    lng: 8.7097
    visitMinutes: 75
    description: {en: "Pork knuckle and a very strong bock", ko: "학세와 도수 높은 수제 맥주"}
  - id: kulturbrauerei
    name: Kulturbrauerei
    nameKo: 쿨투어브라우어라이
    kind: restaurant
    lat: 49.4132
    lng: 8.7135
    visitMinutes: 75
    description: {en: "House beer in a high painted hall", ko: "천장 높은 홀의 양조장 식당"}
  - id: schnitzelbank
    name: Schnitzelbank
    nameKo: 슈니첼방크
    kind: restaurant
    lat: 49.4119
    lng: 8.7025
    visitMinutes: 75
    bookAhead: true
    description: {en: "Wine and schnitzel at coopers' benches", ko: "옛 작업대에서 먹는 슈니첼"}
  - id: cafe-gundel
    name: Café Gundel
    nameKo: 카페 군델
    kind: cafe
    lat: 49.412
    lng: 8.7124
    visitMinutes: 45
    description: {en: "Chocolate cannonballs below the castle", ko: "성 아래에서 파는 대포알 초콜릿 과자"}
  - id: zeughaus-mensa
    name: Zeughaus-Mensa
    nameKo: 초이크하우스 학생 식당
    kind: restaurant
    lat: 49.41305
    lng: 8.70438
    visitMinutes: 45
    description: {en: "The university canteen in an old arsenal", ko: "옛 무기고에 들어선 대학 식당"}
  - id: hauptstrasse
    name: Hauptstraße
    nameKo: 하우프트 거리
    kind: shoppingStreet
    lat: 49.4108
    lng: 8.7
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "A mile of pedestrian shopping", ko: "1.6km 이어지는 보행자 쇼핑가"}
  - id: chocolaterie-knosel
    name: Chocolaterie Knösel
    nameKo: 크뇌젤
    kind: store
    lat: 49.4125
    lng: 8.7093
    visitMinutes: 15
    description: {en: "Makers of the Student's Kiss chocolate", ko: "학생의 키스 초콜릿 원조 가게"}
  - id: untere-strasse
    name: Untere Straße
    nameKo: 운테레 거리
    kind: shoppingStreet
    lat: 49.4122
    lng: 8.7075
    visitMinutes: 30
    description: {en: "Small shops by day, student bars by night", ko: "낮엔 소품 가게, 밤엔 학생 주점"}
  - id: plock
    name: Plöck
    nameKo: 플뢰크 거리
    kind: shoppingStreet
    lat: 49.4092
    lng: 8.6995
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Second-hand books and an old sweet shop", ko: "헌책방과 옛 사탕 가게가 있는 길"}
