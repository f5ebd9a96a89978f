id: gruyeres
name: Gruyères
nameKo: 그뤼에르
localName: Gruyères
aliases: [그뤼예르]
country: CH
area: alps
lat: 46.584
lng: 7.0825
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, food]
scene: hill-town
palette: spring
description:
  en: One cobbled street leads to a castle above the pastures. The cheese dairy and a chocolate factory are close by.
  ko: 목초지 위 언덕에 돌길 하나가 성까지 이어져요. 치즈 공방과 초콜릿 공장도 가까워요.
activities:
  - {en: Cheese dairy, ko: 치즈 공방}
  - {en: Maison Cailler, ko: 카이에 초콜릿 공장}
nearby:
  - {name: Montreux, nameKo: 몽트뢰, lat: 46.4335, lng: 6.9113, travelMinutes: 75}
  - {name: Fribourg, nameKo: 프리부르, lat: 46.8062, lng: 7.1627, travelMinutes: 55}
passInfo:
  mainStation: Gruyères
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: montreux-gruyeres-train
    mode: train
    operatorId: mob
    calls: {montreux: 0, gruyeres: 75}
    fareEur: 23
    isPassCovered: true
    changeAt: [Montbovon]
    isApproximate: true
places:
  - id: gruyeres-castle
    name: Gruyères Castle
    nameKo: 그뤼에르성
    kind: castle
    lat: 46.58466
    lng: 7.08399
    visitMinutes: 75
    description: {en: "Eight centuries of rooms and a formal garden", ko: "초원이 내려다보이는 백작의 성"}
  - id: la-maison-du-gruyere
    name: La Maison du Gruyère
    nameKo: 그뤼에르 치즈 공방
    kind: museum
    lat: 46.58233
    lng: 7.07311
    visitMinutes: 60
    description: {en: "Watch the morning's cheese being made", ko: "치즈 만드는 과정을 보고 맛봐요"}
  - id: maison-cailler
    name: Maison Cailler
    nameKo: 메종 카이에
    kind: museum
    lat: 46.60655
    lng: 7.10843
    visitMinutes: 90
    bookAhead: true
    description: {en: "A chocolate tour that ends in tasting", ko: "시식으로 끝나는 초콜릿 공장 견학"}
  - id: moleson
    name: Moléson
    nameKo: 몰레종
    kind: ride
    lat: 46.54878
    lng: 7.01714
    visitMinutes: 180
    isExcursion: true
    description: {en: "Funicular and cable car to 2,002 m", ko: "레만호까지 보이는 2,002m 산"}
  - id: la-fleur-de-lys
    name: La Fleur de Lys
    nameKo: 플뢰르 드 리스
    kind: restaurant
    lat: 46.58327
    lng: 7.08108
    visitMinutes: 75
    description: {en: "Fondue, then meringue with double cream", ko: "퐁뒤와 더블 크림 머랭"}
