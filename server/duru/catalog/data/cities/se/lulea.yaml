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
