id: lausanne
name: Lausanne
nameKo: 로잔
localName: Lausanne
country: CH
area: alps
lat: 46.5197
lng: 6.6323
timezone: Europe/Zurich
rank: 92
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [art, food, history]
scene: vineyard
palette: golden
description:
  en: The Olympic capital climbs steeply from Lake Geneva. The Lavaux vineyards begin ten minutes away.
  ko: 레만 호숫가 언덕에 세워진 올림픽의 수도예요. 기차로 10분이면 라보 포도밭이에요.
activities:
  - {en: Olympic Museum, ko: 올림픽 박물관}
  - {en: Lavaux vineyards, ko: 라보 포도밭}
  - {en: Cathedral, ko: 로잔 대성당}
nearby:
  - {name: Vevey, nameKo: 브베, lat: 46.4603, lng: 6.8428, travelMinutes: 15}
  - {name: Évian-les-Bains, nameKo: 에비앙, lat: 46.4011, lng: 6.5879, travelMinutes: 35}
passInfo:
  mainStation: Lausanne
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass covers the Lake Geneva boats.
    ko: 스위스 트래블 패스로 레만 호수 유람선을 탈 수 있어요.
