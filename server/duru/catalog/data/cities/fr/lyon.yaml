id: lyon
name: Lyon
nameKo: 리옹
localName: Lyon
aliases: [Lyons]
country: FR
area: western
lat: 45.762
lng: 4.833
timezone: Europe/Paris
rank: 83
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [food, history, art]
scene: river-city
palette: golden
description:
  en: Two rivers frame France's hungriest city. Hidden passages lead from silk workshops to bouchons.
  ko: 두 강이 만나는 프랑스 미식의 수도예요. 비밀 통로 트라불을 지나 부숑에서 저녁을 먹어요.
activities:
  - {en: Bouchon dinner, ko: 부숑 식당}
  - {en: Fourvière, ko: 푸르비에르 언덕}
  - {en: Old Lyon, ko: 리옹 구시가}
nearby:
  - {name: Pérouges, nameKo: 페루주, lat: 45.9036, lng: 5.1797, travelMinutes: 50}
  - {name: Vienne, nameKo: 비엔, lat: 45.5257, lng: 4.8748, travelMinutes: 20}
  - {name: Annecy, nameKo: 안시, lat: 45.8992, lng: 6.1294, travelMinutes: 120}
passInfo:
  mainStation: Lyon Part-Dieu
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
