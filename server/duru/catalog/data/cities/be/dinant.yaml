id: dinant
name: Dinant
nameKo: 디낭
localName: Dinant
country: BE
area: western
lat: 50.2605
lng: 4.9125
timezone: Europe/Brussels
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [nature, history, villages]
scene: river-city
palette: noon
description:
  en: One row of houses fits between the cliff and the Meuse. Giant saxophones honour its most famous son.
  ko: 절벽과 강 사이에 집들이 한 줄로 서 있어요. 색소폰을 만든 아돌프 삭스의 고향이에요.
activities:
  - {en: Citadel, ko: 성채}
  - {en: Saxophone bridge, ko: 색소폰 다리}
  - {en: Lesse kayaking, ko: 레스강 카약}
nearby:
  - {name: Namur, nameKo: 나뮈르, lat: 50.464, lng: 4.866, travelMinutes: 30}
passInfo:
  mainStation: Dinant
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
