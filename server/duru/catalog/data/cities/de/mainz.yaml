id: mainz
name: Mainz
nameKo: 마인츠
localName: Mainz
country: DE
area: central
lat: 49.9995
lng: 8.2742
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art, food]
scene: cathedral
palette: sunrise
description:
  en: Gutenberg printed his Bible in this wine town on the Rhine. Chagall's blue windows fill St Stephen's.
  ko: 구텐베르크가 성경을 찍어 낸 라인강의 와인 도시예요. 샤갈의 푸른 스테인드글라스도 있어요.
activities:
  - {en: Gutenberg Museum, ko: 구텐베르크 박물관}
  - {en: Chagall windows, ko: 샤갈의 창}
  - {en: Cathedral, ko: 마인츠 대성당}
nearby:
  - {name: Wiesbaden, nameKo: 비스바덴, lat: 50.0826, lng: 8.2493, travelMinutes: 15}
  - {name: Bacharach, nameKo: 바하라흐, lat: 50.0573, lng: 7.7695, travelMinutes: 40}
passInfo:
  mainStation: Mainz Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: mainz-stuttgart-train
    mode: train
    operatorId: db
    service: ICE
    calls: {mainz: 0, heidelberg: 55, stuttgart: 96}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: mainz-rudesheim-train
    mode: train
    operatorId: db
    service: RB
    calls: {mainz: 0, rudesheim: 50}
    fareEur: 11
    isPassCovered: true
    changeAt: [Wiesbaden Hbf]
    isApproximate: true
places:
  - id: mainz-cathedral
    name: Mainz Cathedral
    nameKo: 마인츠 대성당
    kind: church
    lat: 49.99889
    lng: 8.27389
    visitMinutes: 45
    description: {en: "A thousand years of red sandstone", ko: "천 년 된 붉은 사암 성당"}
  - id: st-stephens-church
    name: St Stephen's Church
    nameKo: 성 슈테판 성당
    kind: church
    lat: 49.99556
    lng: 8.26861
    visitMinutes: 30
    description: {en: "Nine blue windows by Chagall", ko: "샤갈의 푸른 창 아홉 개"}
  - id: st-augustines-church
    name: St Augustine's Church
    nameKo: 아우구스티너 성당
    kind: church
    lat: 49.99714
    lng: 8.27483
    visitMinutes: 15
    description: {en: "Rococo ceilings that escaped the bombs", ko: "폭격을 피한 로코코 천장화"}
  - id: kirschgarten
    name: Kirschgarten
    nameKo: 키르슈가르텐
    kind: square
    lat: 49.9973
    lng: 8.27355
    visitMinutes: 15
    description: {en: "The prettiest half-timbered corner", ko: "목조 가옥이 모인 작은 광장"}
  - id: electoral-palace
    name: Electoral Palace
    nameKo: 선제후 궁전
    kind: palace
    lat: 50.0067
    lng: 8.27056
    visitMinutes: 20
    description: {en: "Late Renaissance on the Rhine bank", ko: "라인강 변의 르네상스 궁전"}
  - id: weinhaus-wilhelmi
    name: Weinhaus Wilhelmi
    nameKo: 바인하우스 빌헬미
    kind: restaurant
    lat: 50.00038
    lng: 8.27597
    visitMinutes: 75
    description: {en: "Local wine and Spundekäs cheese", ko: "지역 와인과 치즈 안주"}
  - id: cathedral-market
    name: Cathedral Market
    nameKo: 대성당 광장 시장
    kind: market
    lat: 49.99945
    lng: 8.27344
    visitMinutes: 45
    closedOn: [mon, wed, thu, sun]
    description: {en: "Farm stalls, with wine on Saturdays", ko: "토요일엔 와인도 마시는 장터"}
