id: riquewihr
name: Riquewihr
nameKo: 리크위르
localName: Riquewihr
aliases: [리크비르, 히크위르]
country: FR
area: western
lat: 48.1667
lng: 7.2975
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 9, 10, 12]
suits: [couple, family]
tastes: [villages, food, romance]
scene: vineyard
palette: spring
description:
  en: Vines run right up to the walls of this 16th-century village. Every other door is a Riesling cellar.
  ko: 포도밭에 둘러싸인 16세기 모습 그대로의 마을이에요. 집집마다 리슬링을 맛볼 수 있어요.
activities:
  - {en: Main street, ko: 중심 거리}
  - {en: Riesling tasting, ko: 리슬링 시음}
nearby:
  - {name: Ribeauvillé, nameKo: 리보빌레, lat: 48.1951, lng: 7.3194, travelMinutes: 10}
  - {name: Kaysersberg, nameKo: 카이제르스베르, lat: 48.138, lng: 7.2638, travelMinutes: 15}
connections:
  - id: colmar-riquewihr-bus
    mode: bus
    operatorId: fluo
    calls: {colmar: 0, riquewihr: 30}
    fareEur: 4
    isApproximate: true
