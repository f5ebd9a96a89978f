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
