id: voss
name: Voss
nameKo: 보스
localName: Voss
aliases: [Vossevangen]
country: "NO"
area: northern
lat: 60.629
lng: 6.417
timezone: Europe/Oslo
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 3, 6, 7, 8, 9]
suits: [solo, family, friends]
tastes: [nature]
scene: alpine-lake
palette: spring
description:
  en: A lakeside town between two great fjords lives for rafting and paragliding. The gondola leaves from the station.
  ko: 두 피오르 사이에 자리한 호숫가 레포츠 마을이에요. 기차역에서 바로 곤돌라를 타요.
activities:
  - {en: Gondola, ko: 곤돌라}
  - {en: Rafting, ko: 래프팅}
  - {en: Tvindefossen, ko: 트빈데 폭포}
nearby:
  - {name: Gudvangen, nameKo: 구드방엔, lat: 60.879, lng: 6.84, travelMinutes: 55}
  - {name: Ulvik, nameKo: 울비크, lat: 60.568, lng: 6.916, travelMinutes: 55}
passInfo:
  mainStation: Voss
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Reserve long-distance trains ahead; they fill up in summer.
    ko: 장거리 열차는 미리 예약하세요. 여름에는 자리가 빨리 차요.
connections:
  - id: oslo-bergen-bergen-line
    mode: train
    operatorId: vy
    service: Bergen Line
    calls: {oslo: 0, voss: 335, bergen: 410}
    fareEur: 85
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: bergen-flam-flam-railway
    mode: train
    operatorId: vy
    service: Flåm Railway
    calls: {bergen: 0, voss: 75, flam: 185}
    fareEur: 85
    changeAt: [Myrdal]
    isApproximate: true
  - id: bergen-flam-bus
    mode: bus
    operatorId: nor-way
    calls: {bergen: 0, voss: 105, flam: 170}
    fareEur: 45
    isApproximate: true
places:
  - id: voss-gondola
    name: Voss Gondola
    nameKo: 보스 곤돌라
    kind: ride
    lat: 60.6293
    lng: 6.411
    visitMinutes: 90
    description: {en: "From the platform to the mountain top", ko: "승강장에서 산 정상까지"}
  - id: tvindefossen
    name: Tvindefossen
    nameKo: 트빈데 폭포
    kind: nature
    lat: 60.7264
    lng: 6.48639
    visitMinutes: 30
    description: {en: "Falls in steps beside the road", ko: "길가에서 층층이 떨어지는 폭포"}
  - id: voss-church
    name: Voss Church
    nameKo: 보스 교회
    kind: church
    lat: 60.62876
    lng: 6.4167
    visitMinutes: 20
    description: {en: "A stone church from 1277", ko: "1277년에 지은 돌 교회"}
  - id: skjervefossen
    name: Skjervefossen
    nameKo: 셰르베 폭포
    kind: nature
    lat: 60.5879
    lng: 6.6363
    visitMinutes: 45
    isExcursion: true
    description: {en: "Twin falls with steps down into the spray", ko: "물보라 속으로 내려가는 쌍폭포"}
  - id: vangsgata
    name: Vangsgata
    nameKo: 방스가타
    kind: shoppingStreet
    lat: 60.6285
    lng: 6.418
    visitMinutes: 20
