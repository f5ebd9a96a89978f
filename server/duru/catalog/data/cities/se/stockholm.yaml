id: stockholm
name: Stockholm
nameKo: 스톡홀름
localName: Stockholm
country: SE
area: northern
lat: 59.3275
lng: 18.0675
timezone: Europe/Stockholm
rank: 49
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [history, art, shopping, nature]
scene: harbour
palette: golden
description:
  en: Fourteen islands are joined by bridges and ferries. Break the museum days with coffee and a bun.
  ko: 열네 개의 섬을 다리와 배로 오가는 도시예요. 커피와 시나몬 번으로 피카를 즐겨 보세요.
activities:
  - {en: Gamla Stan, ko: 감라스탄}
  - {en: Vasa Museum, ko: 바사 박물관}
  - {en: Metro art, ko: 지하철 예술}
nearby:
  - {name: Uppsala, nameKo: 웁살라, lat: 59.8586, lng: 17.6389, travelMinutes: 40}
  - {name: Vaxholm, nameKo: 박스홀름, lat: 59.4023, lng: 18.3532, travelMinutes: 60}
passInfo:
  mainStation: Stockholm Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: SJ high-speed and night trains need a reservation; regional trains do not.
    ko: SJ 고속열차와 야간열차는 예약이 필요하고 지역 열차는 예약 없이 타요.
