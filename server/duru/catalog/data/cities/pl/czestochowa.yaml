id: czestochowa
name: Częstochowa
nameKo: 쳉스토호바
localName: Częstochowa
aliases: [체스토호바]
country: PL
area: central
lat: 50.812
lng: 19.113
timezone: Europe/Warsaw
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 8, 9]
suits: [solo, family]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: Pilgrims walk for days to see the Black Madonna of Jasna Góra. The icon is unveiled to a fanfare.
  ko: 검은 성모를 만나러 순례자들이 며칠씩 걸어와요. 나팔 소리와 함께 성화의 덮개가 열려요.
activities:
  - {en: Black Madonna, ko: 검은 성모}
  - {en: Jasna Góra, ko: 야스나 구라 수도원}
nearby:
  - {name: Olsztyn Castle, nameKo: 올슈틴 성터, lat: 50.7497, lng: 19.2741, travelMinutes: 30}
connections:
  - id: krakow-czestochowa-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {krakow: 0, czestochowa: 90}
    fareEur: 11
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
  - id: warsaw-czestochowa-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {warsaw: 0, czestochowa: 135}
    fareEur: 17
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
places:
  - id: jasna-gora-monastery
    name: Jasna Góra Monastery
    nameKo: 야스나 구라 수도원
    kind: church
    lat: 50.8125
    lng: 19.09722
    visitMinutes: 150
    description: {en: "The chapel of the Black Madonna", ko: "검은 성모를 모신 순례지"}
  - id: holy-family-cathedral
    name: Holy Family Cathedral
    nameKo: 성가정 대성당
    kind: church
    lat: 50.8089
    lng: 19.1272
    visitMinutes: 20
    description: {en: "A neo-Gothic nave 100 m long", ko: "길이 100m의 네오고딕 성당"}
  - id: town-hall
    name: Town Hall
    nameKo: 쳉스토호바 시청
    localName: Ratusz
    kind: museum
    lat: 50.81124
    lng: 19.11319
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "The city museum, on the pilgrims' avenue", ko: "순례 대로 옆의 시립 박물관"}
  - id: olsztyn-castle
    name: Olsztyn Castle
    nameKo: 올슈틴 성터
    kind: ruins
    lat: 50.7497
    lng: 19.2741
    visitMinutes: 120
    description: {en: "Towers on white limestone crags", ko: "하얀 바위 위의 성터"}
