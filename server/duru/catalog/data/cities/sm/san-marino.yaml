id: san-marino
name: San Marino
nameKo: 산마리노
localName: Città di San Marino
country: SM
area: southern
lat: 43.936
lng: 12.447
timezone: Europe/San_Marino
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, villages, shopping]
scene: castle
palette: dusk
description:
  en: Three towers ride the ridge of the world's oldest republic. The view runs all the way to the Adriatic.
  ko: 절벽 위 세 개의 탑이 지키는 작은 공화국이에요. 성벽 길에서 아드리아해까지 보여요.
activities:
  - {en: Three Towers, ko: 세 개의 탑}
  - {en: Witches' Pass, ko: 마녀의 길}
  - {en: Passport stamp, ko: 여권 기념 도장}
nearby:
  - {name: Rimini, nameKo: 리미니, lat: 44.06, lng: 12.567, travelMinutes: 50}
connections:
  - id: rimini-san-marino-bus
    mode: bus
    operatorId: bonelli-bus
    calls: {rimini: 0, san-marino: 50}
    fareEur: 7
    isApproximate: true
