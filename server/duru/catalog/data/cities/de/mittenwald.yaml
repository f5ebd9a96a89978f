id: mittenwald
name: Mittenwald
nameKo: 미텐발트
localName: Mittenwald
country: DE
area: alps
lat: 47.4423
lng: 11.2617
timezone: Europe/Berlin
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, nature]
scene: alpine-village
palette: autumn
description:
  en: Violin makers have worked behind these frescoed walls for three centuries. The Karwendel cliffs rise just behind.
  ko: 벽화로 꾸민 집에서 300년 넘게 바이올린을 만들어요. 마을 바로 뒤가 카르벤델 암벽이에요.
activities:
  - {en: Painted houses, ko: 벽화 거리}
  - {en: Leutasch Gorge, ko: 로이타슈 협곡}
nearby:
  - {name: Garmisch-Partenkirchen, nameKo: 가르미슈파르텐키르헨, lat: 47.4921, lng: 11.0958, travelMinutes: 22}
  - {name: Seefeld, nameKo: 제펠트, lat: 47.3297, lng: 11.1878, travelMinutes: 20}
passInfo:
  mainStation: Mittenwald
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: munich-innsbruck-train
    mode: train
    operatorId: db
    service: RB 6
    calls: {munich: 0, garmisch-partenkirchen: 82, mittenwald: 110, seefeld: 132, innsbruck: 168}
    fareEur: 28
    isPassCovered: true
    isApproximate: true
places:
  - id: leutasch-gorge
    name: Leutasch Gorge
    nameKo: 로이타슈 협곡
    kind: nature
    lat: 47.4282
    lng: 11.2464
    visitMinutes: 120
    description: {en: "Steel walkways hung above blue water", ko: "푸른 물 위에 매달린 철제 길"}
  - id: karwendel
    name: Karwendel
    nameKo: 카르벤델
    kind: ride
    lat: 47.43
    lng: 11.29889
    visitMinutes: 180
    description: {en: "A cable car to a giant telescope", ko: "거대한 망원경 전망대로 가는 케이블카"}
  - id: lautersee
    name: Lautersee
    nameKo: 라우터 호수
    kind: nature
    lat: 47.43861
    lng: 11.23528
    visitMinutes: 120
    description: {en: "An easy walk to a chapel and a swim", ko: "작은 예배당이 있는 산속 호수"}
  - id: hoher-kranzberg
    name: Hoher Kranzberg
    nameKo: 크란츠베르크
    kind: viewpoint
    lat: 47.45278
    lng: 11.22889
    visitMinutes: 150
    description: {en: "Meadows with a barefoot trail", ko: "맨발 산책로가 있는 초원 언덕"}
  - id: obermarkt
    name: Obermarkt
    nameKo: 오버마르크트
    kind: shoppingStreet
    lat: 47.4412
    lng: 11.2612
    visitMinutes: 30
    description: {en: "Violin makers and frescoed shopfronts", ko: "바이올린 공방과 벽화 상점"}
