id: melk
name: Melk
nameKo: 멜크
localName: Melk
aliases: [멜크 수도원]
country: AT
area: central
lat: 48.2272
lng: 15.3319
timezone: Europe/Vienna
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, art]
scene: cathedral
palette: golden
description:
  en: A yellow baroque abbey stands on a rock above the Danube. Boats set off from here through the Wachau vineyards.
  ko: 도나우강 바위 위에 노란 바로크 수도원이 서 있어요. 바하우 계곡 유람선이 여기서 떠나요.
activities:
  - {en: Melk Abbey, ko: 멜크 수도원}
  - {en: Wachau cruise, ko: 바하우 유람선}
nearby:
  - {name: Dürnstein, nameKo: 뒤른슈타인, lat: 48.3953, lng: 15.5203, travelMinutes: 50}
  - {name: Krems, nameKo: 크렘스, lat: 48.4108, lng: 15.6003, travelMinutes: 60}
passInfo:
  mainStation: Melk
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: vienna-melk-train
    mode: train
    operatorId: oebb
    service: CJX
    calls: {vienna: 0, melk: 55}
    fareEur: 22
    isPassCovered: true
    changeAt: [St. Pölten Hbf]
    isApproximate: true
places:
  - id: melk-abbey
    name: Melk Abbey
    nameKo: 멜크 수도원
    kind: church
    lat: 48.22843
    lng: 15.33123
    visitMinutes: 150
    description: {en: "A gilded church and a frescoed library", ko: "황금빛 성당과 천장화 도서관"}
  - id: aggstein-castle
    name: Aggstein Castle
    nameKo: 아크슈타인 성터
    kind: ruins
    lat: 48.31389
    lng: 15.42167
    visitMinutes: 120
    description: {en: "Robber barons' walls 300 m over the river", ko: "강 위 300m 절벽의 성터"}
  - id: schallaburg
    name: Schallaburg
    nameKo: 샬라부르크성
    kind: castle
    lat: 48.189
    lng: 15.35594
    visitMinutes: 120
    description: {en: "A terracotta Renaissance courtyard", ko: "테라코타로 꾸민 르네상스 안뜰"}
  - id: schonbuhel-castle
    name: Schönbühel Castle
    nameKo: 쇤뷔헬성
    kind: viewpoint
    lat: 48.2582
    lng: 15.3736
    visitMinutes: 20
    description: {en: "Private; best seen from the boat", ko: "유람선에서 보기 좋은 강가의 성"}
  - id: zur-post
    name: Zur Post
    nameKo: 추어 포스트
    kind: restaurant
    lat: 48.22687
    lng: 15.32897
    visitMinutes: 75
    description: {en: "Wachau dishes and apricot dumplings", ko: "바하우 요리와 살구 경단"}
  - id: wein-und-wachau
    name: Wein und Wachau
    nameKo: 바인 운트 바하우
    kind: store
    lat: 48.22692
    lng: 15.3307
    visitMinutes: 20
    description: {en: "The valley's wines, by glass or bottle", ko: "바하우 와인을 맛보고 사는 곳"}
