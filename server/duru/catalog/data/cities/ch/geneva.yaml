id: geneva
name: Geneva
nameKo: 제네바
localName: Genève
aliases: [주네브, Genf]
country: CH
area: alps
lat: 46.2044
lng: 6.1467
timezone: Europe/Zurich
rank: 57
nights: {min: 1, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [shopping, history, art]
scene: alpine-lake
palette: golden
description:
  en: A 140-metre fountain marks the end of the lake. Watchmakers, the UN and CERN all open their doors.
  ko: 호수 끝에서 140m 분수가 솟아올라요. 시계 박물관과 유엔 본부, CERN까지 둘러볼 수 있어요.
activities:
  - {en: Jet d'Eau, ko: 제토 분수}
  - {en: United Nations, ko: 유엔 제네바 본부}
  - {en: Watch museum, ko: 시계 박물관}
nearby:
  - {name: Lausanne, nameKo: 로잔, lat: 46.5197, lng: 6.6323, travelMinutes: 40}
  - {name: Yvoire, nameKo: 이부아르, lat: 46.3665, lng: 6.3302, travelMinutes: 70}
  - {name: Annecy, nameKo: 안시, lat: 45.9088, lng: 6.1257, travelMinutes: 70}
passInfo:
  mainStation: Genève
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass covers the Lake Geneva boats.
    ko: 스위스 트래블 패스로 레만 호수 유람선을 탈 수 있어요.
