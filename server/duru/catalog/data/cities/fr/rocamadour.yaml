id: rocamadour
name: Rocamadour
nameKo: 로카마두르
localName: Rocamadour
country: FR
area: western
lat: 44.7994
lng: 1.6178
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, history]
scene: hill-town
palette: golden
description:
  en: Houses, chapels and a castle are stacked up one cliff. Pilgrims once climbed the steps on their knees.
  ko: 절벽 하나에 마을과 성당, 성이 층층이 붙어 있어요. 검은 성모상을 모신 순례지예요.
activities:
  - {en: Cliff sanctuary, ko: 절벽 성지}
  - {en: Padirac cave, ko: 파디라크 동굴}
nearby:
  - {name: Gouffre de Padirac, nameKo: 파디라크 동굴, lat: 44.8581, lng: 1.7503, travelMinutes: 20}
  - {name: Sarlat, nameKo: 사를라, lat: 44.889, lng: 1.2165, travelMinutes: 60}
connections:
  - id: toulouse-rocamadour-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {toulouse: 0, rocamadour: 180}
    fareEur: 30
    isPassCovered: true
    changeAt: [Figeac]
    isApproximate: true
  - id: paris-rocamadour-intercites
    mode: train
    operatorId: sncf
    service: Intercités
    calls: {paris: 0, rocamadour: 325}
    fareEur: 65
    isPassCovered: true
    reservationEur: 10
    changeAt: [Brive-la-Gaillarde]
    isApproximate: true
places:
  - id: sanctuary-of-rocamadour
    name: Sanctuary of Rocamadour
    nameKo: 로카마두르 성지
    kind: church
    lat: 44.7995
    lng: 1.6178
    visitMinutes: 75
    description: {en: "The Black Madonna, 216 steps up", ko: "216계단 위의 검은 성모"}
  - id: chateau-ramparts
    name: Château Ramparts
    nameKo: 로카마두르 성벽
    kind: viewpoint
    lat: 44.7992
    lng: 1.6169
    visitMinutes: 30
    description: {en: "Look straight down on the chapels", ko: "성당이 발아래 보이는 성벽"}
  - id: gouffre-de-padirac
    name: Gouffre de Padirac
    nameKo: 파디라크 동굴
    kind: nature
    lat: 44.85805
    lng: 1.75014
    visitMinutes: 120
    bookAhead: true
    isExcursion: true
    description: {en: "A boat ride on a river 100 m underground", ko: "지하 100m의 강을 배로 건너요"}
  - id: grotte-des-merveilles
    name: Grotte des Merveilles
    nameKo: 메르베유 동굴
    kind: nature
    lat: 44.8051
    lng: 1.62518
    visitMinutes: 45
    description: {en: "Prehistoric hands and horses", ko: "선사 시대의 손자국과 말 그림"}
