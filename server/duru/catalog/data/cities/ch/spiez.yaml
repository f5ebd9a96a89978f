id: spiez
name: Spiez
nameKo: 슈피츠
localName: Spiez
aliases: [스피츠]
country: CH
area: alps
lat: 46.6884
lng: 7.6822
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, romance, nature]
scene: alpine-lake
palette: golden
description:
  en: A castle and vineyards curl around a bay on Lake Thun. The view starts right outside the station.
  ko: 툰 호수의 작은 만을 고성과 포도밭이 감싸고 있어요. 역을 나서는 순간부터 절경이에요.
activities:
  - {en: Spiez Castle, ko: 슈피츠성}
  - {en: Lake cruise, ko: 툰 호수 유람선}
nearby:
  - {name: Interlaken, nameKo: 인터라켄, lat: 46.6863, lng: 7.8632, travelMinutes: 20}
  - {name: Thun, nameKo: 툰, lat: 46.759, lng: 7.629, travelMinutes: 10}
  - {name: Kandersteg, nameKo: 칸더슈테크, lat: 46.4947, lng: 7.6733, travelMinutes: 28}
passInfo:
  mainStation: Spiez
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; EuroCity trains into Italy do.
    ko: 국내선은 예약 없이 타고 이탈리아행 유로시티는 예약이 필요해요.
  benefits:
    en: Both passes cover the boats on Lake Thun and Lake Brienz.
    ko: 두 패스 모두 툰 호수와 브리엔츠 호수 유람선을 탈 수 있어요.
connections:
  - id: montreux-interlaken-train-via-spiez
    mode: train
    operatorId: mob
    service: GoldenPass Express
    calls: {montreux: 0, spiez: 170, interlaken: 195}
    fareEur: 61
    isPassCovered: true
    isApproximate: true
