id: split
name: Split
nameKo: 스플리트
localName: Split
aliases: [스플릿]
country: HR
area: southern
lat: 43.5081
lng: 16.4402
timezone: Europe/Zagreb
rank: 37
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, beach, nightlife]
scene: harbour
palette: golden
description:
  en: People still live inside a Roman emperor's palace. Ferries leave for the islands from the palm-lined front.
  ko: 로마 황제의 궁전 안에 지금도 사람들이 살아요. 야자수 늘어선 항구에서 섬으로 배가 떠나요.
activities:
  - {en: Diocletian's Palace, ko: 디오클레티아누스 궁전}
  - {en: Riva promenade, ko: 리바 거리}
  - {en: Marjan Hill, ko: 마르얀 언덕}
nearby:
  - {name: Trogir, nameKo: 트로기르, lat: 43.5167, lng: 16.2508, travelMinutes: 40}
  - {name: Hvar, nameKo: 흐바르, lat: 43.1725, lng: 16.4428, travelMinutes: 65}
  - {name: Šibenik, nameKo: 시베니크, lat: 43.7356, lng: 15.8906, travelMinutes: 95}
passInfo:
  mainStation: Split
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains between Zagreb and Split and night trains need a reservation.
    ko: 자그레브-스플리트 열차와 야간열차는 예약이 필요해요.
