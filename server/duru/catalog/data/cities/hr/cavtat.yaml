id: cavtat
name: Cavtat
nameKo: 차브타트
localName: Cavtat
aliases: [차브탓]
country: HR
area: southern
lat: 42.5817
lng: 18.2175
timezone: Europe/Zagreb
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [couple, family]
tastes: [beach, villages]
scene: beach
palette: golden
description:
  en: Pines shade a path around two quiet bays. Boats cross to Dubrovnik's old port in under an hour.
  ko: 소나무 길이 조용한 두 만을 감싸고 돌아요. 두브로브니크까지 배로 한 시간이 안 걸려요.
activities:
  - {en: Seaside path, ko: 해안 산책}
  - {en: Swimming, ko: 바다 수영}
nearby:
  - {name: Dubrovnik, nameKo: 두브로브니크, lat: 42.6412, lng: 18.1094, travelMinutes: 35}
connections:
  - id: dubrovnik-cavtat-bus
    mode: bus
    operatorId: libertas
    service: "10"
    calls: {dubrovnik: 0, cavtat: 35}
    fareEur: 4
    isApproximate: true
