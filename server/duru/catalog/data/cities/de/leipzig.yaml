id: leipzig
name: Leipzig
nameKo: 라이프치히
localName: Leipzig
country: DE
area: central
lat: 51.3397
lng: 12.3731
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, couple]
tastes: [art, history, nightlife]
scene: old-town
palette: golden
description:
  en: Bach led the choir here for 27 years, and it still sings. Old cotton mills now house artists' studios.
  ko: 바흐가 27년간 이끈 합창단이 지금도 노래해요. 옛 방적 공장은 예술가들의 작업실이 됐어요.
activities:
  - {en: St Thomas Church, ko: 성 토마스 교회}
  - {en: Gewandhaus concert, ko: 게반트하우스 공연}
  - {en: Arcades, ko: 파사주 산책}
nearby:
  - {name: Dresden, nameKo: 드레스덴, lat: 51.0504, lng: 13.7373, travelMinutes: 70}
  - {name: Weimar, nameKo: 바이마르, lat: 50.9795, lng: 11.3297, travelMinutes: 70}
passInfo:
  mainStation: Leipzig Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: leipzig-munich-train
    mode: train
    operatorId: db
    service: ICE
    calls: {leipzig: 0, nuremberg: 115, munich: 184}
    fareEur: 65
    isPassCovered: true
places:
  - id: st-thomas-church
    name: St Thomas Church
    nameKo: 성 토마스 교회
    kind: church
    lat: 51.33929
    lng: 12.37259
    visitMinutes: 45
    description: {en: "Bach's grave, and his choir's motets", ko: "바흐가 잠든 교회"}
  - id: st-nicholas-church
    name: St Nicholas Church
    nameKo: 성 니콜라이 교회
    kind: church
    lat: 51.34026
    lng: 12.37856
    visitMinutes: 30
    description: {en: "The 1989 protests began here", ko: "1989년 평화 혁명이 시작된 곳"}
  - id: monument-to-the-battle-of-the-nations
    name: Monument to the Battle of the Nations
    nameKo: 라이프치히 전투 기념비
    kind: landmark
    lat: 51.31222
    lng: 12.41306
    visitMinutes: 75
    description: {en: "91 m of stone marking Napoleon's defeat", ko: "나폴레옹의 패배를 새긴 91m 석탑"}
  - id: gewandhaus
    name: Gewandhaus
    nameKo: 게반트하우스
    kind: theatre
    lat: 51.33778
    lng: 12.38056
    visitMinutes: 120
    bookAhead: true
    description: {en: "Home of Mendelssohn's orchestra", ko: "멘델스존이 이끈 악단의 홀"}
  - id: museum-of-fine-arts
    name: Museum of Fine Arts
    nameKo: 조형 예술 박물관
    localName: Museum der bildenden Künste
    kind: gallery
    lat: 51.34245
    lng: 12.37566
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Cranach to Neo Rauch in a glass cube", ko: "크라나흐부터 네오 라우흐까지"}
  - id: bach-museum
    name: Bach Museum
    nameKo: 바흐 박물관
    kind: museum
    lat: 51.33865
    lng: 12.37226
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Manuscripts and a listening room", ko: "친필 악보와 음악 감상실"}
  - id: auerbachs-keller
    name: Auerbachs Keller
    nameKo: 아우어바흐 켈러
    kind: restaurant
    lat: 51.33956
    lng: 12.37555
    visitMinutes: 75
    description: {en: "The cellar tavern in Goethe's Faust", ko: "파우스트에 나오는 지하 주점"}
  - id: zills-tunnel
    name: Zills Tunnel
    nameKo: 칠스 터널
    kind: restaurant
    lat: 51.34079
    lng: 12.3732
    visitMinutes: 75
    description: {en: "Saxon roasts in an old beer hall", ko: "오래된 맥줏집의 작센 요리"}
  - id: madler-passage
    name: Mädler Passage
    nameKo: 메들러 파사주
    kind: departmentStore
    lat: 51.3394
    lng: 12.3756
    visitMinutes: 30
    description: {en: "A glass-roofed trade-fair arcade", ko: "유리 지붕의 옛 박람회 상가"}
