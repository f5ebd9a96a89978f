id: hallstatt
name: Hallstatt
nameKo: 할슈타트
localName: Hallstatt
aliases: [할슈타드, 할슈타트 호수]
country: AT
area: alps
lat: 47.5622
lng: 13.6493
timezone: Europe/Vienna
rank: 21
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [villages, nature, romance]
scene: alpine-lake
palette: autumn
description:
  en: Timber houses cling to a ledge between mountain and lake. Stay the night to see it after the buses leave.
  ko: 산과 호수 사이 비탈에 나무 집들이 붙어 있어요. 하룻밤 묵으면 고요한 아침 호수를 만나요.
activities:
  - {en: Postcard viewpoint, ko: 엽서 전망 포인트}
  - {en: Salt mine, ko: 소금 광산}
  - {en: Five Fingers, ko: 파이브 핑거스}
nearby:
  - {name: Bad Ischl, nameKo: 바트이슐, lat: 47.7117, lng: 13.6231, travelMinutes: 45}
  - {name: Gosausee, nameKo: 고사우 호수, lat: 47.5325, lng: 13.497, travelMinutes: 45}
passInfo:
  mainStation: Hallstatt
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
  benefits:
    en: The ferry from the station to the village is paid separately.
    ko: 역에서 마을로 건너가는 배는 요금을 따로 내요.
