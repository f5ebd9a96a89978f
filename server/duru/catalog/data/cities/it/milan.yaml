id: milan
name: Milan
nameKo: 밀라노
localName: Milano
aliases: [밀란]
country: IT
area: southern
lat: 45.4642
lng: 9.19
timezone: Europe/Rome
rank: 12
nights: {min: 1, usual: 2, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [shopping, art, food, nightlife]
scene: cathedral
palette: dusk
description:
  en: A marble cathedral, the Last Supper and Italy's best shop windows. Evenings start with aperitivo.
  ko: 대리석 두오모와 최후의 만찬이 있는 패션의 도시예요. 저녁은 운하 옆 아페리티보로 시작해요.
activities:
  - {en: Duomo rooftop, ko: 두오모 테라스}
  - {en: The Last Supper, ko: 최후의 만찬}
  - {en: Galleria shopping, ko: 갈레리아 쇼핑}
nearby:
  - {name: Como, nameKo: 코모, lat: 45.8115, lng: 9.083, travelMinutes: 40}
  - {name: Bergamo, nameKo: 베르가모, lat: 45.704, lng: 9.663, travelMinutes: 50}
passInfo:
  mainStation: Milano Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
