id: lulea
name: Luleå
nameKo: 룰레오
localName: Luleå
aliases: [Lulea]
country: SE
area: northern
lat: 65.584
lng: 22.155
timezone: Europe/Stockholm
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [2, 3, 6, 7, 8]
suits: [couple, family]
tastes: [nature, history]
scene: arctic
palette: sunrise
description:
  en: In winter the harbour freezes into a skating road. Four hundred red cottages huddle round the old church.
  ko: 겨울이면 항구가 얼어 스케이트 길이 돼요. 옛 교회 둘레로 빨간 오두막 400채가 모여 있어요.
activities:
  - {en: Church town, ko: 교회 마을}
  - {en: Ice track, ko: 얼음길}
nearby:
  - {name: Boden, nameKo: 보덴, lat: 65.825, lng: 21.689, travelMinutes: 30}
connections:
  - id: stockholm-lulea-night-train
    mode: nightTrain
    operatorId: sj
    calls: {stockholm: 0, lulea: 779}
    fareEur: 85
    isPassCovered: true
    reservationEur: 30
    isOvernight: true
  - id: stockholm-lulea-flight
    mode: flight
    operatorId: sas
    calls: {stockholm: 0, lulea: 80}
    fareEur: 95
    isApproximate: true
places:
  - id: gammelstad-church-town
    name: Gammelstad Church Town
    nameKo: 감멜스타드 교회 마을
    kind: district
    lat: 65.64611
    lng: 22.02861
    visitMinutes: 120
    description: {en: "Red cabins for churchgoers from afar", ko: "먼 곳의 신자들이 묵던 빨간 집"}
  - id: lulea-cathedral
    name: Luleå Cathedral
    nameKo: 룰레오 대성당
    kind: church
    lat: 65.58272
    lng: 22.14903
    visitMinutes: 20
    description: {en: "A brick spire that marks the centre", ko: "도심의 붉은 벽돌 첨탑"}
  - id: norrbottens-museum
    name: Norrbottens Museum
    nameKo: 노르보텐 박물관
    kind: museum
    lat: 65.58217
    lng: 22.13817
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "Sámi culture and life in the north", ko: "사미 문화와 북방의 삶"}
  - id: storforsen
    name: Storforsen
    nameKo: 스토르포르센
    kind: nature
    lat: 65.84949
    lng: 20.40253
    visitMinutes: 270
    isExcursion: true
    description: {en: "Some of Europe's biggest rapids", ko: "유럽에서 손꼽히는 거대한 급류"}
  - id: storgatan
    name: Storgatan
    nameKo: 스토르가탄
    kind: shoppingStreet
    lat: 65.5842
    lng: 22.154
    visitMinutes: 30
