id: a-coruna
name: A Coruña
nameKo: 아코루냐
localName: A Coruña
aliases: [La Coruña, 라코루냐]
country: ES
area: southern
lat: 43.37
lng: -8.398
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history, beach, food]
scene: harbour
palette: sunrise
description:
  en: A Roman lighthouse still shines over the Atlantic here. Glassed-in balconies wall the harbour front.
  ko: 로마 시대 등대가 지금도 대서양을 비춰요. 항구에는 유리 발코니 건물이 늘어서 있어요.
activities:
  - {en: Tower of Hercules, ko: 헤라클레스의 탑}
  - {en: Riazor beach, ko: 리아소르 해변}
  - {en: Seafood, ko: 해산물}
nearby:
  - {name: Santiago de Compostela, nameKo: 산티아고 데 콤포스텔라, lat: 42.8805, lng: -8.5445, travelMinutes: 30}
passInfo:
  mainStation: A Coruña
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
connections:
  - id: madrid-a-coruna-train
    mode: train
    operatorId: renfe
    service: AVE
    calls: {madrid: 0, santiago-de-compostela: 195, a-coruna: 228}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
places:
  - id: tower-of-hercules
    name: Tower of Hercules
    nameKo: 헤라클레스의 탑
    kind: landmark
    lat: 43.38583
    lng: -8.40639
    visitMinutes: 90
    description: {en: "The oldest lighthouse still working", ko: "지금도 쓰는 가장 오래된 등대"}
  - id: maria-pita-square
    name: María Pita Square
    nameKo: 마리아 피타 광장
    kind: square
    lat: 43.37133
    lng: -8.39584
    visitMinutes: 25
    description: {en: "Named for the woman who repelled Drake", ko: "도시를 지킨 여인의 광장"}
  - id: riazor-beach
    name: Riazor Beach
    nameKo: 리아소르 해변
    kind: beach
    lat: 43.3686
    lng: -8.4113
    visitMinutes: 90
    description: {en: "Atlantic surf in the city centre", ko: "도심 한복판의 대서양 해변"}
  - id: san-anton-castle
    name: San Antón Castle
    nameKo: 산 안톤 성
    kind: castle
    lat: 43.36577
    lng: -8.38778
    visitMinutes: 50
    closedOn: [mon]
    description: {en: "Harbour fort with Celtic gold", ko: "켈트 금 장신구가 있는 요새"}
  - id: a-taberna-de-cunqueiro
    name: A Taberna de Cunqueiro
    kind: restaurant
    lat: 43.36868
    lng: -8.40363
    visitMinutes: 75
    description: {en: "Galician tapas on a bar-lined street", ko: "갈리시아식 타파스"}
  - id: casa-claudio
    name: Casa Claudio
    kind: store
    lat: 43.36903
    lng: -8.40403
    visitMinutes: 25
    description: {en: "Old grocer for cheese and tins", ko: "치즈와 통조림을 파는 노포"}
