id: turku
name: Turku
nameKo: 투르쿠
localName: Turku
aliases: [Åbo]
country: FI
area: northern
lat: 60.4518
lng: 22.2666
timezone: Europe/Helsinki
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8]
suits: [solo, couple, family]
tastes: [history, food, nature]
scene: river-city
palette: spring
description:
  en: Finland's old capital strings its cafés along the Aura. The Moomins live on an island nearby.
  ko: 아우라강을 따라 성과 대성당이 이어지는 옛 수도예요. 근처 섬에 무민 월드가 있어요.
activities:
  - {en: Turku Castle, ko: 투르쿠성}
  - {en: Moominworld, ko: 무민 월드}
  - {en: Aura riverside, ko: 아우라 강변}
nearby:
  - {name: Naantali, nameKo: 난탈리, lat: 60.4674, lng: 22.0243, travelMinutes: 30}
passInfo:
  mainStation: Turku
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Seat reservations are optional on VR InterCity and Pendolino trains.
    ko: VR 인터시티와 펜돌리노의 좌석 예약은 선택이에요.
connections:
  - id: helsinki-turku-intercity
    mode: train
    operatorId: vr
    service: InterCity
    calls: {helsinki: 0, turku: 115}
    fareEur: 20
    isPassCovered: true
  - id: stockholm-turku-ferry
    mode: ferry
    operatorId: viking-line
    calls: {stockholm: 0, turku: 660}
    fareEur: 50
    isOvernight: true
    isApproximate: true
places:
  - id: turku-castle
    name: Turku Castle
    nameKo: 투르쿠성
    kind: castle
    lat: 60.43528
    lng: 22.22764
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "A maze of medieval and Renaissance rooms", ko: "미로 같은 중세의 방들"}
  - id: turku-cathedral
    name: Turku Cathedral
    nameKo: 투르쿠 대성당
    kind: church
    lat: 60.45243
    lng: 22.27839
    visitMinutes: 30
    description: {en: "Finland's mother church since 1300", ko: "1300년에 축성된 핀란드의 본당"}
  - id: moominworld
    name: Moominworld
    nameKo: 무민 월드
    kind: amusement
    lat: 60.47306
    lng: 22.00472
    visitMinutes: 270
    isExcursion: true
    description: {en: "The blue house, open mainly in summer", ko: "주로 여름에 여는 무민의 섬"}
  - id: luostarinmaki
    name: Luostarinmäki
    nameKo: 루오스타린매키
    kind: museum
    lat: 60.44694
    lng: 22.2775
    visitMinutes: 75
    description: {en: "Craftsmen's lanes that escaped the 1827 fire", ko: "대화재를 피한 장인들의 골목"}
  - id: aboa-vetus-ars-nova
    name: Aboa Vetus Ars Nova
    nameKo: 아보아 베투스
    kind: museum
    lat: 60.44972
    lng: 22.27361
    visitMinutes: 75
    description: {en: "Medieval streets dug out under a villa", ko: "저택 지하에서 발굴한 중세 거리"}
  - id: cafe-qwensel
    name: Café Qwensel
    kind: cafe
    lat: 60.44872
    lng: 22.26731
    visitMinutes: 45
    description: {en: "Old-fashioned baking in an 18th-century yard", ko: "18세기 안뜰의 옛날식 과자"}
  - id: turku-market-hall
    name: Turku Market Hall
    nameKo: 투르쿠 시장
    kind: market
    lat: 60.44972
    lng: 22.26611
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Archipelago bread and smoked fish", ko: "군도의 흑빵과 훈제 생선"}
