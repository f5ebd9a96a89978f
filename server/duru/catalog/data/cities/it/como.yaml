id: como
name: Como
nameKo: 코모
localName: Como
aliases: [Lake Como, 꼬모, 코모 호수]
country: IT
area: southern
lat: 45.8115
lng: 9.083
timezone: Europe/Rome
rank: 74
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 9, 10]
suits: [couple, family]
tastes: [romance, nature, villages]
scene: alpine-lake
palette: spring
description:
  en: The gateway to a lake of villas and terraced gardens. Ferries zigzag north to Bellagio and Varenna.
  ko: 알프스 자락 호숫가에 우아한 빌라가 늘어서 있어요. 페리를 타고 작은 마을을 돌아봐요.
activities:
  - {en: Lake ferry, ko: 호수 페리}
  - {en: Brunate funicular, ko: 브루나테 푸니쿨라}
  - {en: Villa gardens, ko: 빌라 정원}
nearby:
  - {name: Bellagio, nameKo: 벨라조, lat: 45.9875, lng: 9.2617, travelMinutes: 50}
  - {name: Lugano, nameKo: 루가노, lat: 46.0101, lng: 8.96, travelMinutes: 35}
passInfo:
  mainStation: Como San Giovanni
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EuroCity trains to Switzerland need a reservation; regional trains to Milan do not.
    ko: 스위스행 유로시티는 예약이 필요하고 밀라노행 지역 열차는 예약 없이 타요.
