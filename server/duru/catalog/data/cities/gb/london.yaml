id: london
name: London
nameKo: 런던
localName: London
country: GB
area: western
lat: 51.5074
lng: -0.1278
timezone: Europe/London
rank: 2
nights: {min: 3, usual: 4, max: 6}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [art, history, shopping, nightlife]
scene: metropolis
palette: noon
description:
  en: Royal pageantry, free museums and a market for every day. Evenings belong to the West End.
  ko: 왕실 행사와 무료 박물관, 개성 있는 마켓이 가득해요. 저녁에는 웨스트엔드 뮤지컬을 보세요.
activities:
  - {en: British Museum, ko: 대영박물관}
  - {en: West End musical, ko: 웨스트엔드 뮤지컬}
  - {en: Tower Bridge, ko: 타워 브리지}
nearby:
  - {name: Windsor, nameKo: 윈저, lat: 51.4825, lng: -0.608, travelMinutes: 40}
  - {name: Oxford, nameKo: 옥스퍼드, lat: 51.7534, lng: -1.256, travelMinutes: 55}
  - {name: Seven Sisters, nameKo: 세븐 시스터즈, lat: 50.756, lng: 0.16, travelMinutes: 130}
passInfo:
  mainStation: London St Pancras International
  passes: [eurailGlobal, britRail]
  reservations:
    en: Eurostar and sleepers need a reservation; other trains do not. The Underground is not covered.
    ko: 유로스타와 침대 열차는 예약이 필요하고 나머지는 그냥 타요. 지하철은 패스로 탈 수 없어요.
