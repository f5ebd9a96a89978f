id: copenhagen
name: Copenhagen
nameKo: 코펜하겐
localName: København
country: DK
area: northern
lat: 55.678
lng: 12.576
timezone: Europe/Copenhagen
rank: 48
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [food, art, shopping]
scene: harbour
palette: noon
description:
  en: Bicycles, bakeries and design shops surround a harbour clean enough to swim in. Tivoli glows at night.
  ko: 자전거와 빵집, 디자인 숍이 일상인 항구 도시예요. 밤에는 티볼리 공원에 불이 켜져요.
activities:
  - {en: Nyhavn, ko: 뉘하운}
  - {en: Tivoli, ko: 티볼리 공원}
  - {en: Design shops, ko: 디자인 숍}
nearby:
  - {name: Louisiana Museum, nameKo: 루이지애나 미술관, lat: 55.9694, lng: 12.5431, travelMinutes: 45}
  - {name: Helsingør, nameKo: 헬싱외르, lat: 56.036, lng: 12.613, travelMinutes: 45}
  - {name: Malmö, nameKo: 말뫼, lat: 55.605, lng: 13.001, travelMinutes: 40}
passInfo:
  mainStation: København H
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains to Stockholm, and to Hamburg in summer, need a reservation; domestic trains do not.
    ko: 스톡홀름행과 여름철 함부르크행은 예약이 필요하고 국내선은 예약 없이 타요.
