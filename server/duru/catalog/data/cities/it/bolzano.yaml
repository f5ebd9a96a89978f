id: bolzano
name: Bolzano
nameKo: 볼차노
localName: Bolzano
aliases: [Bozen, 볼자노]
country: IT
area: alps
lat: 46.4983
lng: 11.3548
timezone: Europe/Rome
rank: 82
nights: {min: 1, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9, 12]
suits: [solo, couple, family]
tastes: [nature, food, history]
scene: vineyard
palette: autumn
description:
  en: Half Tyrolean, half Italian, and ringed by vineyards. Buses and cable cars climb into the Dolomites.
  ko: 티롤과 이탈리아가 섞인 돌로미티의 서쪽 관문이에요. 5천 년 전 미라 외치도 여기 있어요.
activities:
  - {en: Ötzi museum, ko: 외치 박물관}
  - {en: Renon cable car, ko: 레논 케이블카}
  - {en: Lake Carezza, ko: 카레차 호수}
nearby:
  - {name: Ortisei, nameKo: 오르티세이, lat: 46.5747, lng: 11.6717, travelMinutes: 60}
  - {name: Merano, nameKo: 메라노, lat: 46.671, lng: 11.162, travelMinutes: 40}
passInfo:
  mainStation: Bolzano/Bozen
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce need a reservation and Brenner Railjets a supplement; regional trains need neither.
    ko: 프레체는 예약이, 브레너 노선 레일젯은 추가 요금이 필요해요. 지역 열차는 그냥 타요.
